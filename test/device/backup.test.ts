import { dialogs, notifications, resetNativeState, system } from './native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { hasText, tapControl, tapControls, typeText } from '../support/app';
import { buildData, buildDate, buildNote } from '../support/records';
import { launchApp, readStored, terminateApp } from './deviceApp';

/** The document picker returns a temporary copy on iOS, and the original on Android. */
const SELECTED_URI = Platform.select({
  ios: 'file:///tmp/app.saijai.notebook-Inbox/backup.json',
  android: 'content://com.android.providers.downloads.documents/document/7',
});

async function saveBackup() {
  await tapControl('Save a backup');
  return new File(dialogs.sharedFiles.at(-1).uri);
}

async function restoreOnFreshInstall(backupFile) {
  const selectedFile = new File(SELECTED_URI);
  selectedFile.create({ intermediates: true, overwrite: true });
  selectedFile.write(await backupFile.text());
  terminateApp();
  resetNativeState();

  await launchApp();
  dialogs.selectedUri = selectedFile.uri;
  await tapControl('Settings', 'tab');
  await tapControls('Restore a backup', /^Restore$/);
  return selectedFile;
}

async function deleteAllData() {
  await tapControl('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await tapControl('Delete everything');
}

beforeEach(async () => {
  const data = buildData({ dates: [buildDate()], notes: [buildNote({ title: 'ดอกทานตะวัน' })] });
  await launchApp({ data, permission: 'granted' });
  await tapControl('Settings', 'tab');
});

test('a backup reaches the share sheet as a dated JSON file', async () => {
  await saveBackup();
  expect(dialogs.sharedFiles).toEqual([
    {
      uri: expect.stringMatching(/^file:.*\/saijai-backup-2027-01-07\.json$/),
      mimeType: 'application/json',
      UTI: 'public.json',
    },
  ]);
});

test('a second backup can be saved on the same day', async () => {
  await saveBackup();
  await saveBackup();
  expect(dialogs.sharedFiles).toHaveLength(2);
});

test('restoring on a fresh install stores the records', async () => {
  await restoreOnFreshInstall(await saveBackup());
  expect(readStored('notebooks')).toMatchObject([{ name: 'Nim' }]);
  expect(readStored('notes')).toMatchObject([{ title: 'ดอกทานตะวัน' }]);
});

test('restoring on a fresh install prompts and then schedules the reminders', async () => {
  const expectedRequests = notifications.listPending();
  await restoreOnFreshInstall(await saveBackup());
  expect(notifications.promptCount).toBe(1);
  expect(notifications.listPending()).toEqual(expectedRequests);
});

test('the selected file is deleted only where it is a copy', async () => {
  const selectedFile = await restoreOnFreshInstall(await saveBackup());
  expect(selectedFile.exists).toBe(Platform.OS === 'android');
});

test('cancelling the document picker shows no dialog', async () => {
  await tapControl('Restore a backup');
  expect(hasText(/Restore this backup|Nothing was restored/)).toBe(false);
});

test('the shared file is kept until all data is deleted', async () => {
  const backupFile = await saveBackup();
  expect(backupFile.exists).toBe(true);
  await deleteAllData();
  expect(backupFile.exists).toBe(false);
});

test('deleting all data leaves no name in the native store or scheduler', async () => {
  await deleteAllData();
  expect([...system.storedValues.values()].join()).not.toContain('Nim');
  expect(notifications.listPending()).toEqual([]);
});
