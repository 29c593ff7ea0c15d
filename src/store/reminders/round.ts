import { getLocalDay } from '../../domain/day';
import { selectByDate } from '../../domain/indexes';
import { collectIds, findById, hasSameItems, mapChanged } from '../../domain/lists';
import type { ImportantDate } from '../../domain/records';
import { sortByTime } from '../../domain/reminders/firings';
import { parseLeadId, TEST_REMINDER_ID } from '../../domain/reminders/ids';
import { planOverdueReminders } from '../../domain/reminders/overdue';
import {
  planReminders,
  TEST_REMINDER_SLOT_COUNT,
  type PlannedReminder,
} from '../../domain/reminders/plan';
import { formatReminder, isDiscreetText } from '../../i18n/reminderText';
import type { HeldReminder, ReminderRequest } from '../../services/reminderScheduler';
import type { Core } from '../core';
import { isDateUnreadable } from '../selectors';
import type { AppState, OrphanedReminder } from '../state';
import { syncPending } from './syncPending';
import type { SchedulerCalls } from './timeouts';

export interface RoundOptions {
  rearmsAll: boolean;
  /** By id: when a notification last fired in the foreground or was tapped. */
  eventTimes: ReadonlyMap<string, Date>;
}

export interface RoundResult {
  hasFailed: boolean;
  /** What the phone holds after the round. Null if a failure left that unknown. */
  held: HeldReminder[] | null;
}

/** Rebuilds the requests of unreadable dates from their ids, so that they stay scheduled. */
function rebuildOrphanedRequests(
  pending: readonly HeldReminder[],
  state: AppState,
  now: Date,
): OrphanedReminder[] {
  return pending.flatMap((held) => {
    const parsed =
      held.dateId !== null && isDateUnreadable(state, held.dateId) && parseLeadId(held.id, now);
    if (!parsed) return [];
    const { lead } = parsed;
    const discreetText =
      state.data.settings.discreet && formatReminder(state.translator, { kind: 'discreet', lead });
    return { ...held, ...parsed, ...discreetText };
  });
}

/** True when an unreadable date has been entered again. */
function isSameReminder(first: ReminderRequest, second: ReminderRequest): boolean {
  return first.title === second.title && getLocalDay(first.fireAt) === getLocalDay(second.fireAt);
}

function shouldDismiss(reminder: HeldReminder, state: AppState): boolean {
  const { dates, settings } = state.data;
  if (reminder.dateId === null) return false;
  const isDeleted = !findById(dates, reminder.dateId) && !isDateUnreadable(state, reminder.dateId);
  return isDeleted || (settings.discreet && !isDiscreetText(reminder));
}

function setScheduledIds(
  dates: readonly ImportantDate[],
  scheduled: readonly PlannedReminder[],
): readonly ImportantDate[] {
  return mapChanged(dates, (date) => {
    const scheduledIds = selectByDate(scheduled, date.id).map(({ id }) => id);
    return hasSameItems(date.scheduledIds, scheduledIds) ? date : { ...date, scheduledIds };
  });
}

/** Compares the plan with the text that the phone holds, and corrects the phone. */
export async function runRound(
  { services, getState, update, logError }: Core,
  scheduler: SchedulerCalls,
  { rearmsAll, eventTimes }: RoundOptions,
): Promise<RoundResult> {
  const result: RoundResult = { hasFailed: false, held: null };
  const onError = (operation: string, error: unknown): void => {
    logError(operation, error);
    result.hasFailed = true;
  };

  try {
    const permission = await scheduler.permissionState();
    const delivered =
      (await scheduler
        .getDelivered()
        .catch((error: unknown) => onError('list delivered reminders', error))) ?? [];
    const pending = (await scheduler.getPending()).filter(({ id }) => id !== TEST_REMINDER_ID);

    const state = getState();
    const input = { data: state.data, now: services.now(), limits: services.reminders.getLimits() };
    const deliveryTimes = new Map([
      ...eventTimes,
      ...delivered.map(({ id, deliveredAt }) => [id, deliveredAt] as const),
    ]);
    const plan = [
      ...planOverdueReminders(input, { pendingIds: collectIds(pending), deliveryTimes }),
      ...planReminders(input),
    ];
    const freeSlotCount = Math.max(
      0,
      input.limits.capacity - TEST_REMINDER_SLOT_COUNT - plan.length,
    );
    const requests = plan.map(({ content, ...trigger }) => ({
      ...trigger,
      ...formatReminder(state.translator, content),
    }));
    const orphanedReminders = sortByTime(rebuildOrphanedRequests(pending, state, input.now))
      .filter((orphan) => !requests.some((request) => isSameReminder(request, orphan)))
      .slice(0, freeSlotCount);

    result.held = await syncPending(scheduler, {
      expected: [...requests, ...orphanedReminders],
      pending,
      isPermitted: permission === 'granted',
      isDiscreet: state.data.settings.discreet,
      rearmsAll,
      onError,
    });
    const heldIds = collectIds(result.held);
    const scheduled = plan.filter(({ id }) => heldIds.has(id));
    update({
      lists: { dates: setScheduledIds(getState().data.dates, scheduled) },
      settings: { lastRescheduleAt: input.now.toISOString() },
      session: { permission, scheduled, orphanedReminders },
      isBookkeeping: true,
    });

    for (const { id } of delivered.filter((reminder) => shouldDismiss(reminder, state)))
      await scheduler.dismiss(id);
  } catch (error) {
    onError('reconcile reminders', error);
  }
  return result;
}
