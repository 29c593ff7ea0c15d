import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openApp, tapControl } from '../support/app';

async function openLanguageSheet(windowSize) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...windowSize } });
  await openApp();
  await tapControl('Settings', 'tab');
  await tapControl('Language');
}

test('a dialog is at most 90% as high as a small window', async () => {
  await openLanguageSheet({ width: 320, height: 600 });
  const dialog = screen.getAllByLabelText('Language').find(({ props }) => props.role === 'dialog');
  expect(dialog).toHaveStyle({ maxHeight: 540 });
});
