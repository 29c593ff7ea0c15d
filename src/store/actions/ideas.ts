import { pickAnotherIdea } from '../../domain/ideas/week';
import { upsertRecord } from '../../domain/lists';
import { convertNoteToGift } from '../../domain/notes';
import type { Note, Notebook, WeeklyIdea } from '../../domain/records';
import type { Core } from '../core';
import { applyWeekRule } from '../ideas/settle';
import { createGift, offerDiscreetOnce } from './gifts';

export interface IdeaActions {
  setIdeaStatus: (idea: WeeklyIdea, status: 'open' | 'done' | 'skipped') => void;
  showAnotherIdea: (notebook: Notebook) => void;
  stopUsingNote: (note: Note) => void;
  /** `subject` is the wrappable subject of `note`. */
  saveIdeaAsGift: (notebook: Notebook, note: Note, subject: string) => void;
}

export function createIdeaActions(core: Core): IdeaActions {
  const { services, getState, update, updateWithUndo } = core;
  return {
    setIdeaStatus(idea, status) {
      const { data, today } = getState();
      const done = status === 'done';
      const marked = {
        ...idea,
        done,
        doneOn: done ? today : null,
        dismissed: status === 'skipped',
      };
      update({ lists: { ideas: upsertRecord(data.ideas, marked) } });
    },

    showAnotherIdea(notebook) {
      update({
        ...applyWeekRule(pickAnotherIdea, notebook, getState(), services),
        isBookkeeping: true,
      });
    },

    stopUsingNote(note) {
      const notes = upsertRecord(getState().data.notes, { ...note, givesIdeas: false });
      updateWithUndo({ notes }, 'idea.stopped', { title: note.title });
    },

    saveIdeaAsGift({ id, name }, note, subject) {
      const gifts = [
        ...getState().data.gifts,
        createGift(services, id, null, convertNoteToGift(note, subject)),
      ];
      if (updateWithUndo({ gifts }, 'gifts.addedFor', { name })) offerDiscreetOnce(core);
    },
  };
}
