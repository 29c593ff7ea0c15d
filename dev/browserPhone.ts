import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceLocale } from '../src/services';
import type { PermissionState, ReminderRequest } from '../src/services/reminderScheduler';
import { FakePhone } from '../test/fakes/FakePhone';
import type { FakeReminders, PhonePlatform } from '../test/fakes/FakeReminders';
import { storedEntries } from '../test/fakes/storedEntries';
import { sampleData } from './sampleData';

const STORAGE_KEY = 'preview.phone';
const DAY_MS = 24 * 60 * 60 * 1000;

interface PhoneState {
  reminders: Pick<FakeReminders, 'platform' | 'permission' | 'pending' | 'delivered'>;
  clockOffset: number;
  /** Empty while it follows the browser. */
  localeTag: string;
}

function localeOf(tag: string): DeviceLocale {
  const locale = new Intl.Locale(tag || navigator.language.replace(/@.*/, ''));
  const { hour12, calendar } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languages: [locale.language],
    region: locale.region ?? null,
    uses24HourClock: !hour12,
    usesBuddhistEra: calendar === 'buddhist',
  };
}

const saved: Partial<PhoneState> = JSON.parse(
  localStorage.getItem(STORAGE_KEY) ?? '{}',
  (key, value: string) => (key === 'fireAt' ? new Date(value) : value),
);
let localeTag = saved.localeTag ?? '';

export const phone = new FakePhone('ios', localeOf(localeTag), () => Date.now());
const { reminders } = phone;
phone.clockOffset = saved.clockOffset ?? 0;
Object.assign(reminders, saved.reminders);

function snapshot(): PhoneState {
  const { platform, permission, pending, delivered } = reminders;
  return {
    reminders: { platform, permission, pending, delivered },
    clockOffset: phone.clockOffset,
    localeTag,
  };
}

/** What the preview draws around the app. */
export const phoneView = createStore(snapshot);
export const systemPrompt = createStore<{ answer?: (state: PermissionState) => void }>(() => ({}));

let alarm: ReturnType<typeof setTimeout> | undefined;
let publishing: ReturnType<typeof setTimeout> | undefined;

function publish(): void {
  publishing = undefined;
  phoneView.setState(snapshot());
  localStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot()));
  const wait = (reminders.soonestFirst()[0]?.fireAt.getTime() ?? Infinity) - phone.now().getTime();
  clearTimeout(alarm);
  if (wait < DAY_MS) alarm = setTimeout(() => reminders.deliverDue(), wait);
}

// Once per burst of calls, so that the stand-in's own work does not show up in the app's timings.
reminders.changes.subscribe(() => (publishing ??= setTimeout(publish, 0)));
reminders.deliverDue();

function returnToApp(): void {
  publish();
  phone.returnToApp();
}

function restartWith(entries: [string, string][]): void {
  clearTimeout(publishing);
  localStorage.clear();
  for (const [key, value] of entries) localStorage.setItem(key, value);
  location.reload();
}

/** The control panel's commands. Browser checks reach them as `window.preview`. */
export const preview = {
  pending: (): (Omit<ReminderRequest, 'fireAt'> & { fireAt: string })[] =>
    reminders.soonestFirst().map((each) => ({ ...each, fireAt: each.fireAt.toISOString() })),

  setPermission(state: PermissionState): void {
    reminders.permission = state;
    returnToApp();
  },

  setLocale(tag: string): void {
    localeTag = tag;
    phone.locale = localeOf(tag);
    returnToApp();
  },

  setPlatform(platform: PhonePlatform): void {
    reminders.platform = platform;
    returnToApp();
  },

  /** What layouts read as the system font size. The text itself keeps its size in a browser. */
  setFontScale(scale: number): void {
    Dimensions.get('window').fontScale = scale;
  },

  refuseReminders(refuse: boolean): void {
    reminders.refuses = () => refuse;
  },

  setClock(instant: string | number | Date): void {
    phone.travelTo(new Date(instant));
    returnToApp();
  },

  moveClock: (days: number): void => preview.setClock(phone.now().getTime() + days * DAY_MS),

  jumpToNextReminder: (): void =>
    preview.setClock(reminders.soonestFirst()[0]?.fireAt ?? phone.now()),

  loadSampleData(): void {
    Object.assign(reminders, { permission: 'granted', pending: [], delivered: [] });
    const data = sampleData(phone.locale.languages.includes('th') ? 'th' : 'en', phone.now());
    restartWith([...storedEntries(data), [STORAGE_KEY, JSON.stringify(snapshot())]]);
  },

  reset: (): void => restartWith([]),
};

reminders.answerPrompt = async () => {
  const state = await new Promise<PermissionState>((answer) => systemPrompt.setState({ answer }));
  systemPrompt.setState({ answer: undefined });
  return state;
};
reminders.openSystemSettings = async () => preview.setPermission(await reminders.answerPrompt());
