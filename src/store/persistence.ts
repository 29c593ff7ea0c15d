import { EMPTY_DATA } from '../domain/data';
import { repaired } from '../domain/repair';
import { wordsFor } from '../i18n/words';
import type { Unsubscribe } from '../services/subscription';
import { loadData } from '../storage/load';
import { eraseStorage, saveChanges, type SavedData } from '../storage/save';
import type { Core } from './core';
import { createQueue } from './queue';

const RETRY_MS = 3000;

export interface Persistence {
  load: () => Promise<void>;
  /** Saves after every change, until stopped. */
  watch: () => Unsubscribe;
  erase: () => Promise<void>;
}

export function createPersistence({ store, services, data, write }: Core): Persistence {
  const enqueue = createQueue();
  let saved: SavedData = {};
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function load(): Promise<void> {
    if (store.getState().status !== 'loading') return;
    const loaded = await loadData(services.storage, services.newId);
    if (typeof loaded === 'string') return store.setState({ status: loaded });

    saved = { ...loaded.data };
    for (const name of loaded.damaged) delete saved[name];
    const words = wordsFor(loaded.data.settings, services.locale());
    store.setState({
      status: 'ready',
      words,
      keptKeys: loaded.keptKeys,
      data: repaired(loaded.data, words.t('storage.recovered'), services.now()),
    });
  }

  async function save(): Promise<void> {
    if (store.getState().status !== 'ready') return;
    clearTimeout(retryTimer);
    try {
      await saveChanges(services.storage, saved, data());
      if (store.getState().saveFailed) store.setState({ saveFailed: false });
    } catch {
      store.setState({ saveFailed: true });
      retryTimer = setTimeout(() => void enqueue(save), RETRY_MS);
    }
  }

  async function erase(): Promise<void> {
    // If erasing fails halfway, the next save puts back what is still on the screen.
    saved = {};
    await eraseStorage(services.storage);
    saved = { ...EMPTY_DATA };
    const { permissionAsked } = data().settings;
    store.setState({ status: 'ready', keptKeys: [], saveFailed: false, messages: [] });
    write({ ...EMPTY_DATA, settings: { ...EMPTY_DATA.settings, permissionAsked } });
  }

  return {
    load: () => enqueue(load),
    erase: () => enqueue(erase),
    watch() {
      const unsubscribe = store.subscribe((state, previous) => {
        if (state.data !== previous.data) void enqueue(save);
      });
      return () => {
        unsubscribe();
        clearTimeout(retryTimer);
      };
    },
  };
}
