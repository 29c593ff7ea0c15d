import type { ImportantDate } from '../records';
import { byTime, leadsOf, type Firing } from './firings';

const ALWAYS_KEPT_SOONEST = 15;

export interface DateFiring extends Firing {
  date: ImportantDate;
}

export interface Fitted {
  kept: DateFiring[];
  /** When there is one, a slot is left free for the notice that precedes it. */
  firstLeftOut?: DateFiring;
}

export function fitIntoSlots(firings: readonly DateFiring[], slots: number): Fitted {
  const inOrder = byTime(firings);
  if (inOrder.length <= slots) return { kept: inOrder };

  const next = inOrder.filter((firing) => !firing.spare);
  const soonest = next.slice(0, ALWAYS_KEPT_SOONEST);
  const closestToTheDay = next.filter(({ date, lead }) => lead === leadsOf(date).at(-1));
  const byPriority = [...new Set([...soonest, ...closestToTheDay, ...next, ...inOrder])];
  return {
    kept: byPriority.slice(0, slots - 1),
    firstLeftOut: byTime(byPriority.slice(slots - 1))[0],
  };
}
