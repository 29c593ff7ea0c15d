import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemPicker } from '../../src/device/SystemPicker';
import { openApp, tap, tapThrough } from '../support/app';
import { at } from '../support/phone';
import { someData } from '../support/records';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test('the phone’s picker gives the local day of the instant that it returns', async () => {
  const phone = await openApp({ data: someData(), Picker: SystemPicker });
  await tapThrough('Nim', 'Add date', 'Pick from a calendar');
  const isAndroid = Platform.OS === 'android';
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.calls[0][0]
    : screen.UNSAFE_getByType(DateTimePicker).props;

  await phone.meanwhile(() => picker.onValueChange({}, at('1962-05-04 00:10')));
  if (!isAndroid) await tap('OK');
  await tap('Save');
  expect(phone.stored('dates')).toMatchObject([{ day: 4, month: 5, year: 1962 }]);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
