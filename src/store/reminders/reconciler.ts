import { hasSameItems } from '../../domain/lists';
import { isDiscreetText } from '../../i18n/reminderText';
import type { ReminderEvent } from '../../services/reminderScheduler';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import type { Core } from '../core';
import { createQueue } from '../queue';
import type { AppState } from '../state';
import { runRound, type RoundResult } from './round';
import { addTimeouts, type SchedulerCalls } from './timeouts';

const RETRY_DELAYS_MS = [10_000, 30_000, 120_000];

/** Keeps the phone's notifications equal to the plan, one round at a time. */
export interface Reconciler {
  /** The phone's scheduler, with a timeout on every call. */
  scheduler: SchedulerCalls;
  reconcile: () => Promise<void>;
  /**
   * Also schedules the reminders that look correct. The pending list does not show a force-stop, a
   * new time zone or a new exact-alarm permission.
   */
  rearmAll: () => Promise<void>;
  /** Starts a round if the change from `previous` to `next` affects any reminder. */
  handleChange: (next: AppState, previous: AppState) => void;
  /** For any other scheduler call, which must not overlap a round. */
  runBetweenRounds: (task: () => Promise<void>) => Promise<void>;
  /** Listens for firings and taps until stopped. */
  listen: () => Unsubscribe;
}

function listPlanInputs({ data, translator }: AppState): unknown[] {
  const { discreet, weeklyNudge, defaultRemindTime, acknowledgedDamage } = data.settings;
  const settings = [discreet, weeklyNudge, defaultRemindTime, acknowledgedDamage];
  return [data.notebooks, data.dates, data.gifts, data.steps, translator, ...settings];
}

export function createReconciler(core: Core): Reconciler {
  const { services, getState, update, logError } = core;
  const enqueue = createQueue();
  const reconcile = (): Promise<void> => enqueue(runRoundWithRetry);
  const scheduler = addTimeouts(services.reminders, () => void reconcile());
  const eventTimes = new Map<string, Date>();
  let needsRearm = true;
  let mayHoldNames = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** With Discreet on, losing reminders until the retry is safer than delivering a name. */
  async function cancelAllIfNamed({ held }: RoundResult): Promise<void> {
    if (held) mayHoldNames = !held.every(isDiscreetText);
    if (!mayHoldNames) return;
    await scheduler.cancelAll();
    mayHoldNames = false;
    update({ session: { scheduled: [] } });
  }

  async function runRoundWithRetry(): Promise<void> {
    const { status, data } = getState();
    if (status !== 'ready') return;
    clearTimeout(retryTimer);
    const rearmsAll = needsRearm;
    needsRearm = false;

    const result = await runRound(core, scheduler, { rearmsAll, eventTimes });
    if (data.settings.discreet && getState().data.settings.discreet) {
      await cancelAllIfNamed(result).catch((error: unknown) =>
        logError('cancel named reminders', error),
      );
    }
    update({ session: { schedulingFailed: result.hasFailed } });

    failureCount = result.hasFailed ? failureCount + 1 : 0;
    needsRearm ||= result.hasFailed && rearmsAll;
    const retryDelay = RETRY_DELAYS_MS[failureCount - 1];
    if (retryDelay !== undefined) retryTimer = setTimeout(() => void reconcile(), retryDelay);
  }

  function handleDelivery({ id }: ReminderEvent): void {
    eventTimes.set(id, services.now());
    void reconcile();
  }

  return {
    scheduler,
    reconcile,
    runBetweenRounds: enqueue,

    rearmAll() {
      needsRearm = true;
      failureCount = 0;
      return reconcile();
    },

    handleChange(next, previous) {
      if (next.data.settings.discreet && !previous.data.settings.discreet) mayHoldNames = true;
      if (!hasSameItems(listPlanInputs(next), listPlanInputs(previous))) void reconcile();
    },

    listen: () =>
      combineSubscriptions([
        services.reminders.onFire(handleDelivery),
        services.reminders.onTap((tapped) => {
          handleDelivery(tapped);
          update({ session: { tapped } });
        }),
        () => clearTimeout(retryTimer),
      ]),
  };
}
