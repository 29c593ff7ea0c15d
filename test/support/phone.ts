import { DEFAULT_CHOICES } from '../../src/domain/restore/planRestore';
import { createRuntime } from '../../src/store/runtime';
import { FakeFiles } from '../fakes/FakeFiles';
import { FakePhone } from '../fakes/FakePhone';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { createSeededRandom } from '../fakes/seededRandom';
import { encodeEntries } from '../fakes/storedEntries';
import { buildData, buildDate } from './records';

export const BRITISH = {
  languages: ['en'],
  region: 'GB',
  uses24HourClock: true,
  usesBuddhistEra: false,
};
export const THAI = {
  languages: ['th'],
  region: 'TH',
  uses24HourClock: true,
  usesBuddhistEra: true,
};

/** "2027-01-07 10:00" on the wall clock of the zone that the tests run in. */
export const parseLocalTime = (text) => new Date(text.replace(' ', 'T'));
export const formatLocalTime = (instant) => instant.toLocaleString('sv').slice(0, 16);

/** A phone on Thursday 7 January 2027. With `data`, the app was used and allowed before. */
export function createPhone({
  now = '2027-01-07 10:00',
  platform = 'ios',
  locale = BRITISH,
  data,
  idPrefix = 'id',
} = {}) {
  jest.useFakeTimers({
    now: parseLocalTime(now),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  const phone = new FakePhone(platform, locale, () => Date.now());
  const storage = new MemoryStorage();
  const files = new FakeFiles();
  const logLines = [];
  let serial = 0;
  if (data) {
    encodeEntries(data).forEach(([key, value]) => storage.values.set(key, value));
    phone.reminders.permission = 'granted';
  }
  return Object.assign(phone, {
    storage,
    files,
    logLines,
    allServices: {
      ...phone.services(),
      storage,
      files,
      random: createSeededRandom(1),
      newId: () => `${idPrefix}-${serial++}`,
      setSystemTheme: jest.fn(),
      log: (line) => logLines.push(line),
    },
    readStored: (name) => JSON.parse(storage.values.get(`saijai.${name}`) ?? '{"data":[]}').data,
    editStoredText: (name, edit) =>
      storage.values.set(`saijai.${name}`, edit(storage.values.get(`saijai.${name}`))),
    getPendingTimes: () =>
      phone.reminders.listSoonestFirst().map(({ fireAt }) => formatLocalTime(fireAt)),
    getPendingTitles: () => phone.reminders.listSoonestFirst().map(({ title }) => title),
    getPendingBodies: () => [...new Set(phone.reminders.pending.map(({ body }) => body))],
  });
}

/** Runs pending promises and zero-delay timers, after letting `milliseconds` pass. */
export async function flushTasks(milliseconds = 0) {
  await new Promise(setImmediate);
  jest.advanceTimersByTime(milliseconds);
  await new Promise(setImmediate);
}

/** Opens the app without its screens. */
export async function launchRuntime(phone) {
  const runtime = createRuntime(phone.allServices);
  const close = runtime.start();
  await flushTasks();
  phone.returnToApp();
  await flushTasks();

  const app = {
    close,
    getState: runtime.store.getState,
    getData: () => app.getState().data,
    getMessage: () => app.getState().messages.at(-1),
    /** Runs an action, and the saving and scheduling that follow from it. */
    async runAction(name, ...args) {
      const result = await runtime.actions[name](...args);
      await flushTasks();
      return result;
    },
    async undo() {
      app.getMessage().action.run();
      await flushTasks();
    },
    /** Returns the backup with its restore plan, or the reason for refusing it. */
    async restoreFile(text, choices = {}) {
      phone.files.toPick = text;
      await app.runAction('pickBackup');
      const backup = app.getState().pickedBackup;
      if (typeof backup === 'string') return backup;
      const plan = runtime.actions.previewRestore(backup, { ...DEFAULT_CHOICES, ...choices });
      await app.runAction('restoreBackup', backup, { ...DEFAULT_CHOICES, ...choices });
      return { ...backup, ...plan };
    },
  };
  return app;
}

/** Launches the runtime on Nim's notebook with `lists`. */
export async function launchWithData(lists = {}, phoneOptions = {}) {
  const phone = createPhone({ ...phoneOptions, data: buildData(lists) });
  return { phone, app: await launchRuntime(phone) };
}

/** Puts the app in the background until `time`, and returns the reminders that fired meanwhile. */
export async function returnAt(phone, time) {
  phone.leaveApp();
  const fired = phone.travelTo(parseLocalTime(time));
  phone.returnToApp();
  await flushTasks();
  return fired;
}

/** What the Date Editor passes to `saveDate`. */
export function buildDateValues(fields) {
  const { id, scheduledIds, ...values } = buildDate(fields);
  return values;
}

/** What the Note Editor passes to `saveNote`. */
export function toNoteValues({ updatedAt, ...values }) {
  return values;
}
