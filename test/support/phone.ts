import { createRuntime } from '../../src/store/runtime';
import { FakeFiles } from '../fakes/FakeFiles';
import { FakePhone } from '../fakes/FakePhone';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { seededRandom } from '../fakes/seededRandom';
import { storedEntries } from '../fakes/storedEntries';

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
export const at = (text) => new Date(text.replace(' ', 'T'));
export const wallClock = (instant) => instant.toLocaleString('sv').slice(0, 16);

/** A phone on Thursday 7 January 2027. With `data`, the app was used and allowed before. */
export function newPhone({
  now = '2027-01-07 10:00',
  platform = 'ios',
  locale = BRITISH,
  data,
} = {}) {
  jest.useFakeTimers({ now: at(now), doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const phone = new FakePhone(platform, locale, () => Date.now());
  const storage = new MemoryStorage();
  const files = new FakeFiles();
  let serial = 0;
  if (data) {
    storedEntries(data).forEach(([key, value]) => storage.values.set(key, value));
    phone.reminders.permission = 'granted';
  }
  return Object.assign(phone, {
    storage,
    files,
    allServices: {
      ...phone.services(),
      storage,
      files,
      random: seededRandom(1),
      newId: () => `id-${serial++}`,
    },
    stored: (name) => JSON.parse(storage.values.get(`saijai.${name}`) ?? '{"data":[]}').data,
    pendingTimes: () => phone.reminders.soonestFirst().map(({ fireAt }) => wallClock(fireAt)),
    pendingTitles: () => phone.reminders.soonestFirst().map(({ title }) => title),
  });
}

export async function settle() {
  await new Promise(setImmediate);
  jest.advanceTimersByTime(0);
  await new Promise(setImmediate);
}

/** Opens the app without its screens. */
export async function launch(phone) {
  const runtime = createRuntime(phone.allServices);
  const close = runtime.start();
  await settle();
  runtime.catchUp();
  await settle();
  return {
    close,
    state: runtime.store.getState,
    data: () => runtime.store.getState().data,
    /** Runs an action, and the saving and scheduling that follow from it. */
    async act(name, ...args) {
      const result = await runtime.actions[name](...args);
      await settle();
      return result;
    },
    async restore(text) {
      phone.files.toPick = text;
      await this.act('pickBackup');
      const picked = this.state().pickedBackup;
      if (typeof picked !== 'string') await this.act('restoreBackup', picked.contents);
      return picked;
    },
  };
}

export async function comeBackAt(phone, time) {
  const fired = phone.travelTo(at(time));
  phone.returnToApp();
  await settle();
  return fired;
}

/** What a form would hand to the action that saves this record. */
export function formValues({ id, notebookId, scheduledIds, updatedAt, ...values }) {
  return values;
}
