import type { Lists } from '../../domain/collections';
import type { Day } from '../../domain/day';
import { deleteRecord } from '../../domain/deletion';
import type { GiftValues } from '../../domain/forms/giftForm';
import { assignGift } from '../../domain/gifts';
import { selectByNotebook } from '../../domain/indexes';
import { findById, upsertRecord } from '../../domain/lists';
import { getComingDay, listUpcoming } from '../../domain/occurrence';
import type { GiftIdea, ImportantDate } from '../../domain/records';
import { getTickDay, GRACE_DAYS, setBoughtFor } from '../../domain/ticks';
import type { Services } from '../../services';
import type { Core } from '../core';
import type { MessageAction } from '../state';

export interface GiftActions {
  /** `dateId` is null for any occasion. */
  addGift: (notebookId: string, dateId: string | null, values: GiftValues) => boolean;
  editGift: (gift: GiftIdea, values: GiftValues) => boolean;
  /** Ticking an any-occasion idea under `date` assigns it to that date. */
  setGiftBought: (gift: GiftIdea, bought: boolean, date: ImportantDate | null) => void;
  /** Null puts a given gift back on the list. */
  setGiftDay: (gift: GiftIdea, day: Day | null) => void;
  moveGift: (gift: GiftIdea, date: ImportantDate | null) => void;
  deleteGift: (id: string) => void;
  closeDiscreetOffer: () => void;
}

export function createGift(
  { newId, now }: Services,
  notebookId: string,
  dateId: string | null,
  { text, details }: GiftValues,
): GiftIdea {
  return {
    id: newId(),
    notebookId,
    dateId,
    text,
    details,
    bought: false,
    boughtFor: null,
    createdAt: now().toISOString(),
  };
}

/** Says, once, that reminders can show gift ideas on the lock screen. */
export function offerDiscreetOnce({ getState, update }: Core): void {
  const { discreet, discreetOffered } = getState().data.settings;
  if (!discreetOffered)
    update({ settings: { discreetOffered: true }, session: { isDiscreetOfferOpen: !discreet } });
}

/** For a gift or a step whose tick counted for `day`. It does nothing unless `day` has passed. */
export function showLateTickMessage(
  { getState, showMessage }: Core,
  date: ImportantDate,
  day: Day,
  moveTick: (comingDay: Day) => void,
): void {
  const { today, translator } = getState();
  if (day >= today) return;
  const comingDay = getComingDay(date, today);
  const moveToNext: MessageAction = {
    labelKey: 'gifts.forNextTime',
    run: () => moveTick(comingDay),
  };
  showMessage(
    'gifts.countedFor',
    { day: translator.format.fullDay(day) },
    comingDay === day ? undefined : moveToNext,
  );
}

export function createGiftActions(core: Core): GiftActions {
  const { services, getState, update, updateWithUndo, showMessage } = core;
  /** Any-occasion ideas that a tick assigned to a date, and that an untick therefore releases. */
  const tickAssignedIds = new Set<string>();
  const upsertGift = (gift: GiftIdea): Partial<Lists> => ({
    gifts: upsertRecord(getState().data.gifts, gift),
  });
  const formatDay = (day: Day): string => getState().translator.format.fullDay(day);

  function setGiftDay({ id }: GiftIdea, day: Day | null): void {
    const gift = findById(getState().data.gifts, id);
    if (!gift) return;
    const lists = upsertGift(setBoughtFor(gift, day));
    if (day === null) updateWithUndo(lists, 'gifts.backOnList');
    else updateWithUndo(lists, 'gifts.countedFor', { day: formatDay(day) });
  }

  /** Says what a tick counted for when that is not a coming date, and offers the coming one. */
  function explainTick(gift: GiftIdea, date: ImportantDate | null, day: Day): void {
    const { data, today } = getState();
    if (date)
      return showLateTickMessage(core, date, day, (comingDay) => setGiftDay(gift, comingDay));
    const next = listUpcoming(selectByNotebook(data.dates, gift.notebookId), today).find(
      (each) => each.date.isGiftDay,
    );
    if (next)
      showMessage(
        'gifts.offerNextDate',
        { title: next.date.title },
        { labelKey: 'common.yes', run: () => moveGift(gift, next.date) },
      );
  }

  function moveGift({ id }: GiftIdea, date: ImportantDate | null): void {
    const { data, today, translator } = getState();
    const gift = findById(data.gifts, id);
    const title = date?.title ?? translator.t('gifts.anyOccasion');
    tickAssignedIds.delete(id);
    if (gift) updateWithUndo(upsertGift(assignGift(gift, date, today)), 'gifts.movedTo', { title });
  }

  return {
    setGiftDay,
    moveGift,
    closeDiscreetOffer: () => void update({ session: { isDiscreetOfferOpen: false } }),

    addGift(notebookId, dateId, values) {
      const isSaved = update({
        lists: upsertGift(createGift(services, notebookId, dateId, values)),
      });
      if (isSaved) offerDiscreetOnce(core);
      return isSaved;
    },

    editGift: (gift, { text, details }) =>
      update({ lists: upsertGift({ ...gift, text, details }) }),

    setGiftBought(gift, bought, date) {
      if (!bought) {
        const dateId = tickAssignedIds.delete(gift.id) ? null : gift.dateId;
        update({ lists: upsertGift(setBoughtFor({ ...gift, dateId }, null)) });
        return;
      }
      const { today } = getState();
      const day = date ? getTickDay(date, today, GRACE_DAYS.gift) : today;
      if (date && gift.dateId === null) tickAssignedIds.add(gift.id);
      update({
        lists: upsertGift(setBoughtFor({ ...gift, dateId: date?.id ?? gift.dateId }, day)),
      });
      explainTick(gift, date, day);
    },

    deleteGift(id) {
      updateWithUndo(deleteRecord(getState().data, 'gifts', id), 'gifts.deleted');
    },
  };
}
