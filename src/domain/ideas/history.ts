import type { Day } from '../day';
import { excludeById, sortByKey } from '../lists';
import type { WeeklyIdea } from '../records';

const DROPPED_FRACTION = 0.05;

/** Format version 1 stored only the week. */
export const getDoneDay = (idea: WeeklyIdea): Day => idea.doneOn ?? idea.weekStart;

/** Latest first. */
export function listDoneIdeas(ideas: readonly WeeklyIdea[]): WeeklyIdea[] {
  const doneIdeas = ideas.filter((idea) => idea.done);
  return sortByKey(doneIdeas, getDoneDay).reverse();
}

/** Drops the oldest twentieth. Ideas of `weekStart` sort last, even if the clock is in the past. */
export function dropOldestIdeas(ideas: readonly WeeklyIdea[], weekStart: Day): WeeklyIdea[] {
  const oldestFirst = sortByKey(
    ideas,
    (idea) => `${Number(idea.weekStart === weekStart)} ${idea.weekStart}`,
  );
  return excludeById(oldestFirst.slice(0, Math.ceil(ideas.length * DROPPED_FRACTION)), ideas);
}
