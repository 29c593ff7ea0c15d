import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIST_NAMES, type Lists } from '../domain/collections';
import { revertChange } from '../domain/undo';
import type { TextKey } from '../i18n/en';
import type { TextValues } from '../i18n/fill';
import type { Services } from '../services';
import { exceedsSizeLimit } from '../storage/format';
import { describeError } from './describeError';
import { createInitialState, type AppState, type Message, type MessageAction } from './state';
import { applyChange, type Change } from './update/change';
import { UPDATE_STEPS } from './update/steps';

const MESSAGE_MS = 5000;

export interface Core {
  services: Services;
  /** Read-only: the state changes only through `update`. */
  store: Omit<StoreApi<AppState>, 'setState'>;
  getState: () => AppState;
  /** False, with a message, when a list would exceed its size limit. */
  update: (change: Change) => boolean;
  /** Updates `lists`, and offers to revert that and everything that followed from it. */
  updateWithUndo: (lists: Partial<Lists>, messageKey: TextKey, values?: TextValues) => boolean;
  showMessage: (key: TextKey, values?: TextValues, action?: MessageAction) => void;
  logError: (operation: string, error: unknown) => void;
}

/** Starts the asynchronous work that a published change needs. */
type EffectRunner = (next: AppState, previous: AppState, change: Change) => void;

export function createCore(services: Services, runEffects: EffectRunner): Core {
  const store = createStore(() => createInitialState(services));
  const { getState } = store;

  function update(change: Change): boolean {
    const previous = getState();
    let next = applyChange(previous, change);

    if (!change.isBookkeeping && next.status === 'ready') {
      for (const step of UPDATE_STEPS) {
        const derived = step(next, previous, services);
        if (derived) next = applyChange(next, derived);
      }
      const { data, translator } = next;
      const fullList = LIST_NAMES.find((name) => exceedsSizeLimit(data[name], previous.data[name]));
      if (fullList) {
        showMessage('storage.full', {
          collection: translator.t(`storage.collections.${fullList}`),
        });
        return false;
      }
    }

    store.setState(next, true);
    runEffects(next, previous, change);
    return true;
  }

  function showMessage(key: TextKey, values?: TextValues, action?: MessageAction): void {
    const removeMessage = (): void => {
      update({ session: { messages: getState().messages.filter((each) => each !== message) } });
    };
    const runAction = (): void => {
      removeMessage();
      action?.run();
    };
    const { messages, translator } = getState();
    const message: Message = {
      text: translator.t(key, values),
      action: action && { ...action, run: runAction },
    };
    update({ session: { messages: [...messages.filter((each) => each.action), message] } });
    setTimeout(removeMessage, MESSAGE_MS);
  }

  function updateWithUndo(
    lists: Partial<Lists>,
    messageKey: TextKey,
    values?: TextValues,
  ): boolean {
    const before = getState().data;
    if (!update({ lists })) return false;
    const after = getState().data;
    showMessage(messageKey, values, {
      labelKey: 'common.undo',
      run: () => update({ lists: revertChange(getState().data, before, after) }),
    });
    return true;
  }

  const logError = (operation: string, error: unknown): void =>
    services.log(`${operation}: ${describeError(error, getState().data)}`);

  return { services, store, getState, update, updateWithUndo, showMessage, logError };
}
