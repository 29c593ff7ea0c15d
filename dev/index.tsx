import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../src/App';
import type { Services } from '../src/services';
import { FakePicker } from '../test/fakes/FakePicker';
import { emulatePhoneBehavior } from './browserBehavior';
import { browserFiles } from './browserFiles';
import { phone, preview } from './browserPhone';
import { ControlPanel } from './ControlPanel';
import './preview.css';
import { SystemOverlays } from './SystemOverlays';

declare global {
  interface Window {
    preview: typeof preview;
  }
}
window.preview = preview;
emulatePhoneBehavior();

const services: Services = {
  ...phone.services(),
  storage: AsyncStorage,
  files: browserFiles,
  Picker: FakePicker,
  random: Math.random,
  newId: () => crypto.randomUUID(),
  // A browser has no keyboard, picker or share sheet to theme.
  setSystemTheme: () => undefined,
  log: (line) => console.warn(line),
};

function Preview(): ReactNode {
  return (
    <div className="preview">
      <main className="phone">
        <App services={services} />
        <SystemOverlays />
      </main>
      <ControlPanel />
    </div>
  );
}

registerRootComponent(Preview);
