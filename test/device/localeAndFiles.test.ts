import { File } from 'expo-file-system';
import { getCalendars, getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFiles } from '../../src/device/files';
import { readDeviceLocale } from '../../src/device/locale';

jest.mock('expo-localization');
jest.mock('expo-sharing');

test.each([
  ['th', 'buddhist', true],
  ['th', 'gregory', Platform.OS === 'android'],
  ['en', 'gregory', false],
])('a phone in %s on the %s calendar', (languageCode, calendar, usesBuddhistEra) => {
  getLocales.mockReturnValue([{ languageCode, regionCode: 'TH' }]);
  getCalendars.mockReturnValue([{ calendar, uses24hourClock: false }]);
  expect(readDeviceLocale()).toEqual({
    languages: [languageCode],
    region: 'TH',
    uses24HourClock: false,
    usesBuddhistEra,
  });
});

test('a shared file outlives the share sheet, until the cache is cleared', async () => {
  await deviceFiles.share('backup.json', 'นิ่ม');
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect([shared.name, await shared.text()]).toEqual(['backup.json', 'นิ่ม']);
  deviceFiles.clearCache();
  expect(shared.exists).toBe(false);
});

test('a picked file is deleted only where it is a copy', async () => {
  const file = { size: 5, text: async () => 'hello', delete: jest.fn() };
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file });
  (await deviceFiles.pick()).release();
  expect(file.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
