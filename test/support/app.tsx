import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { FakePicker } from '../fakes/FakePicker';
import { createPhone, flushTasks, parseLocalTime } from './phone';

/** Lets the app finish its pending work, and then lets time pass. */
export async function advanceTime(milliseconds = 50) {
  await act(() => flushTasks());
  await act(() => flushTasks(milliseconds));
}

const toPattern = (name) =>
  typeof name === 'string' ? new RegExp(name.replace(/[$()*+.?[\]^{|}]/g, '\\$&')) : name;

export const queryControls = (name, role = 'button') =>
  screen.queryAllByRole(role, { name: toPattern(name) });
// A dialog comes last in the tree, so the last match is the one on top.
export const getControl = (name, role = 'button') =>
  screen.getAllByRole(role, { name: toPattern(name) }).at(-1);
export const getField = (label) => screen.getByLabelText(label);
export const hasText = (text) => screen.queryAllByText(text).length > 0;

export async function tapControl(name, role) {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(getField(label), text);
  await advanceTime();
}

export async function tapControls(...names) {
  for (const name of names) await tapControl(name);
}

export async function chooseDay(day, month) {
  await typeText('Day', day);
  await tapControl('Month');
  await tapControl(month, 'radio');
}

/** Opens the whole app on a stand-in phone. `prepare` changes the phone before the launch. */
export async function openApp({ prepare, Picker = FakePicker, ...options } = {}) {
  const phone = createPhone({ platform: Platform.OS, ...options });
  const services = { ...phone.allServices, Picker };
  const renderApp = async () => {
    render(<App services={services} />);
    await advanceTime();
  };
  prepare?.(phone);
  await renderApp();

  return Object.assign(phone, {
    async restartApp(whileClosed) {
      screen.unmount();
      whileClosed?.();
      await renderApp();
    },
    /** Runs something that happens on the phone, outside the app. */
    async runPhoneEvent(event) {
      act(() => void event());
      await advanceTime();
    },
    returnAt: (time) =>
      phone.runPhoneEvent(() => {
        phone.leaveApp();
        phone.travelTo(parseLocalTime(time));
        phone.returnToApp();
      }),
  });
}
