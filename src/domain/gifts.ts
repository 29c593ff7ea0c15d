import { dayOf, shiftDay, yearOf, type Day } from './day';
import { sortedBy } from './lists';
import { comingDay, comingYear, dayInYear, type Recurrence } from './occurrence';
import type { GiftIdea } from './records';

const DAYS_TO_TICK_LATE = 7;

export interface GiftList {
  /** Unbought ideas, and those bought for the coming day. */
  current: GiftIdea[];
  /** Latest first. */
  given: GiftIdea[];
}

export function giftListOf(gifts: readonly GiftIdea[], date: Recurrence, today: Day): GiftList {
  const wasGiven = ({ bought, tickedFor }: GiftIdea): boolean =>
    bought && tickedFor !== null && dayInYear(date, tickedFor) < today;
  return {
    current: gifts.filter((gift) => !wasGiven(gift)),
    given: sortedBy(gifts.filter(wasGiven), (gift) => -(gift.tickedFor ?? 0)),
  };
}

/** People tick a gift after giving it, so one listed by the day still counts for a week. */
export function yearBoughtFor(gift: GiftIdea, date: Recurrence, today: Day): number {
  const recentDay = comingDay(date, shiftDay(today, -DAYS_TO_TICK_LATE));
  const wasListed = dayOf(new Date(gift.createdAt)) <= recentDay;
  return wasListed ? yearOf(recentDay) : comingYear(date, today);
}
