import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance, AppState } from 'react-native';
import type { Services } from '../services';
import { deviceFiles } from './files';
import { readDeviceLocale } from './locale';
import { createNotificationScheduler } from './notifications';
import { SystemPicker } from './SystemPicker';
import { refreshTimeZone } from './timeZone';

export function createDeviceServices(): Services {
  return {
    reminders: createNotificationScheduler(),
    storage: AsyncStorage,
    files: deviceFiles,
    Picker: SystemPicker,
    now: () => new Date(),
    locale: readDeviceLocale,
    random: Math.random,
    newId: randomUUID,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    // A release build sends this to logcat or the iOS unified log.
    log: (line) => console.error(`[Saijai] ${line}`),
    onForeground(handler) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        refreshTimeZone();
        handler();
      });
      return () => subscription.remove();
    },
  };
}
