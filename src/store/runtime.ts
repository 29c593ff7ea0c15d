import { getInstant, getLocalDay, shiftDay } from '../domain/day';
import type { Services } from '../services';
import { combineSubscriptions, type Unsubscribe } from '../services/subscription';
import { createBackupActions, type BackupActions } from './actions/backup';
import { createDateActions, type DateActions } from './actions/dates';
import { createGiftActions, type GiftActions } from './actions/gifts';
import { createIdeaActions, type IdeaActions } from './actions/ideas';
import { createNotebookActions, type NotebookActions } from './actions/notebooks';
import { createNoteActions, type NoteActions } from './actions/notes';
import { createReminderActions, type ReminderActions } from './actions/reminders';
import { createSettingsActions, type SettingsActions } from './actions/settings';
import { createStepActions, type StepActions } from './actions/steps';
import { createCore, type Core } from './core';
import { createIdeaQueue } from './ideas/queue';
import { createPersistence } from './persistence';
import { createReconciler } from './reminders/reconciler';
import type { AppState } from './state';
import type { Change } from './update/change';

export type Actions = NotebookActions &
  NoteActions &
  DateActions &
  GiftActions &
  StepActions &
  IdeaActions &
  ReminderActions &
  SettingsActions &
  BackupActions;

/** The whole app without its screens. */
export interface Runtime extends Pick<Core, 'store' | 'services' | 'logError'> {
  actions: Actions;
  /** Loads the data, and listens to the phone until stopped. */
  start: () => Unsubscribe;
  /** Brings the day, the ideas and the reminders up to date. Call it once a screen is drawn. */
  refresh: () => void;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services, runEffects);
  const persistence = createPersistence(core);
  const reconciler = createReconciler(core);
  const ideaQueue = createIdeaQueue(core);
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function runEffects(next: AppState, previous: AppState, { isBookkeeping }: Change): void {
    const hasNewData = next.data !== previous.data;
    if (hasNewData) void persistence.save();
    if (isBookkeeping) return;
    reconciler.handleChange(next, previous);
    if (hasNewData) ideaQueue.start();
  }

  function refresh(): void {
    const now = services.now();
    const today = getLocalDay(now);
    core.update({ session: { today, deviceLocale: services.locale() } });
    ideaQueue.start();
    void reconciler.rearmAll();

    const midnight = getInstant(shiftDay(today, 1), '00:00');
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refresh, midnight.getTime() - now.getTime());
  }

  function start(): Unsubscribe {
    void persistence.load();
    return combineSubscriptions([
      reconciler.listen(),
      services.onForeground(refresh),
      persistence.stop,
      ideaQueue.stop,
      () => clearTimeout(midnightTimer),
    ]);
  }

  const reminders = createReminderActions(core, reconciler);
  const actions: Actions = {
    ...reminders,
    ...createNotebookActions(core),
    ...createNoteActions(core),
    ...createDateActions(core, reminders),
    ...createGiftActions(core),
    ...createStepActions(core),
    ...createIdeaActions(core),
    ...createSettingsActions(core, persistence, reminders),
    ...createBackupActions(core, persistence, reminders),
  };
  return { store: core.store, logError: core.logError, services, actions, start, refresh };
}
