import { shiftDay, type Day } from './day';
import { sortByKey } from './lists';
import { getComingDay, type Recurrence } from './occurrence';
import type { PlanStep } from './records';

export interface StepStatus {
  step: PlanStep;
  /** Ticked for the coming day. A tick for an earlier occurrence does not count. */
  done: boolean;
  dueDay: Day | null;
  overdue: boolean;
}

export interface SurprisePlan {
  steps: StepStatus[];
  done: number;
  total: number;
  next: StepStatus | undefined;
}

export function buildSurprisePlan(
  planSteps: readonly PlanStep[],
  date: Recurrence,
  today: Day,
): SurprisePlan {
  const day = getComingDay(date, today);
  const steps = sortByKey(planSteps, (step) => step.order).map((step): StepStatus => {
    const done = step.doneFor === day;
    const dueDay = step.daysBefore === null ? null : shiftDay(day, -step.daysBefore);
    const overdue = !done && dueDay !== null && dueDay < today && today <= day;
    return { step, done, dueDay, overdue };
  });
  return {
    steps,
    done: steps.filter((status) => status.done).length,
    total: steps.length,
    next: steps.find((status) => !status.done),
  };
}
