import { getOccurrenceKey } from '../../domain/agenda';
import { deleteRecord } from '../../domain/deletion';
import type { DateValues } from '../../domain/forms/dateForm';
import { releaseGifts } from '../../domain/gifts';
import { selectByDate } from '../../domain/indexes';
import { findById, upsertRecord } from '../../domain/lists';
import type { Occurrence } from '../../domain/occurrence';
import { moveComingTicks } from '../../domain/ticks';
import type { Core } from '../core';
import { getReminderProblem } from '../selectors';
import type { ReminderActions } from './reminders';

/** More than can have passed within the three days for which a card shows. */
const MAX_DISMISSED_OCCURRENCES = 100;

export interface DateActions {
  saveDate: (id: string | undefined, values: DateValues) => boolean;
  deleteDate: (id: string) => void;
  dismissOccurrences: (occurrences: readonly Occurrence[]) => void;
}

export function createDateActions(core: Core, reminders: ReminderActions): DateActions {
  const { services, getState, update, updateWithUndo, showMessage } = core;

  async function checkReminders(): Promise<void> {
    await reminders.askPermissionOnce();
    await reminders.waitForReminders();
    const problem = getReminderProblem(getState());
    if (problem) showMessage(`dates.savedBut.${problem}`);
  }

  return {
    saveDate(id, values) {
      const { data, today } = getState();
      const before = findById(data.dates, id);
      const date = { ...(before ?? { id: services.newId(), scheduledIds: [] }), ...values };
      const { gifts, steps } = moveComingTicks(data, before ?? date, date, today);
      const isSaved = update({
        lists: {
          dates: upsertRecord(data.dates, date),
          gifts: releaseGifts(gifts, date, today),
          steps,
        },
        settings: { lastNotebookId: date.notebookId },
      });
      if (isSaved) void checkReminders();
      return isSaved;
    },

    deleteDate(id) {
      const { data } = getState();
      const hasGifts = selectByDate(data.gifts, id).length > 0;
      updateWithUndo(
        deleteRecord(data, 'dates', id),
        hasGifts ? 'dates.deletedWithGifts' : 'dates.deleted',
      );
    },

    dismissOccurrences(occurrences) {
      const keys = [
        ...getState().data.settings.dismissedOccurrences,
        ...occurrences.map(getOccurrenceKey),
      ];
      update({ settings: { dismissedOccurrences: keys.slice(-MAX_DISMISSED_OCCURRENCES) } });
    },
  };
}
