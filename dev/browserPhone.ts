import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceLocale } from '../src/services';
import type { PermissionState, ReminderRequest } from '../src/services/reminderScheduler';
import { FakePhone } from '../test/fakes/FakePhone';
import { FakeReminders, type PhonePlatform } from '../test/fakes/FakeReminders';
import { encodeEntries } from '../test/fakes/storedEntries';
import { createSampleData } from './sampleData';

const STORAGE_KEY = 'preview.phone';
const DAY_MS = 24 * 60 * 60 * 1000;

interface PhoneState {
  reminders: Pick<FakeReminders, 'platform' | 'permission' | 'pending' | 'delivered'>;
  clockOffset: number;
  /** Empty while it follows the browser. */
  localeTag: string;
  fontScale: number;
}

function createLocale(tag: string): DeviceLocale {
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
let fontScale = saved.fontScale ?? 1;

// A browser reports no system text size.
const getDimensions = Dimensions.get.bind(Dimensions);
Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

export const phone = new FakePhone('ios', createLocale(localeTag), () => Date.now());
const { reminders } = phone;
phone.clockOffset = saved.clockOffset ?? 0;
Object.assign(reminders, saved.reminders);

function takeSnapshot(): PhoneState {
  const { platform, permission, pending, delivered } = reminders;
  return {
    reminders: { platform, permission, pending, delivered },
    clockOffset: phone.clockOffset,
    localeTag,
    fontScale,
  };
}

/** What the preview draws around the app. */
export const phoneView = createStore(takeSnapshot);
export const systemPrompt = createStore<{ answer?: (state: PermissionState) => void }>(() => ({}));

let alarm: ReturnType<typeof setTimeout> | undefined;
let publishing: ReturnType<typeof setTimeout> | undefined;

function publishState(): void {
  publishing = undefined;
  phoneView.setState(takeSnapshot());
  localStorage.setItem(STORAGE_KEY, JSON.stringify(takeSnapshot()));
  const wait =
    (reminders.listSoonestFirst()[0]?.fireAt.getTime() ?? Infinity) - phone.now().getTime();
  clearTimeout(alarm);
  if (wait < DAY_MS) alarm = setTimeout(() => reminders.deliverDue(), wait);
}

// Once per burst of calls, so that the stand-in's own work does not show up in the app's timings.
reminders.changes.subscribe(() => (publishing ??= setTimeout(publishState, 0)));
reminders.deliverDue();

function returnToApp(): void {
  publishState();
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
    reminders.listSoonestFirst().map((each) => ({ ...each, fireAt: each.fireAt.toISOString() })),

  setPermission(state: PermissionState): void {
    reminders.permission = state;
    returnToApp();
  },

  setLocale(tag: string): void {
    localeTag = tag;
    phone.locale = createLocale(tag);
    returnToApp();
  },

  setPlatform(platform: PhonePlatform): void {
    reminders.platform = platform;
    returnToApp();
  },

  /** Restarts the app, as Android does when the system text size changes. */
  setFontScale(scale: number): void {
    fontScale = scale;
    publishState();
    location.reload();
  },

  refuseReminders(refuse: boolean): void {
    reminders.refuses = (callName) => refuse && ['schedule', 'cancel'].includes(callName);
  },

  setClock(instant: string | number | Date): void {
    phone.travelTo(new Date(instant));
    returnToApp();
  },

  moveClock: (days: number): void => preview.setClock(phone.now().getTime() + days * DAY_MS),

  jumpToNextReminder: (): void =>
    preview.setClock(reminders.listSoonestFirst()[0]?.fireAt ?? phone.now()),

  loadSampleData(): void {
    Object.assign(reminders, { permission: 'granted', pending: [], delivered: [] });
    const data = createSampleData(phone.locale.languages.includes('th') ? 'th' : 'en', phone.now());
    restartWith([...encodeEntries(data), [STORAGE_KEY, JSON.stringify(takeSnapshot())]]);
  },

  reset: (): void => restartWith([]),
};

reminders.answerPrompt = async () => {
  const state = await new Promise<PermissionState>((answer) => systemPrompt.setState({ answer }));
  systemPrompt.setState({ answer: undefined });
  return state;
};
reminders.openSystemSettings = async () => preview.setPermission(await reminders.answerPrompt());
