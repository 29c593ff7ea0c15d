import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { planReminders, type PlanInput, type PlannedReminder } from './plan';

const RESEND_DELAY_SECONDS = 5;

export interface DeliveryEvidence {
  pendingIds: ReadonlySet<string>;
  /** By id: when a notification was last seen to arrive or was tapped. */
  deliveryTimes: ReadonlyMap<string, Date>;
}

/**
 * Scheduling an id again discards its delayed alarm. So a reminder that is due, may still be
 * delayed and is not known to have arrived is sent once as a one-shot.
 */
export function planOverdueReminders(
  input: PlanInput,
  { pendingIds, deliveryTimes }: DeliveryEvidence,
): PlannedReminder[] {
  const { data, now, limits } = input;
  if (limits.maxDelayMinutes === 0) return [];
  const lastRoundAt = new Date(data.settings.lastRescheduleAt ?? 0);
  const getResendId = (id: string): string => `${id}_overdue`;

  const isOverdue = ({ id, dateId, fireAt }: PlannedReminder): boolean => {
    const deliveredAt = deliveryTimes.get(id);
    if (dateId === null || fireAt > now || (deliveredAt && deliveredAt >= fireAt)) return false;
    return pendingIds.has(getResendId(id)) || (pendingIds.has(id) && lastRoundAt < fireAt);
  };

  return planReminders({ ...input, now: addMinutes(now, -limits.maxDelayMinutes) })
    .filter(isOverdue)
    .map((reminder) => ({
      ...reminder,
      id: getResendId(reminder.id),
      fireAt: addSeconds(now, RESEND_DELAY_SECONDS),
      repeat: null,
    }));
}
