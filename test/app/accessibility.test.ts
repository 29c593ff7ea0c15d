import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { hasText, openApp, tapControl, tapControls } from '../support/app';
import { buildData, buildNote } from '../support/records';

/** Android reads a live region. iOS has none, so there the text must be announced. */
function isAnnounced(text) {
  if (Platform.OS === 'ios')
    return AccessibilityInfo.announceForAccessibility.mock.calls.flat().includes(text);
  let element = screen.getByText(text);
  while (element && !element.props['aria-live']) element = element.parent;
  return element !== null;
}

beforeEach(() => jest.clearAllMocks());

test('a field error is announced', async () => {
  await openApp();
  await tapControls('Add the first person', 'Save');
  expect(isAnnounced('Enter a name')).toBe(true);
});

test('a message is announced', async () => {
  await openApp({ data: buildData({ notes: [buildNote()] }) });
  await tapControls(/^Nim$/, 'Small things, ', 'sunflowers', 'Delete note');
  expect(isAnnounced('Note deleted')).toBe(true);
});

test('a screen reader cannot reach the screen behind a dialog until it closes', async () => {
  await openApp();
  await tapControl('Settings', 'tab');
  const countHiddenViews = () =>
    screen.UNSAFE_queryAllByProps({
      importantForAccessibility: 'no-hide-descendants',
      collapsable: false,
    }).length;
  const initialCount = countHiddenViews();
  await tapControl('Language');
  expect([hasText('Default time'), countHiddenViews() > initialCount]).toEqual([false, true]);
  await tapControl('Cancel');
  expect(hasText('Default time')).toBe(true);
});
