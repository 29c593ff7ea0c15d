import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemPicker } from '../../src/device/SystemPicker';
import { openApp, tapControl, tapControls } from '../support/app';
import { parseLocalTime } from '../support/phone';
import { buildData } from '../support/records';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test('the phone’s picker gives the local day of the instant that it returns', async () => {
  const phone = await openApp({ data: buildData(), Picker: SystemPicker });
  await tapControls('Nim', 'Add date', 'Pick from a calendar');
  const isAndroid = Platform.OS === 'android';
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.calls[0][0]
    : screen.UNSAFE_getByType(DateTimePicker).props;

  await phone.runPhoneEvent(() => picker.onValueChange({}, parseLocalTime('1962-05-04 00:10')));
  if (!isAndroid) await tapControl('OK');
  await tapControl('Save');
  expect(phone.readStored('dates')).toMatchObject([{ day: 4, month: 5, year: 1962 }]);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
