import type { Lists } from './collections';
import { countDaysBetween, shiftDay, type Day } from './day';
import { mapChanged } from './lists';
import { getComingDay, type Recurrence } from './occurrence';
import type { GiftIdea, ImportantDate, PlanStep } from './records';

/** For this many days after a date, a tick counts for the day just past. */
export const GRACE_DAYS = { gift: 30, step: 7 } as const;

type TickedLists = Pick<Lists, 'gifts' | 'steps'>;

export function setBoughtFor(gift: GiftIdea, boughtFor: Day | null): GiftIdea {
  const bought = boughtFor !== null;
  return gift.boughtFor === boughtFor && gift.bought === bought
    ? gift
    : { ...gift, bought, boughtFor };
}

export function setDoneFor(step: PlanStep, doneFor: Day | null): PlanStep {
  const done = doneFor !== null;
  return step.doneFor === doneFor && step.done === done ? step : { ...step, done, doneFor };
}

/** The occurrence that a tick made on `today` counts for. */
export function getTickDay(date: Recurrence, today: Day, graceDays: number): Day {
  return getComingDay(date, shiftDay(today, -graceDays));
}

/** Moves the ticks for the coming day of `before` to the nearest open occurrence of `after`. */
export function moveComingTicks(
  lists: TickedLists,
  before: ImportantDate,
  after: ImportantDate,
  today: Day,
): TickedLists {
  const { gifts, steps } = lists;
  const oldDay = getComingDay(before, today);
  const newDay = getComingDay(after, today);
  if (oldDay < today || oldDay === newDay) return { gifts, steps };

  const measureShift = (day: Day): number => Math.abs(countDaysBetween(oldDay, day));
  const findCorrectedDay = (graceDays: number): Day => {
    const recentDay = getTickDay(after, today, graceDays);
    return measureShift(recentDay) < measureShift(newDay) ? recentDay : newDay;
  };
  return {
    gifts: mapChanged(gifts, (gift) =>
      gift.dateId === after.id && gift.boughtFor === oldDay
        ? setBoughtFor(gift, findCorrectedDay(GRACE_DAYS.gift))
        : gift,
    ),
    steps: mapChanged(steps, (step) =>
      step.dateId === after.id && step.doneFor === oldDay
        ? setDoneFor(step, findCorrectedDay(GRACE_DAYS.step))
        : step,
    ),
  };
}
