import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { Data } from '../data';
import { dayOf, instantOf, mondayOf, shiftDay, type Time } from '../day';
import { grouped } from '../lists';
import { nameToAdd } from '../names';
import type { GiftIdea, ImportantDate } from '../records';
import { fitIntoSlots, type DateFiring } from './capacity';
import { byTime, firingsOf, leadsOf } from './firings';
import { OPEN_APP_NOTICE_ID, reminderId, WEEKLY_NUDGE_ID } from './ids';

const GIFTS_IN_A_REMINDER = 3;
const SLOTS_FOR_THE_TEST_REMINDER = 1;
/** Without exact alarms, Android delivers up to an hour late. */
const LATE_DELIVERY_MINUTES = 60;

export type ReminderContent =
  | { kind: 'test' | 'nudge' | 'openApp' }
  | { kind: 'discreet'; lead: number }
  | {
      kind: 'date';
      lead: number;
      title: string;
      name: string | null;
      giftsToBuy: string[];
      hasGifts: boolean;
    };

export interface PlannedReminder {
  id: string;
  dateId: string | null;
  /** In the past only for a pending reminder that the phone may be about to deliver. */
  fireAt: Date;
  repeat: 'yearly' | 'weekly' | null;
  content: ReminderContent;
}

export interface PlatformLimits {
  /** How many notifications can be pending at once. */
  capacity: number;
  repeatsYearly: boolean;
}

export interface PlanInput {
  data: Pick<Data, 'notebooks' | 'dates' | 'gifts' | 'settings'>;
  now: Date;
  limits: PlatformLimits;
  /** Pending ids whose latest firing is not known to have arrived. */
  maybeUndelivered: ReadonlySet<string>;
}

function dateFirings(date: ImportantDate, input: PlanInput): DateFiring[] {
  const { now, limits, maybeUndelivered } = input;
  const anHourAgo = addMinutes(now, -LATE_DELIVERY_MINUTES);
  return leadsOf(date).flatMap((lead) => {
    const recent = firingsOf(date, lead, anHourAgo, limits.repeatsYearly);
    const [first] = recent;
    const isSpent =
      first && first.fireAt <= now && !maybeUndelivered.has(reminderId(date.id, first));
    const firings = isSpent ? firingsOf(date, lead, now, limits.repeatsYearly) : recent;
    return firings.map((firing) => ({ ...firing, date }));
  });
}

function contentOf(
  { date, lead }: DateFiring,
  gifts: readonly GiftIdea[],
  { notebooks, settings }: PlanInput['data'],
): ReminderContent {
  if (settings.discreet) return { kind: 'discreet', lead };
  const unbought = gifts.filter((gift) => !gift.bought);
  return {
    kind: 'date',
    lead,
    title: date.title,
    name: nameToAdd(date, notebooks),
    giftsToBuy: unbought.slice(0, GIFTS_IN_A_REMINDER).map((gift) => gift.text),
    hasGifts: gifts.length > 0,
  };
}

function weeklyNudge(now: Date, time: Time): PlannedReminder {
  const monday = mondayOf(dayOf(now));
  const day = instantOf(monday, time) > now ? monday : shiftDay(monday, 7);
  return {
    id: WEEKLY_NUDGE_ID,
    dateId: null,
    fireAt: instantOf(day, time),
    repeat: 'weekly',
    content: { kind: 'nudge' },
  };
}

/** A day ahead of the first reminder that has no slot, or a minute when that is too late. */
function openAppNotice(leftOut: Date, now: Date): PlannedReminder[] {
  const fireAt = [addDays(leftOut, -1), addMinutes(leftOut, -1)].find((time) => time > now);
  if (!fireAt) return [];
  return [
    { id: OPEN_APP_NOTICE_ID, dateId: null, fireAt, repeat: null, content: { kind: 'openApp' } },
  ];
}

/** Every notification that the phone should hold, soonest first. */
export function planReminders(input: PlanInput): PlannedReminder[] {
  const { data, now, limits } = input;
  const { settings } = data;
  const nudges = settings.weeklyNudge ? [weeklyNudge(now, settings.defaultRemindTime)] : [];
  const { kept, firstLeftOut } = fitIntoSlots(
    data.dates.flatMap((date) => dateFirings(date, input)),
    limits.capacity - SLOTS_FOR_THE_TEST_REMINDER - nudges.length,
  );
  const giftsByDate = grouped(data.gifts, (gift) => gift.dateId);
  const reminders = kept.map((firing): PlannedReminder => ({
    id: reminderId(firing.date.id, firing),
    dateId: firing.date.id,
    fireAt: firing.fireAt,
    repeat: firing.repeat,
    content: contentOf(firing, giftsByDate.get(firing.date.id) ?? [], data),
  }));
  const notices = firstLeftOut ? openAppNotice(firstLeftOut.fireAt, now) : [];
  return byTime([...reminders, ...nudges, ...notices]);
}
