import { getInstant, getLocalDay, getLocalTime } from '../day';

export const TEST_REMINDER_ID = 'test';

const LEAD_ID = /^(.+)@(\d+)d_(\d{4}-)?(\d\d-\d\d)_(\d\d:\d\d)$/;

interface Trigger {
  fireAt: Date;
  repeat: 'yearly' | 'weekly' | null;
}

/**
 * An id holds the trigger but not the text. So a pending id proves when the phone will fire it,
 * even after a restart, and new text replaces the old in place.
 */
export function createReminderId(prefix: string, { fireAt, repeat }: Trigger): string {
  const day = getLocalDay(fireAt);
  const dayPart = { once: day, yearly: day.slice(5), weekly: 'weekly' }[repeat ?? 'once'];
  return `${prefix}_${dayPart}_${getLocalTime(fireAt)}`;
}

/** The lead and the next trigger that the id of a date's reminder encodes. */
export function parseLeadId(
  id: string,
  now: Date,
): (Trigger & { dateId: string; lead: number }) | null {
  const [, dateId, lead, yearPrefix, monthAndDay, time] = LEAD_ID.exec(id) ?? [];
  if (dateId === undefined) return null;
  const yearPrefixes = yearPrefix
    ? [yearPrefix]
    : [0, 1].map((offset) => `${now.getFullYear() + offset}-`);
  const fireAt = yearPrefixes
    .map((prefix) => getInstant(`${prefix}${monthAndDay}`, time))
    .find((instant) => instant > now);
  return fireAt
    ? { dateId, lead: Number(lead), fireAt, repeat: yearPrefix ? null : 'yearly' }
    : null;
}
