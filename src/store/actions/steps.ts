import type { StepValues } from '../../domain/forms/stepForm';
import { findById, mapChanged, nextPosition, patch, sortedBy, upsert } from '../../domain/lists';
import { comingYear } from '../../domain/occurrence';
import type { PlanStep } from '../../domain/records';
import type { Core } from '../core';
import { childrenOf } from '../selectors';

export interface StepActions {
  saveStep: (dateId: string, id: string | undefined, values: StepValues) => boolean;
  setStepDone: (step: PlanStep, done: boolean) => void;
  moveStep: (dateId: string, from: number, to: number) => void;
  deleteStep: (id: string) => void;
}

export function stepActions({ store, services, data, commit, deleteWithUndo }: Core): StepActions {
  return {
    saveStep(dateId, id, values) {
      const { steps } = data();
      const step = findById(steps, id) ?? {
        id: services.newId(),
        dateId,
        order: nextPosition(childrenOf(steps, dateId).map((each) => each.order)),
        done: false,
        tickedFor: null,
      };
      return commit({ steps: upsert(steps, { ...step, ...values }) });
    },

    setStepDone(step, done) {
      const date = findById(data().dates, step.dateId);
      const tickedFor = done && date ? comingYear(date, store.getState().today) : null;
      commit({ steps: patch(data().steps, step.id, { done, tickedFor }) });
    },

    moveStep(dateId, from, to) {
      const plan = sortedBy(childrenOf(data().steps, dateId), (step) => step.order);
      plan.splice(to, 0, ...plan.splice(from, 1));
      const steps = mapChanged(data().steps, (step) => {
        const order = step.dateId === dateId ? plan.indexOf(step) : step.order;
        return order === step.order ? step : { ...step, order };
      });
      commit({ steps });
    },

    deleteStep: (id) => deleteWithUndo('steps', id, 'plan.deleted'),
  };
}
