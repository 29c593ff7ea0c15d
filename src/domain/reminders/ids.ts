import { dayOf, timeOf } from '../day';
import type { Firing } from './firings';

export const TEST_REMINDER_ID = 'test';
export const WEEKLY_NUDGE_ID = 'weekly-nudge';
export const OPEN_APP_NOTICE_ID = 'open-app';

/**
 * The id holds the time but not the text. So a pending id proves when the phone will fire it, even
 * after a restart, and new text replaces the old in place.
 */
export function reminderId(dateId: string, { lead, fireAt, repeat }: Firing): string {
  const day = repeat ? dayOf(fireAt).slice(5) : dayOf(fireAt);
  return `${dateId}@${lead}d_${day}_${timeOf(fireAt)}`;
}

export function dateIdOf(id: string): string | null {
  const end = id.lastIndexOf('@');
  return end < 0 ? null : id.slice(0, end);
}
