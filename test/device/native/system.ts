import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createExpoModule } from './expoModule';

const createInitialState = () => ({
  appState: 'active',
  colorSchemeOverride: 'unspecified',
  locales: [{ languageCode: 'en', regionCode: 'GB' }],
  calendar: { calendar: 'gregory', uses24hourClock: true },
  storedValues: new Map(),
});

export const system = {
  ...createInitialState(),
  reset: () => Object.assign(system, createInitialState()),

  setAppState(appState) {
    system.appState = appState;
    DeviceEventEmitter.emit('appStateDidChange', { app_state: appState });
  },

  /** Android pauses the app behind any system activity. iOS reports `iosAppState`, if given. */
  async showSystemUi(iosAppState) {
    const appState = Platform.select({ android: 'background', ios: iosAppState });
    if (!appState) return;
    system.setAppState(appState);
    await Promise.resolve();
    system.setAppState('active');
  },
};

/** Native callbacks are asynchronous, and take an error as their first argument. */
const invokeCallback = (callback, result) => queueMicrotask(() => callback(null, result));

export const systemTurboModules = {
  AppState: {
    getConstants: () => ({ initialAppState: system.appState }),
    getCurrentAppState: (onSuccess) => onSuccess({ app_state: system.appState }),
    addListener() {},
    removeListeners() {},
  },

  Appearance: {
    getColorScheme: () => (system.colorSchemeOverride === 'dark' ? 'dark' : 'light'),
    setColorScheme(colorScheme) {
      system.colorSchemeOverride = colorScheme;
    },
    addListener() {},
    removeListeners() {},
  },

  RNCAsyncStorage: {
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, system.storedValues.get(key) ?? null]);
      invokeCallback(callback, entries);
    },
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => system.storedValues.set(key, value));
      invokeCallback(callback);
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => system.storedValues.delete(key));
      invokeCallback(callback);
    },
    getAllKeys: (callback) => invokeCallback(callback, [...system.storedValues.keys()]),
  },
};

export const systemExpoModules = [
  createExpoModule('ExpoCrypto', { randomUUID }),
  createExpoModule('ExpoLocalization', {
    getLocales: () => system.locales,
    getCalendars: () => [system.calendar],
  }),
];
