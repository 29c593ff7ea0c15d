import type { ImportantDate } from '../records';
import { getLeads, ONE_SHOT_YEAR_COUNT, sortByTime, type Firing } from './firings';

const ALWAYS_KEPT_COUNT = 15;

export interface DateFiring extends Firing {
  date: ImportantDate;
}

export interface SlotAssignment {
  kept: DateFiring[];
  /** When there is one, a slot is left free for the notice that precedes it. */
  firstOmitted: DateFiring | undefined;
}

export function assignSlots(firings: readonly DateFiring[], slotCount: number): SlotAssignment {
  const all = sortByTime(firings);
  const schedulable = all.filter(({ yearOffset }) => yearOffset < ONE_SHOT_YEAR_COUNT);
  if (schedulable.length === all.length && all.length <= slotCount)
    return { kept: all, firstOmitted: undefined };

  const isClosestLead = ({ date, lead }: DateFiring): boolean => lead === getLeads(date).at(-1);
  const firstYear = all.filter(({ yearOffset }) => yearOffset === 0);
  const secondYear = all.filter(({ yearOffset }) => yearOffset === 1);
  const byPriority = new Set([
    ...firstYear.slice(0, ALWAYS_KEPT_COUNT),
    ...firstYear.filter(isClosestLead),
    ...secondYear.filter(isClosestLead),
    ...firstYear,
    ...schedulable,
  ]);
  const kept = new Set([...byPriority].slice(0, slotCount - 1));
  return { kept: [...kept], firstOmitted: all.find((firing) => !kept.has(firing)) };
}
