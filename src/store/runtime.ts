import { dayOf, instantOf, shiftDay } from '../domain/day';
import { wordsFor } from '../i18n/words';
import type { Services } from '../services';
import { stopAll, type Unsubscribe } from '../services/subscription';
import { dataActions, type DataActions } from './actions/data';
import { dateActions, type DateActions } from './actions/dates';
import { giftActions, type GiftActions } from './actions/gifts';
import { ideaActions, type IdeaActions } from './actions/ideas';
import { notebookActions, type NotebookActions } from './actions/notebooks';
import { noteActions, type NoteActions } from './actions/notes';
import { reminderActions, type ReminderActions } from './actions/reminders';
import { stepActions, type StepActions } from './actions/steps';
import { createCore, type Core } from './core';
import { createIdeaKeeper } from './ideaKeeper';
import { createPersistence } from './persistence';
import { createReconciler } from './reconciler';

export type Actions = NotebookActions &
  NoteActions &
  DateActions &
  GiftActions &
  StepActions &
  IdeaActions &
  ReminderActions &
  DataActions;

/** The whole app without its screens. */
export interface Runtime extends Pick<Core, 'store' | 'services'> {
  actions: Actions;
  /** Loads the data, then saves it and keeps reminders and ideas in step until stopped. */
  start: () => Unsubscribe;
  /** Brings the day, the ideas and the reminders up to date. Call it once a screen is drawn. */
  catchUp: () => void;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  const { store } = core;
  const persistence = createPersistence(core);
  const reconciler = createReconciler(core);
  const ideas = createIdeaKeeper(core);
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    const now = services.now();
    const today = dayOf(now);
    store.setState({ today, words: wordsFor(core.data().settings, services.locale()) });
    ideas.updateAllIdeas();
    void reconciler.reconcile();

    const midnight = instantOf(shiftDay(today, 1), '00:00');
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(catchUp, midnight.getTime() - now.getTime());
  }

  function start(): Unsubscribe {
    void persistence.load();
    return stopAll([
      persistence.watch(),
      reconciler.watch(),
      ideas.watch(),
      services.onForeground(catchUp),
      () => clearTimeout(midnightTimer),
    ]);
  }

  const reminders = reminderActions(core, reconciler);
  const actions: Actions = {
    ...reminders,
    ...notebookActions(core),
    ...noteActions(core),
    ...dateActions(core, reminders),
    ...giftActions(core),
    ...stepActions(core),
    ...ideaActions(core),
    ...dataActions(core, persistence, reminders),
  };
  return { store, services, actions, start, catchUp };
}
