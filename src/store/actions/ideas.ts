import { anotherIdea } from '../../domain/ideas/week';
import { patch } from '../../domain/lists';
import type { ImportantDate, WeeklyIdea } from '../../domain/records';
import { oneLine, shorten, TEXT_LIMITS } from '../../domain/text';
import type { Core } from '../core';
import { applyWeekRule } from '../ideaKeeper';
import { childrenOf } from '../selectors';
import { giftActions } from './gifts';

export interface IdeaActions {
  markIdea: (id: string, marks: Partial<Pick<WeeklyIdea, 'done' | 'dismissed'>>) => void;
  showAnotherIdea: (notebookId: string) => void;
  stopUsingNote: (noteId: string) => void;
  saveIdeaAsGift: (idea: WeeklyIdea, date: ImportantDate) => void;
}

export function ideaActions(core: Core): IdeaActions {
  const { services, data, commit, say } = core;
  const { addGift } = giftActions(core);
  return {
    markIdea: (id, marks) => void commit({ ideas: patch<WeeklyIdea>(data().ideas, id, marks) }),

    showAnotherIdea: (notebookId) => applyWeekRule(core, notebookId, anotherIdea),

    stopUsingNote(noteId) {
      const updatedAt = services.now().toISOString();
      const notes = patch(data().notes, noteId, { ideaUse: 'never', updatedAt });
      if (commit({ notes })) say('idea.stopped');
    },

    saveIdeaAsGift(idea, date) {
      const text = shorten(oneLine(idea.text), TEXT_LIMITS.gift);
      const gifts = childrenOf(data().gifts, date.id);
      const isListed = gifts.some((gift) => gift.text === text && !gift.bought);
      if (isListed || addGift(date.id, text)) say('idea.savedAsGift', { title: date.title });
    },
  };
}
