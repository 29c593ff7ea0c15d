import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/App';
import { FakePicker } from '../fakes/FakePicker';
import { advanceTime } from '../support/app';
import { createPhone } from '../support/phone';
import { buildData, buildDate, buildNote } from '../support/records';

const STARTUP_MS = 1000;
const ONE_HOUR_MS = 60 * 60 * 1000;

async function renderStartedApp() {
  const phone = createPhone({ data: buildData({ dates: [buildDate()], notes: [buildNote()] }) });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={{ ...phone.allServices, Picker: FakePicker }} />
    </Profiler>,
  );
  // The first wait loads and draws. The second lets the timers that drawing started expire.
  await advanceTime(STARTUP_MS);
  await advanceTime(STARTUP_MS);
  return { phone, onRender };
}

test('an idle app does not render', async () => {
  const { onRender } = await renderStartedApp();
  const startupRenderCount = onRender.mock.calls.length;
  await advanceTime(ONE_HOUR_MS);
  expect(startupRenderCount).toBeGreaterThan(0);
  expect(onRender).toHaveBeenCalledTimes(startupRenderCount);
});

test('an idle app does not write to storage', async () => {
  const { phone } = await renderStartedApp();
  const startupWriteCount = phone.storage.writes.length;
  await advanceTime(ONE_HOUR_MS);
  expect(startupWriteCount).toBeGreaterThan(0);
  expect(phone.storage.writes).toHaveLength(startupWriteCount);
});
