import { settleWeek } from '../../domain/ideas/week';
import type { Core } from '../core';
import { applyWeekRule, findUnsettledNotebook } from './settle';

export interface IdeaQueue {
  /** Settles every notebook whose fingerprint is out of date. */
  start: () => void;
  stop: () => void;
}

/** Handles one notebook per timer callback, so that frames render and taps register in between. */
export function createIdeaQueue({ services, getState, update }: Core): IdeaQueue {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timer);

  function settleNextNotebook(): void {
    const state = getState();
    const notebook = state.status === 'ready' && findUnsettledNotebook(state);
    if (!notebook) return;
    update({ ...applyWeekRule(settleWeek, notebook, state, services), isBookkeeping: true });
    start();
  }

  function start(): void {
    stop();
    timer = setTimeout(settleNextNotebook, 0);
  }

  return { start, stop };
}
