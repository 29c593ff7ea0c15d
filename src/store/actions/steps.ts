import type { Day } from '../../domain/day';
import { deleteRecord } from '../../domain/deletion';
import type { StepValues } from '../../domain/forms/stepForm';
import { selectByDate } from '../../domain/indexes';
import { findById, getNextIndex, mapChanged, sortByKey, upsertRecord } from '../../domain/lists';
import type { ImportantDate } from '../../domain/records';
import { getTickDay, GRACE_DAYS, setDoneFor } from '../../domain/ticks';
import type { Core } from '../core';
import { showLateTickMessage } from './gifts';

export interface StepActions {
  saveStep: (dateId: string, id: string | undefined, values: StepValues) => boolean;
  setStepDone: (id: string, done: boolean, date: ImportantDate) => void;
  moveStep: (dateId: string, fromIndex: number, toIndex: number) => void;
  deleteStep: (id: string) => void;
}

export function createStepActions(core: Core): StepActions {
  const { services, getState, update, updateWithUndo } = core;
  function setStepDay(id: string, day: Day | null): void {
    update({
      lists: {
        steps: mapChanged(getState().data.steps, (step) =>
          step.id === id ? setDoneFor(step, day) : step,
        ),
      },
    });
  }

  return {
    saveStep(dateId, id, values) {
      const { steps } = getState().data;
      const step = findById(steps, id) ?? {
        id: services.newId(),
        dateId,
        order: getNextIndex(selectByDate(steps, dateId).map((each) => each.order)),
        done: false,
        doneFor: null,
      };
      return update({ lists: { steps: upsertRecord(steps, { ...step, ...values }) } });
    },

    setStepDone(id, done, date) {
      const day = getTickDay(date, getState().today, GRACE_DAYS.step);
      setStepDay(id, done ? day : null);
      if (done) showLateTickMessage(core, date, day, (comingDay) => setStepDay(id, comingDay));
    },

    moveStep(dateId, fromIndex, toIndex) {
      const { data } = getState();
      const plan = sortByKey(selectByDate(data.steps, dateId), (step) => step.order);
      plan.splice(toIndex, 0, ...plan.splice(fromIndex, 1));
      const steps = mapChanged(data.steps, (step) => {
        const order = step.dateId === dateId ? plan.indexOf(step) : step.order;
        return order === step.order ? step : { ...step, order };
      });
      update({ lists: { steps } });
    },

    deleteStep(id) {
      updateWithUndo(deleteRecord(getState().data, 'steps', id), 'plan.deleted');
    },
  };
}
