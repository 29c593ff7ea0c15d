import { notifications, system } from './native';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/device/services';
import { encodeEntries } from '../fakes/storedEntries';
import { advanceTime } from '../support/app';

/** Cold-starts the whole app as index.ts does. `data` and `permission` are set beforehand. */
export async function launchApp({ data, permission } = {}) {
  if (data) system.storedValues = new Map(encodeEntries(data));
  if (permission) notifications.permission = permission;
  system.setAppState('active');
  render(<App services={createDeviceServices()} />);
  await advanceTime();
}

export function terminateApp() {
  screen.unmount();
  system.setAppState('background');
}

/** Runs something that happens outside JavaScript, and lets the app react to it. */
export async function runNativeEvent(emitEvent) {
  await act(async () => void emitEvent());
  await advanceTime();
}

export const changeAppState = (appState) => runNativeEvent(() => system.setAppState(appState));

export const readStored = (name) => JSON.parse(system.storedValues.get(`saijai.${name}`)).data;
