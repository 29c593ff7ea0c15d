import type { DeviceLocale, Services } from '../../src/services';
import type { ReminderRequest } from '../../src/services/reminderScheduler';
import { Emitter } from './Emitter';
import { FakeReminders, type PhonePlatform } from './FakeReminders';

/** A phone's clock, locale and notifications. It outlives any one launch of the app. */
export class FakePhone {
  clockOffset = 0;
  readonly reminders: FakeReminders;
  private readonly foreground = new Emitter<void>();

  constructor(
    platform: PhonePlatform,
    public locale: DeviceLocale,
    private readonly baseClock: () => number,
  ) {
    this.reminders = new FakeReminders(platform, this.now);
  }

  now = (): Date => new Date(this.baseClock() + this.clockOffset);

  /** Moves the clock, and gives the reminders that fired on the way. */
  travelTo(instant: Date): ReminderRequest[] {
    this.clockOffset = instant.getTime() - this.baseClock();
    return this.reminders.deliverDue();
  }

  leaveApp(): void {
    this.reminders.isAppInForeground = false;
  }

  returnToApp(): void {
    this.reminders.isAppInForeground = true;
    this.foreground.emit();
  }

  services(): Pick<Services, 'reminders' | 'now' | 'locale' | 'onForeground'> {
    return {
      reminders: this.reminders,
      now: this.now,
      locale: () => this.locale,
      onForeground: this.foreground.subscribe,
    };
  }
}
