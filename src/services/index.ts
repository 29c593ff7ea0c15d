import type { ComponentType } from 'react';
import type { Preferences } from '../domain/settings';
import type { ReminderScheduler } from './reminderScheduler';
import type { Unsubscribe } from './subscription';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface DeviceLocale {
  /** Language codes, most preferred first. */
  languages: readonly string[];
  region: string | null;
  uses24HourClock: boolean;
  usesBuddhistEra: boolean;
}

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
  /** Deletes the temporary copy, if the system made one. */
  release(): void;
}

export interface Files {
  share(name: string, text: string): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Deletes what `share` left behind. */
  clearCache(): void;
}

/** The picker is open for as long as it is mounted. */
export interface PickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onPick: (value: Date) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the phone. */
export interface Services {
  reminders: ReminderScheduler;
  storage: KeyValueStore;
  files: Files;
  Picker: ComponentType<PickerProps>;
  now: () => Date;
  locale: () => DeviceLocale;
  onForeground: (handler: () => void) => Unsubscribe;
  random: () => number;
  newId: () => string;
  /** Applies the app's theme choice to the keyboard, the pickers and the share sheet. */
  setSystemTheme: (theme: Preferences['theme']) => void;
  /** Writes to the phone's own log. `line` never holds user text. */
  log: (line: string) => void;
}
