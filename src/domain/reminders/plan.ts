import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { Data } from '../collections';
import { getInstant, getLocalDay, getWeekStart, shiftDay, type Time } from '../day';
import { summarizeGifts } from '../gifts';
import { selectByDate } from '../indexes';
import { groupByKey } from '../lists';
import { getNamePrefix } from '../names';
import type { ImportantDate } from '../records';
import { buildSurprisePlan } from '../surprisePlan';
import { assignSlots } from './capacity';
import { getLeads, listFirings, sortByTime, type Firing } from './firings';
import { createReminderId } from './ids';

const MAX_LISTED_GIFTS = 3;
export const TEST_REMINDER_SLOT_COUNT = 1;

export type ReminderContent =
  | { kind: 'test' | 'nudge' | 'openApp' | 'discreetStep' }
  | { kind: 'discreet'; lead: number }
  | { kind: 'step'; lead: number; title: string; name: string | null; stepText: string }
  | {
      kind: 'date';
      lead: number;
      title: string;
      name: string | null;
      /** Null if the date is not a day for gifts. */
      gifts: { toBuy: string[]; hasBought: boolean } | null;
    };

export interface PlannedReminder {
  id: string;
  dateId: string | null;
  fireAt: Date;
  repeat: 'yearly' | 'weekly' | null;
  content: ReminderContent;
}

export interface PlatformLimits {
  /** How many notifications can be pending at once. */
  capacity: number;
  repeatsYearly: boolean;
  /** How long after its time a notification can still be delivered. */
  maxDelayMinutes: number;
}

export interface PlanInput {
  data: Data;
  now: Date;
  limits: PlatformLimits;
}

function createReminder(idPrefix: string, fields: Omit<PlannedReminder, 'id'>): PlannedReminder {
  return { id: createReminderId(idPrefix, fields), ...fields };
}

/** `firings` all belong to `date`. */
function planLeads(
  date: ImportantDate,
  firings: readonly Firing[],
  { data, now }: PlanInput,
): PlannedReminder[] {
  const name = getNamePrefix(date, data.notebooks);
  const summary = summarizeGifts(date, data, getLocalDay(now));
  const gifts = summary && {
    toBuy: summary.toBuy.slice(0, MAX_LISTED_GIFTS).map((gift) => gift.text),
    hasBought: summary.bought.length > 0,
  };
  return firings.map(({ lead, fireAt, repeat }) =>
    createReminder(`${date.id}@${lead}d`, {
      dateId: date.id,
      fireAt,
      repeat,
      content: data.settings.discreet
        ? { kind: 'discreet', lead }
        : { kind: 'date', lead, title: date.title, name, gifts },
    }),
  );
}

/** The reminder for the undone step of `date` that is due soonest. */
function planNextStep(date: ImportantDate, { data, now }: PlanInput): PlannedReminder[] {
  const { steps } = buildSurprisePlan(selectByDate(data.steps, date.id), date, getLocalDay(now));
  const dueSteps = steps.flatMap(({ step, done, dueDay }) =>
    done || dueDay === null ? [] : { step, fireAt: getInstant(dueDay, date.remindTime) },
  );
  const next = sortByTime(dueSteps).find(({ fireAt }) => fireAt > now);
  if (!next) return [];

  const { step, fireAt } = next;
  const content: ReminderContent = data.settings.discreet
    ? { kind: 'discreetStep' }
    : {
        kind: 'step',
        lead: step.daysBefore ?? 0,
        title: date.title,
        name: getNamePrefix(date, data.notebooks),
        stepText: step.text,
      };
  return [createReminder(`${date.id}@step`, { dateId: date.id, fireAt, repeat: null, content })];
}

function planWeeklyNudge(now: Date, time: Time): PlannedReminder {
  const monday = getWeekStart(getLocalDay(now));
  const fireAt = getInstant(getInstant(monday, time) > now ? monday : shiftDay(monday, 7), time);
  return createReminder('nudge', {
    dateId: null,
    fireAt,
    repeat: 'weekly',
    content: { kind: 'nudge' },
  });
}

/** A day before `omittedFireAt`, or a minute before if that has passed. */
function planOpenAppNotice(omittedFireAt: Date, now: Date): PlannedReminder[] {
  const fireAt = [addDays(omittedFireAt, -1), addMinutes(omittedFireAt, -1)].find(
    (time) => time > now,
  );
  if (!fireAt) return [];
  return [
    createReminder('open-app', {
      dateId: null,
      fireAt,
      repeat: null,
      content: { kind: 'openApp' },
    }),
  ];
}

/** Every notification that the phone should hold, soonest first. */
export function planReminders(input: PlanInput): PlannedReminder[] {
  const { data, now, limits } = input;
  const { settings, dates } = data;
  const slotCount = limits.capacity - TEST_REMINDER_SLOT_COUNT;
  const nudges = settings.weeklyNudge ? [planWeeklyNudge(now, settings.defaultRemindTime)] : [];
  const firings = dates.flatMap((date) =>
    getLeads(date)
      .flatMap((lead) => listFirings(date, lead, now, limits.repeatsYearly))
      .map((firing) => ({ ...firing, date })),
  );
  const { kept, firstOmitted } = assignSlots(firings, slotCount - nudges.length);

  const reminders = [
    ...[...groupByKey(kept, ({ date }) => date)].flatMap(([date, own]) =>
      planLeads(date, own, input),
    ),
    ...nudges,
    ...(firstOmitted ? planOpenAppNotice(firstOmitted.fireAt, now) : []),
  ];
  const steps = sortByTime(dates.flatMap((date) => planNextStep(date, input)));
  return sortByTime([...reminders, ...steps.slice(0, slotCount - reminders.length)]);
}
