import { dialogs, notifications } from './native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tapControl, tapControls } from '../support/app';
import { formatLocalTime, parseLocalTime } from '../support/phone';
import { buildData, buildDate } from '../support/records';
import { launchApp, readStored, runNativeEvent } from './deviceApp';

const queryIosPickers = () => screen.UNSAFE_queryAllByType('RNDateTimePicker');

/** Android shows a native dialog. iOS shows a native view inside the app's own sheet. */
const picker = Platform.select({
  android: {
    listTimestamps: () => dialogs.openPickers.map(({ options }) => options.value),
    confirm: (timestamp) => runNativeEvent(() => dialogs.openPickers[0].confirm(timestamp)),
    cancel: () => runNativeEvent(() => dialogs.openPickers[0].cancel()),
  },
  ios: {
    listTimestamps: () => queryIosPickers().map(({ props }) => props.date),
    async confirm(timestamp) {
      fireEvent(queryIosPickers()[0], 'change', { nativeEvent: { timestamp } });
      await tapControl('OK');
    },
    async cancel() {
      fireEvent(queryIosPickers()[0], 'change', { nativeEvent: { timestamp: Date.now() } });
      await tapControl('Cancel');
    },
  },
});

beforeEach(async () => {
  const data = buildData({ dates: [buildDate({ year: 1996 })] });
  await launchApp({ data, permission: 'granted' });
  await tapControl('All Dates', 'tab');
  await tapControls(/birthday/i, 'Edit date');
});

test('one date picker opens, on the saved day', async () => {
  await tapControl('Pick from a calendar');
  const shownTimes = picker
    .listTimestamps()
    .map((timestamp) => formatLocalTime(new Date(timestamp)));
  expect(shownTimes).toEqual([expect.stringContaining('1996-01-17')]);
});

test('the date picker gives the local day of the instant that it returns', async () => {
  await tapControl('Pick from a calendar');
  await picker.confirm(parseLocalTime('1962-05-04 00:10').getTime());
  await tapControl('Save');
  expect(readStored('dates')).toMatchObject([{ day: 4, month: 5, year: 1962 }]);
});

test('cancelling the picker keeps the day', async () => {
  await tapControl('Pick from a calendar');
  await picker.cancel();
  await tapControl('Save');
  expect(readStored('dates')).toMatchObject([{ day: 17, month: 1, year: 1996 }]);
});

test('a cancelled picker can be opened again', async () => {
  await tapControl('Pick from a calendar');
  await picker.cancel();
  expect(picker.listTimestamps()).toHaveLength(0);
  await tapControl('Pick from a calendar');
  expect(picker.listTimestamps()).toHaveLength(1);
});

test('the time picker sets the time of every trigger', async () => {
  await tapControl(/^Time/);
  await picker.confirm(new Date(picker.listTimestamps()[0]).setHours(18, 45));
  await tapControl('Save');
  expect(notifications.listPending()).toMatchObject(
    [10, 16, 17].map((day) => ({ trigger: { day, hour: 18, minute: 45 } })),
  );
});
