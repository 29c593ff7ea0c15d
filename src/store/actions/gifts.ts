import { yearBoughtFor } from '../../domain/gifts';
import { findById, patch } from '../../domain/lists';
import type { GiftIdea } from '../../domain/records';
import type { Core } from '../core';

export interface GiftActions {
  addGift: (dateId: string, text: string) => boolean;
  renameGift: (id: string, text: string) => boolean;
  setGiftBought: (gift: GiftIdea, bought: boolean) => void;
  deleteGift: (id: string) => void;
}

export function giftActions({ store, services, data, commit, deleteWithUndo }: Core): GiftActions {
  return {
    addGift(dateId, text) {
      const gift: GiftIdea = {
        id: services.newId(),
        dateId,
        text,
        bought: false,
        createdAt: services.now().toISOString(),
        tickedFor: null,
      };
      return commit({ gifts: [...data().gifts, gift] });
    },

    renameGift: (id, text) => commit({ gifts: patch(data().gifts, id, { text }) }),

    setGiftBought(gift, bought) {
      const date = findById(data().dates, gift.dateId);
      const tickedFor = bought && date ? yearBoughtFor(gift, date, store.getState().today) : null;
      commit({ gifts: patch(data().gifts, gift.id, { bought, tickedFor }) });
    },

    deleteGift: (id) => deleteWithUndo('gifts', id, 'gifts.deleted'),
  };
}
