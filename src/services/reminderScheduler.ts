import type { PlannedReminder, PlatformLimits } from '../domain/reminders/plan';
import type { Unsubscribe } from './subscription';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface ReminderRequest extends Omit<PlannedReminder, 'content'> {
  title: string;
  body: string;
}

/** `dateId` is null for a notice that belongs to no date. */
export type ReminderEvent = Pick<ReminderRequest, 'id' | 'dateId'>;

/** A notification with the text that the phone holds for it. */
export type HeldReminder = Pick<ReminderRequest, 'id' | 'dateId' | 'title' | 'body'>;

export interface DeliveredReminder extends HeldReminder {
  deliveredAt: Date;
}

/** Local notifications. Await each call before the next: Android runs them on separate threads. */
export interface ReminderScheduler {
  /** Replaces a pending reminder with the same id. Null without permission; rejects if refused. */
  schedule(request: ReminderRequest): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Removes every notification, pending or delivered. */
  cancelAll(): Promise<void>;
  getPending(): Promise<HeldReminder[]>;
  /** The notifications that are still in the tray. */
  getDelivered(): Promise<DeliveredReminder[]>;
  /** Removes a notification from the tray. */
  dismiss(id: string): Promise<void>;
  /** `undetermined` whenever the system would still show its prompt. */
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Also reports, once, the tap that launched the app. */
  onTap(handler: (event: ReminderEvent) => void): Unsubscribe;
  /** A reminder arrived while the app was in the foreground. */
  onFire(handler: (event: ReminderEvent) => void): Unsubscribe;
  getLimits(): PlatformLimits;
  /** The system may delay or pause reminders until the user changes the app's system settings. */
  needsDeliveryGuide(): boolean;
  openSystemSettings(): Promise<void>;
}
