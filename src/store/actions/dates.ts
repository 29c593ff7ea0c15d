import type { DateValues } from '../../domain/forms/dateForm';
import { findById, upsert } from '../../domain/lists';
import { carryTicks } from '../../domain/ticks';
import type { Core } from '../core';
import { reminderTrouble } from '../selectors';
import type { ReminderActions } from './reminders';

export interface DateActions {
  saveDate: (notebookId: string, id: string | undefined, values: DateValues) => boolean;
  deleteDate: (id: string) => void;
}

export function dateActions(core: Core, reminders: ReminderActions): DateActions {
  async function checkReminders(): Promise<void> {
    await reminders.askPermissionOnce();
    await reminders.whenRemindersSettle();
    const trouble = reminderTrouble(core.store.getState());
    if (trouble) core.say(`dates.savedBut.${trouble}`);
  }

  return {
    saveDate(notebookId, id, values) {
      const { data, today } = core.store.getState();
      const before = findById(data.dates, id);
      const date = {
        ...(before ?? { id: core.services.newId(), notebookId, scheduledIds: [] }),
        ...values,
      };
      const saved = core.commit({
        dates: upsert(data.dates, date),
        ...(before && carryTicks(data, before, date, today)),
      });
      if (saved) void checkReminders();
      return saved;
    },

    deleteDate: (id) => core.deleteWithUndo('dates', id, 'dates.deleted'),
  };
}
