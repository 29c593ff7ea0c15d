import type { Lists } from '../../domain/collections';
import type { Day } from '../../domain/day';
import { deleteRecord } from '../../domain/deletion';
import type { GiftValues } from '../../domain/forms/giftForm';
import { assignGift } from '../../domain/gifts';
import { findById, upsertRecord } from '../../domain/lists';
import { getComingDay } from '../../domain/occurrence';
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

export function createGiftActions(core: Core): GiftActions {
  const { services, getState, update, updateWithUndo, showMessage } = core;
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

  return {
    setGiftDay,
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
      const { today } = getState();
      const day = date ? getTickDay(date, today, GRACE_DAYS.gift) : today;
      update({
        lists: upsertGift(
          setBoughtFor({ ...gift, dateId: date?.id ?? gift.dateId }, bought ? day : null),
        ),
      });
      if (!bought || !date || day >= today) return;

      const comingDay = getComingDay(date, today);
      const moveToNext: MessageAction = {
        labelKey: 'gifts.forNextTime',
        run: () => setGiftDay(gift, comingDay),
      };
      showMessage(
        'gifts.countedFor',
        { day: formatDay(day) },
        comingDay === day ? undefined : moveToNext,
      );
    },

    moveGift(gift, date) {
      const { today, translator } = getState();
      const title = date?.title ?? translator.t('gifts.anyOccasion');
      updateWithUndo(upsertGift(assignGift(gift, date, today)), 'gifts.movedTo', { title });
    },

    deleteGift(id) {
      updateWithUndo(deleteRecord(getState().data, 'gifts', id), 'gifts.deleted');
    },
  };
}
