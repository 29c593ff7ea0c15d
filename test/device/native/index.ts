// Registers the fake native modules. Import it before any library that loads one of them.
import { NativeModules } from 'react-native';
import { parseLocalTime } from '../../support/phone';
import { dialogs, pickerTurboModules, pickFileAsync, sharingExpoModule } from './dialogs';
import { notificationExpoModules, notifications } from './notifications';
import { system, systemExpoModules, systemTurboModules } from './system';

// React Native's Jest preset replaces the JavaScript of AppState too.
jest.unmock('react-native/Libraries/AppState/AppState');

const turboModules = { ...systemTurboModules, ...pickerTurboModules };
for (const [name, value] of Object.entries(turboModules)) {
  Object.defineProperty(NativeModules, name, { value });
}

const expoModules = [...systemExpoModules, ...notificationExpoModules, sharingExpoModule];
const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireNativeModule;

expoModulesCore.requireNativeModule = (name) => {
  // jest-expo provides this module, which makes libraries behave as they do in Expo Go.
  if (name === 'ExpoGo') throw new Error(`Cannot find native module '${name}'`);
  // expo-file-system publishes an in-memory fake of its native module, which jest-expo loads.
  if (name === 'FileSystem') return Object.assign(requirePresetModule(name), { pickFileAsync });
  const fakeModule = expoModules.find((module) => module.__expo_module_name__ === name);
  return fakeModule ?? requirePresetModule(name);
};

/** Leaves the phone as it is after a fresh install. Files are kept. */
export function resetNativeState() {
  system.reset();
  notifications.reset();
  dialogs.reset();
}

beforeEach(() => {
  jest.useFakeTimers({
    now: parseLocalTime('2027-01-07 10:00'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  resetNativeState();
});

export { dialogs, notifications, system };
