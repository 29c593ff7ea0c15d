import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceLocale } from '../services';

/** These differ from the Gregorian calendar only in how they number years. */
const CALENDARS_WITH_GREGORIAN_MONTHS = [
  'gregory',
  'gregorian',
  'iso8601',
  'buddhist',
  'japanese',
  'roc',
];

export function hasGregorianMonths(): boolean {
  return CALENDARS_WITH_GREGORIAN_MONTHS.includes(getCalendars()[0].calendar ?? 'gregory');
}

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ languageCode, regionCode }] = locales;
  const [{ calendar, uses24hourClock }] = getCalendars();
  return {
    languages: locales.flatMap((locale) => locale.languageCode ?? []),
    region: regionCode || null,
    uses24HourClock: uses24hourClock ?? true,
    // Android reports the Gregorian calendar even on a Thai phone.
    usesBuddhistEra:
      calendar === 'buddhist' || (Platform.OS === 'android' && languageCode === 'th'),
  };
}
