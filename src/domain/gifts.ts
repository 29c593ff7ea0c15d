import type { Lists } from './collections';
import type { Day } from './day';
import { selectByDate, selectByNotebook } from './indexes';
import { collectIds, mapChanged, sortByKey } from './lists';
import { getComingDay } from './occurrence';
import type { GiftIdea, ImportantDate } from './records';
import { setBoughtFor } from './ticks';

export interface GiftSummary {
  /** The date's own unbought ideas, then those for any occasion. */
  toBuy: GiftIdea[];
  /** Bought for the coming day. */
  bought: GiftIdea[];
}

export const isBought = (gift: GiftIdea): boolean => gift.boughtFor !== null;

export const isGiven = ({ boughtFor }: GiftIdea, today: Day): boolean =>
  boughtFor !== null && boughtFor < today;

/** Latest first. */
export function listGivenGifts(gifts: readonly GiftIdea[], today: Day): GiftIdea[] {
  const given = gifts.filter((gift) => isGiven(gift, today));
  return sortByKey(given, (gift) => gift.boughtFor ?? '').reverse();
}

/** Includes gifts whose date is unreadable. They keep their `dateId`, which a restore can resolve. */
export function listAnyOccasionGifts(
  gifts: readonly GiftIdea[],
  dates: readonly ImportantDate[],
): GiftIdea[] {
  const dateIds = collectIds(dates);
  return gifts.filter(({ dateId }) => dateId === null || !dateIds.has(dateId));
}

/** The gifts of `date`, then the person's unbought ideas for any occasion. */
export function listGiftsForDate(
  date: ImportantDate,
  lists: Pick<Lists, 'gifts' | 'dates'>,
): GiftIdea[] {
  const anyOccasion = listAnyOccasionGifts(
    selectByNotebook(lists.gifts, date.notebookId),
    selectByNotebook(lists.dates, date.notebookId),
  );
  return [...selectByDate(lists.gifts, date.id), ...anyOccasion.filter((gift) => !isBought(gift))];
}

/** Null if `date` is not a day for gifts. */
export function summarizeGifts(
  date: ImportantDate,
  lists: Pick<Lists, 'gifts' | 'dates'>,
  today: Day,
): GiftSummary | null {
  if (!date.isGiftDay) return null;
  const gifts = listGiftsForDate(date, lists);
  return {
    toBuy: gifts.filter((gift) => !isBought(gift)),
    bought: gifts.filter((gift) => isBought(gift) && !isGiven(gift, today)),
  };
}

/** A bought gift counts for the first occurrence of `date` since it was bought or given. */
export function assignGift(gift: GiftIdea, date: ImportantDate | null, today: Day): GiftIdea {
  const boughtOn = isGiven(gift, today) ? gift.boughtFor : gift.boughtFor && today;
  return setBoughtFor(
    { ...gift, dateId: date?.id ?? null },
    boughtOn && date ? getComingDay(date, boughtOn) : boughtOn,
  );
}

/** Moves the ungiven ideas of a date that is not a day for gifts to any occasion. */
export function releaseGifts(
  gifts: readonly GiftIdea[],
  date: ImportantDate,
  today: Day,
): readonly GiftIdea[] {
  if (date.isGiftDay) return gifts;
  return mapChanged(gifts, (gift) =>
    gift.dateId === date.id && !isGiven(gift, today) ? { ...gift, dateId: null } : gift,
  );
}
