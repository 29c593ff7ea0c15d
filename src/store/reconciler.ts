import { grouped, idsOf, mapChanged, missingFrom, sameItems } from '../domain/lists';
import { dateIdOf, TEST_REMINDER_ID } from '../domain/reminders/ids';
import { planReminders, type PlannedReminder } from '../domain/reminders/plan';
import { reminderText } from '../i18n/reminderText';
import type { ReminderEvent } from '../services/reminderScheduler';
import { stopAll, type Unsubscribe } from '../services/subscription';
import type { Core } from './core';
import { createQueue } from './queue';
import { createReminderSlots } from './reminderSlots';
import { damagedCollections } from './selectors';
import type { AppState } from './state';

/** Keeps the phone's notifications in step with the data, one round at a time. */
export interface Reconciler {
  reconcile: () => Promise<void>;
  /** For any other scheduler call, which must not overlap a round. */
  betweenRounds: (task: () => Promise<void>) => Promise<void>;
  /** Starts a round after every change that matters and every firing, until stopped. */
  watch: () => Unsubscribe;
}

function inputsOf({ data, words }: AppState): unknown[] {
  const { discreet, weeklyNudge, defaultRemindTime, acknowledgedDamage } = data.settings;
  const settings = [discreet, weeklyNudge, defaultRemindTime, acknowledgedDamage];
  return [data.notebooks, data.dates, data.gifts, words, ...settings];
}

export function createReconciler({ store, services, data, write }: Core): Reconciler {
  const { reminders } = services;
  const enqueue = createQueue();
  const slots = createReminderSlots(services);
  const deletedDates = new Set<string>();
  const toClear = new Set<string>();
  let turnedDiscreet = false;
  let recording = false;

  /** Reminders whose date was unreadable stay, in the slots that are free, while he is told so. */
  function sparedIds(pending: readonly string[], freeSlots: number): string[] {
    if (!damagedCollections(store.getState()).includes('dates')) return [];
    const readable = idsOf(data().dates);
    const unreadable = pending.filter((id) => {
      const dateId = dateIdOf(id);
      return dateId !== null && !readable.has(dateId) && !deletedDates.has(dateId);
    });
    return unreadable.slice(0, freeSlots);
  }

  function record(scheduled: readonly PlannedReminder[]): void {
    const byDate = grouped(scheduled, (reminder) => reminder.dateId);
    const dates = mapChanged(data().dates, (date) => {
      const scheduledIds = [...idsOf(byDate.get(date.id) ?? [])];
      return sameItems(date.scheduledIds, scheduledIds) ? date : { ...date, scheduledIds };
    });
    const lastRescheduleAt = services.now().toISOString();
    recording = true;
    write({ dates, settings: { ...data().settings, lastRescheduleAt } });
    recording = false;
  }

  async function applyPlan(): Promise<void> {
    const permission = await reminders.permissionState();
    const pending = (await reminders.getPending()).filter((id) => id !== TEST_REMINDER_ID);
    const { words } = store.getState();
    const limits = reminders.limits();
    // Hiding names cannot wait for a late delivery, which would show them.
    const maybeUndelivered = new Set(turnedDiscreet ? [] : pending.filter(slots.mayBeUndelivered));
    turnedDiscreet = false;

    const plan = planReminders({ data: data(), now: services.now(), limits, maybeUndelivered });
    const spared = sparedIds(pending, limits.capacity - 1 - plan.length);
    const { held, failed } = await slots.apply({
      wanted: plan.map(({ content, ...rest }) => ({ ...rest, ...reminderText(words, content) })),
      pending: pending.filter((id) => !spared.includes(id)),
      permitted: permission === 'granted',
    });
    const scheduled = plan.filter((reminder) => held.has(reminder.id));
    store.setState({ permission, scheduled, schedulingFailed: failed });
    record(scheduled);
  }

  async function clearTray(): Promise<void> {
    const dateIds = [...toClear];
    if (dateIds.length > 0) await reminders.clearDelivered(dateIds);
    for (const id of dateIds) toClear.delete(id);
  }

  async function round(): Promise<void> {
    if (store.getState().status !== 'ready') return;
    try {
      await applyPlan();
      await clearTray();
    } catch {
      store.setState({ schedulingFailed: true });
    }
  }
  const reconcile = (): Promise<void> => enqueue(round);

  function onChange(state: AppState, previous: AppState): void {
    if (recording || previous.status === 'loading') return;
    if (sameItems(inputsOf(state), inputsOf(previous))) return;
    if (state.data.settings.discreet && !previous.data.settings.discreet) {
      turnedDiscreet = true;
      for (const { id } of state.data.dates) toClear.add(id);
    }
    for (const { id } of missingFrom(state.data.dates, previous.data.dates)) {
      deletedDates.add(id);
      toClear.add(id);
    }
    void reconcile();
  }

  function onDelivered({ id }: ReminderEvent): void {
    slots.markDelivered(id);
    void reconcile();
  }

  return {
    reconcile,
    betweenRounds: enqueue,
    watch: () =>
      stopAll([
        store.subscribe(onChange),
        reminders.onFire(onDelivered),
        reminders.onTap((tapped) => {
          onDelivered(tapped);
          store.setState({ tapped });
        }),
      ]),
  };
}
