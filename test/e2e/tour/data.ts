import { readFileSync } from 'node:fs';
import { createSampleData } from '../../../dev/sampleData';
import { encodeBackup } from '../../../src/storage/backupFile';

const SAMPLE_TIME = new Date(2027, 0, 7, 12);

export async function tourRestore(app, visit) {
  await app.pickFile('a shopping list');
  await app.getText(app.t('backup.problems.foreign')).waitFor();
  await visit('restore-refused');
  await app.press('common.ok');
  await app.pickFile(encodeBackup(createSampleData(app.language, SAMPLE_TIME), SAMPLE_TIME));
  await app.getText(app.t('backup.confirmTitle')).waitFor();
  await visit('restore');
  await app.press('backup.confirm');
  await app.getText(app.t('backup.restored')).waitFor();
  await app.getText(app.t('backup.restored')).waitFor({ state: 'hidden' });
}

export async function tourSettings(app, visit) {
  const { t, tap, press } = app;
  await app.openTab('Settings');
  await visit('settings');
  await tap(t('settings.language'));
  await visit('language-list');
  await press('common.cancel');

  const [download] = await Promise.all([app.page.waitForEvent('download'), tap(t('backup.save'))]);
  const backup = JSON.parse(
    readFileSync(await download.path(), 'utf8').replaceAll('"nim"', '"old-nim"'),
  );
  backup.dates[0].day = 21;
  backup.notes[1].value = app.pickText('a rash, and crab too', 'ผื่นขึ้น ปูก็ด้วย');
  await app.pickFile(JSON.stringify(backup));
  await app.getText(t('backup.conflictsHint')).waitFor();
  await visit('restore-conflicts');
  await press('common.cancel');

  await app.getText(t('settings.privacy')).scrollIntoViewIfNeeded();
  await visit('settings-data');
  await press('erase.action');
  await press('erase.confirm');
  await visit('delete-all');
  await press('common.cancel');

  await app.openTab('Notebooks');
  await press('categoryList.add');
  await app.type(t('common.title'), app.pickText('tulips', 'ดอกทิวลิป'));
  await press('common.save');
  await app.runCommand('moveClock', 92);
  await tap('Clear notifications');
  await visit('backup-prompt');
}

/** Follows `tourScreens`, and restarts the app on damaged storage. */
export async function tourStorageFaults(app, visit) {
  const { page, t } = app;
  const restartWithDates = async (storedText, expectedKey) => {
    await page.evaluate((text) => localStorage.setItem('saijai.dates', text), storedText);
    await page.reload();
    await app.getText(t(expectedKey)).waitFor();
  };
  await restartWithDates('{"version":2,"data":[{"id"', 'storage.damaged');
  await visit('damaged');
  await app.press('common.dismiss');
  await visit('damaged-dismiss');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key === 'saijai.settings') throw new Error('QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await app.press('storage.cancelReminders');
  await app.getText(t('storage.saveFailed')).waitFor();
  await visit('save-failed');
  await restartWithDates('{"version":99,"data":[]}', 'stopped.newer.title');
  await visit('newer-data');
}
