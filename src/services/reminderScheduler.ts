import type { PlannedReminder, PlatformLimits } from '../domain/reminders/plan';
import type { Unsubscribe } from './subscription';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface ReminderRequest extends Omit<PlannedReminder, 'content'> {
  title: string;
  body: string;
}

/** `dateId` is null for a notice that belongs to no date. */
export type ReminderEvent = Pick<ReminderRequest, 'id' | 'dateId'>;

/** Local notifications. Await each call before the next: Android runs them on separate threads. */
export interface ReminderScheduler {
  /** Replaces a pending reminder with the same id. Null without permission; rejects if refused. */
  schedule(request: ReminderRequest): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Removes every notification, pending or delivered. */
  cancelAll(): Promise<void>;
  clearDelivered(dateIds: readonly string[]): Promise<void>;
  getPending(): Promise<string[]>;
  /** `undetermined` whenever the system would still show its prompt. */
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Also reports, once, the tap that launched the app. */
  onTap(handler: (event: ReminderEvent) => void): Unsubscribe;
  /** A reminder arrived while the app was open. */
  onFire(handler: (event: ReminderEvent) => void): Unsubscribe;
  limits(): PlatformLimits;
  /** The system may delay or pause reminders until he changes the app's system settings. */
  needsDeliveryGuide(): boolean;
  openSystemSettings(): Promise<void>;
}
