import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { Services } from '../services';
import { deviceFiles } from './files';
import { deviceLocale } from './locale';
import { createNotificationScheduler } from './notifications';
import { SystemPicker } from './SystemPicker';

export function createDeviceServices(): Services {
  return {
    reminders: createNotificationScheduler(),
    storage: AsyncStorage,
    files: deviceFiles,
    Picker: SystemPicker,
    now: () => new Date(),
    locale: deviceLocale,
    random: Math.random,
    newId: randomUUID,
    onForeground(handler) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') handler();
      });
      return () => subscription.remove();
    },
  };
}
