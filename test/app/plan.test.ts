import { screen } from '@testing-library/react-native';
import { getField, hasText, openApp, tapControl, tapControls, typeText } from '../support/app';
import { buildData, buildDate, buildStep } from '../support/records';

async function openPlan(steps) {
  const phone = await openApp({ data: buildData({ dates: [buildDate()], steps }) });
  await tapControls(/^Nim$/, 'Nim’s birthday', 'Surprise plan');
  return phone;
}

const TWO_STEPS = [buildStep({ text: 'Step one' }), buildStep({ text: 'Step two' })];
const listSteps = () => screen.getAllByText(/^Step (one|two)/).map(({ props }) => props.children);

test('a step is added inline', async () => {
  await openPlan([]);
  await typeText('Add a step', 'Step one');
  await tapControl(/^Add$/);
  expect(listSteps()).toEqual(['Step one']);
  expect(getField('Add a step')).toHaveDisplayValue('');
});

test('a step whose due day has passed is Overdue, in the error colour', async () => {
  await openPlan(TWO_STEPS);
  await tapControls('Options for Step one', /^Edit$/);
  await typeText('Days before (optional)', '14');
  await tapControl('Save');
  expect(hasText(/^Overdue · 14 days before · Sun,? 3 Jan$/)).toBe(true);
  await tapControl('Back');
  expect(screen.getByText('Overdue')).toHaveStyle({ color: '#B3261E' });
});

test('a step moves by its menu', async () => {
  await openPlan(TWO_STEPS);
  await tapControls('Options for Step two', 'Move up');
  expect(listSteps()).toEqual(['Step two', 'Step one']);
});

test('a deleted step comes back with Undo', async () => {
  await openPlan(TWO_STEPS);
  await tapControls('Options for Step one', 'Delete');
  expect(listSteps()).toEqual(['Step two']);
  await tapControl('Undo');
  expect(listSteps()).toEqual(['Step one', 'Step two']);
});

test('the drag threshold exceeds the native scroll threshold', async () => {
  await openPlan(TWO_STEPS);
  expect(
    screen.UNSAFE_root.find(({ props }) => 'activationDistance' in props).props.activationDistance,
  ).toBeGreaterThan(10);
});
