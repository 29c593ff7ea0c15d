import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_DATA, LIST_NAMES, type Data, type ListName } from '../domain/data';
import { dayOf } from '../domain/day';
import { withDeletionUndone, withoutRecord } from '../domain/deletion';
import type { Settings } from '../domain/records';
import type { TextKey } from '../i18n/en';
import type { TextValues } from '../i18n/fill';
import { wordsFor } from '../i18n/words';
import type { Services } from '../services';
import { outgrowsLimit } from '../storage/format';
import { resetBlockedOverrides } from './overrides';
import type { AppState, Message } from './state';

const MESSAGE_MS = 5000;

/** The state, and the few ways to change it that every action and background job shares. */
export interface Core {
  services: Services;
  store: StoreApi<AppState>;
  data: () => Data;
  /** For the app's own bookkeeping, which is never refused. */
  write: (changes: Partial<Data>) => void;
  writeSettings: (changes: Partial<Settings>) => void;
  /** For his changes. False, with a message, when a collection has no room for them. */
  commit: (changes: Partial<Data>) => boolean;
  deleteWithUndo: (from: ListName, id: string, message: TextKey) => void;
  say: (message: TextKey, values?: TextValues, undo?: () => void) => void;
}

export function createCore(services: Services): Core {
  const store = createStore<AppState>(() => ({
    status: 'loading',
    data: EMPTY_DATA,
    today: dayOf(services.now()),
    words: wordsFor(EMPTY_DATA.settings, services.locale()),
    messages: [],
    saveFailed: false,
    keptKeys: [],
    pickedBackup: null,
    permission: null,
    askingPermission: false,
    scheduled: [],
    schedulingFailed: false,
    tapped: null,
  }));
  const data = (): Data => store.getState().data;

  function say(key: TextKey, values?: TextValues, revert?: () => void): void {
    const remove = (): void =>
      store.setState(({ messages }) => ({ messages: messages.filter((each) => each !== message) }));
    const undo = (): void => {
      remove();
      revert?.();
    };
    const message: Message = { text: store.getState().words.t(key, values), undo: revert && undo };
    store.setState(({ messages }) => ({
      messages: [...messages.filter((each) => each.undo), message],
    }));
    setTimeout(remove, MESSAGE_MS);
  }

  function write(changes: Partial<Data>): void {
    store.setState((state) => ({
      data: { ...state.data, ...changes },
      words: changes.settings ? wordsFor(changes.settings, services.locale()) : state.words,
    }));
  }

  function commit(changes: Partial<Data>): boolean {
    const before = data();
    const after = { ...before, ...changes };
    const full = LIST_NAMES.find((name) => outgrowsLimit(before[name], after[name]));
    if (full) {
      say('storage.full', { collection: store.getState().words.t(`storage.collections.${full}`) });
      return false;
    }
    write({ ...changes, notes: resetBlockedOverrides(before.notes, after) });
    return true;
  }

  function deleteWithUndo(from: ListName, id: string, message: TextKey): void {
    const before = data();
    const after = withoutRecord(before, from, id);
    write(after);
    say(message, {}, () => commit(withDeletionUndone(data(), before, after)));
  }

  return {
    services,
    store,
    data,
    write,
    writeSettings: (changes) => write({ settings: { ...data().settings, ...changes } }),
    commit,
    deleteWithUndo,
    say,
  };
}
