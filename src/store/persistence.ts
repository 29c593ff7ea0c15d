import { EMPTY_DATA } from '../domain/collections';
import { repairData } from '../domain/repair';
import { getTranslator } from '../i18n/translator';
import { loadData } from '../storage/load';
import { eraseStorage, saveChanges, type SavedData } from '../storage/save';
import type { Core } from './core';
import { createQueue } from './queue';

const RETRY_MS = 3000;

export interface Persistence {
  load: () => Promise<void>;
  /** Writes what has changed, and retries until that succeeds. It resolves only then. */
  save: () => Promise<void>;
  erase: () => Promise<void>;
  stop: () => void;
}

export function createPersistence({ services, getState, update, logError }: Core): Persistence {
  const enqueue = createQueue();
  const saveCallbacks: (() => void)[] = [];
  let saved: SavedData = {};
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadCollections(): Promise<void> {
    if (getState().status !== 'loading') return;
    const { failure, data, outdatedNames, keptKeys } = await loadData(services, logError);
    saved = { ...data };
    for (const name of outdatedNames) delete saved[name];

    const recoveredName = getTranslator(data.settings, getState().deviceLocale).t(
      'storage.recovered',
    );
    const { settings, ...lists } = repairData(data, { recoveredName, now: services.now() });
    update({
      lists,
      settings,
      session: { status: failure ?? 'ready', keptKeys },
      isBookkeeping: true,
    });
  }

  async function saveCollections(): Promise<void> {
    const { status, data, saveFailed } = getState();
    if (status !== 'ready') return;
    clearTimeout(retryTimer);
    const callbackCount = saveCallbacks.length;
    try {
      await saveChanges(services.storage, saved, data);
      if (saveFailed) update({ session: { saveFailed: false } });
      for (const callback of saveCallbacks.splice(0, callbackCount)) callback();
    } catch (error) {
      logError('save collections', error);
      update({ session: { saveFailed: true } });
      retryTimer = setTimeout(() => void enqueue(saveCollections), RETRY_MS);
    }
  }

  async function eraseCollections(): Promise<void> {
    // The state follows each removal, so that it matches storage if a later one fails.
    await eraseStorage(services.storage, (name) => {
      saved[name] = EMPTY_DATA[name];
      update({
        lists: { [name]: EMPTY_DATA[name] },
        session: { messages: [] },
        isBookkeeping: true,
      });
    });
    delete saved.settings;
    const { permissionAsked } = getState().data.settings;
    update({
      settings: { ...EMPTY_DATA.settings, permissionAsked },
      session: { status: 'ready', keptKeys: [], saveFailed: false },
    });
  }

  return {
    load: () => enqueue(loadCollections),
    erase: () => enqueue(eraseCollections),
    stop: () => clearTimeout(retryTimer),
    save: () =>
      new Promise((resolve) => {
        saveCallbacks.push(resolve);
        void enqueue(saveCollections);
      }),
  };
}
