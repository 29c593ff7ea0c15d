import { likingOf } from '../../domain/ideas/reader/liking';
import { attachPersonName } from '../../domain/ideas/reader/person';
import { anotherIdea } from '../../domain/ideas/week';
import { findById, patch } from '../../domain/lists';
import type { ImportantDate, Note, WeeklyIdea } from '../../domain/records';
import { oneLine, shorten, TEXT_LIMITS } from '../../domain/text';
import { capitalised } from '../../i18n/phrases';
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
      const note = findById(data().notes, noteId);
      if (!note) return;
      const updatedAt = services.now().toISOString();
      const put = (version: Note): boolean =>
        commit({ notes: patch(data().notes, noteId, version) });
      if (put({ ...note, ideaUse: 'never', updatedAt }))
        say('idea.stopped', { title: note.title }, () => put(note));
    },

    saveIdeaAsGift(idea, date) {
      // A gift list wants "Sunflowers", not the sentence about picking them up.
      const note = findById(data().notes, idea.sourceNoteId);
      const notebook = findById(data().notebooks, idea.notebookId);
      const liking = note && likingOf(attachPersonName(note, notebook?.name));
      const things = liking?.things.map(({ words }) => words);
      const text = shorten(capitalised(oneLine(things?.join(', ') ?? idea.text)), TEXT_LIMITS.gift);
      const gifts = childrenOf(data().gifts, date.id);
      const isListed = gifts.some((gift) => gift.text === text && !gift.bought);
      if (isListed || addGift(date.id, text)) say('idea.savedAsGift', { title: date.title });
    },
  };
}
