import type { PlatformLimits } from '../../src/domain/reminders/plan';
import type {
  PermissionState,
  ReminderEvent,
  ReminderRequest,
  ReminderScheduler,
} from '../../src/services/reminderScheduler';
import type { Unsubscribe } from '../../src/services/subscription';
import { Emitter } from './Emitter';

export type PhonePlatform = 'ios' | 'android';

/** As on a phone, a repeating trigger keeps only its day and time, never its year. */
function nextFiring({ fireAt, repeat }: ReminderRequest, after: Date): Date | null {
  if (repeat === null) return fireAt > after ? fireAt : null;
  const [year, hour, minute] = [after.getFullYear(), fireAt.getHours(), fireAt.getMinutes()];
  for (let step = 0; ; step += 1) {
    const candidate =
      repeat === 'yearly'
        ? new Date(year + step, fireAt.getMonth(), fireAt.getDate(), hour, minute)
        : new Date(year, after.getMonth(), after.getDate() + step, hour, minute);
    const isItsDay = repeat === 'yearly' || candidate.getDay() === fireAt.getDay();
    if (isItsDay && candidate > after) return candidate;
  }
}

/** The phone's notification system, with the quirks listed in docs/reminders.md. */
export class FakeReminders implements ReminderScheduler {
  permission: PermissionState = 'undetermined';
  /** In the order added, each with its next firing as `fireAt`. */
  pending: ReminderRequest[] = [];
  /** What the notification tray shows. */
  delivered: ReminderRequest[] = [];
  prompts = 0;
  answerPrompt = async (): Promise<PermissionState> => 'granted';
  refuses = (): boolean => false;
  readonly changes = new Emitter<void>();
  readonly firings = new Emitter<ReminderRequest>();
  private readonly taps = new Emitter<ReminderEvent>();
  private launchTap: ReminderEvent | null = null;
  private disarmed = new Set<string>();

  constructor(
    public platform: PhonePlatform,
    private readonly now: () => Date,
  ) {}

  async schedule(request: ReminderRequest): Promise<string | null> {
    if (this.permission !== 'granted') return null;
    const fireAt = nextFiring(request, this.now());
    const isRejected = this.platform === 'ios' ? !fireAt : this.pending.length >= 500;
    if (isRejected || this.refuses()) throw new Error('The phone refused the reminder.');
    this.disarmed.delete(request.id);
    this.pending = this.pending.filter(({ id }) => id !== request.id);
    if (fireAt) this.pending.push({ ...request, fireAt });
    if (this.platform === 'ios') this.pending = this.pending.slice(-64);
    this.changes.emit();
    return request.id;
  }

  async cancel(id: string): Promise<void> {
    if (this.refuses()) throw new Error('The phone refused to cancel.');
    this.pending = this.pending.filter((request) => request.id !== id);
    this.changes.emit();
  }

  async cancelAll(): Promise<void> {
    this.pending = [];
    this.dismiss(() => true);
  }

  async clearDelivered(dateIds: readonly string[]): Promise<void> {
    this.dismiss(({ dateId }) => dateId !== null && dateIds.includes(dateId));
  }

  async getPending(): Promise<string[]> {
    return this.pending.map(({ id }) => id);
  }

  async permissionState(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.prompts += 1;
    if (this.permission === 'undetermined') this.permission = await this.answerPrompt();
    this.changes.emit();
    return this.permission;
  }

  onTap(handler: (event: ReminderEvent) => void): Unsubscribe {
    if (this.launchTap) handler(this.launchTap);
    this.launchTap = null;
    return this.taps.subscribe(handler);
  }

  onFire(handler: (event: ReminderEvent) => void): Unsubscribe {
    return this.firings.subscribe(handler);
  }

  limits = (): PlatformLimits => ({
    capacity: this.platform === 'ios' ? 64 : 400,
    repeatsYearly: true,
  });
  needsDeliveryGuide = (): boolean => this.platform === 'android';
  openSystemSettings = async (): Promise<void> => undefined;

  soonestFirst(): ReminderRequest[] {
    return [...this.pending].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
  }

  /** Fires, in order, everything that has fallen due. */
  deliverDue(): ReminderRequest[] {
    const fired: ReminderRequest[] = [];
    for (;;) {
      const due = this.soonestFirst().find(({ id }) => !this.disarmed.has(id));
      if (!due || due.fireAt > this.now()) break;
      const fireAt = nextFiring(due, due.fireAt);
      const repeats = fireAt ? [{ ...due, fireAt }] : [];
      this.pending = this.pending.flatMap((each) => (each === due ? repeats : each));
      this.delivered = [...this.delivered.filter(({ id }) => id !== due.id), due];
      fired.push(due);
    }
    fired.forEach((request) => this.firings.emit(request));
    this.changes.emit();
    return fired;
  }

  /** With the app closed, the tap waits for its launch. */
  tap({ id, dateId }: ReminderEvent): void {
    this.dismiss((request) => request.id === id);
    if (!this.taps.emit({ id, dateId })) this.launchTap = { id, dateId };
  }

  dismiss(matches: (request: ReminderRequest) => boolean): void {
    this.delivered = this.delivered.filter((request) => !matches(request));
    this.changes.emit();
  }

  /** Android clears the alarms but goes on listing them. */
  forceStop(): void {
    this.disarmed = new Set(this.pending.map(({ id }) => id));
  }
}
