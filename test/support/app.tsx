import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { FakePicker } from '../fakes/FakePicker';
import { at, newPhone, settle } from './phone';

/** Lets the app finish what it was doing, and then lets time pass. */
export async function wait(milliseconds = 50) {
  await act(settle);
  await act(async () => {
    jest.advanceTimersByTime(milliseconds);
    await settle();
  });
}

const containing = (name) =>
  typeof name === 'string' ? new RegExp(name.replace(/[$()*+.?[\]^{|}]/g, '\\$&')) : name;

// A dialog comes last in the tree, so the last match is the one on top.
export const control = (name, role = 'button') =>
  screen.getAllByRole(role, { name: containing(name) }).at(-1);
export const field = (label) => screen.getByLabelText(label);
export const shows = (text) => screen.queryAllByText(text).length > 0;

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await wait();
}

export async function tapThrough(...names) {
  for (const name of names) await tap(name);
}

export async function chooseDay(day, month) {
  await type('Day', day);
  await tap('Month');
  await tap(month, 'radio');
}

/** Opens the whole app on a stand-in phone. `prepare` changes the phone before the launch. */
export async function openApp({ prepare, Picker = FakePicker, ...options } = {}) {
  const phone = newPhone({ platform: Platform.OS, ...options });
  const services = { ...phone.allServices, Picker };
  const launch = async () => {
    render(<App services={services} />);
    await wait();
  };
  prepare?.(phone);
  await launch();

  return Object.assign(phone, {
    async restart(whileClosed) {
      screen.unmount();
      whileClosed?.();
      await launch();
    },
    /** Something that happens on the phone, outside the app. */
    async meanwhile(event) {
      act(() => void event());
      await wait();
    },
    comeBackAt: (time) =>
      phone.meanwhile(() => {
        phone.travelTo(at(time));
        phone.returnToApp();
      }),
  });
}
