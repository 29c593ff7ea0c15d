import type { PlatformLimits } from '../../src/domain/reminders/plan';
import type {
  DeliveredReminder,
  HeldReminder,
  PermissionState,
  ReminderEvent,
  ReminderRequest,
  ReminderScheduler,
} from '../../src/services/reminderScheduler';
import type { Unsubscribe } from '../../src/services/subscription';
import { Emitter } from './Emitter';

export type PhonePlatform = 'ios' | 'android';
type CallName =
  | 'schedule'
  | 'cancel'
  | 'cancelAll'
  | 'getPending'
  | 'getDelivered'
  | 'dismiss'
  | 'permissionState';

const MINUTE_MS = 60_000;

/** As on a phone, a repeating trigger keeps only its day and time, never its year. */
function findNextFiring({ fireAt, repeat }: ReminderRequest, after: Date): Date | null {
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

const toHeldReminder = ({ id, dateId, title, body }: ReminderRequest): HeldReminder => ({
  id,
  dateId,
  title,
  body,
});

/** The phone's notification system, with the behaviours listed in docs/reminders.md. */
export class FakeReminders implements ReminderScheduler {
  permission: PermissionState = 'undetermined';
  /** In the order added, each with its next firing as `fireAt`. */
  pending: ReminderRequest[] = [];
  /** What the notification tray shows. */
  delivered: ReminderRequest[] = [];
  prompts = 0;
  /** `onFire` handlers are called only while this is true. */
  isAppInForeground = true;
  /** The delay of alarms that are set from now on. Android fixes it when each alarm is set. */
  alarmDelayMinutes = 0;
  answerPrompt = async (): Promise<PermissionState> => 'granted';
  refuses = (_callName: CallName): boolean => false;
  hangs = (_callName: CallName): boolean => false;
  readonly changes = new Emitter<void>();
  private readonly firings = new Emitter<ReminderRequest>();
  private readonly taps = new Emitter<ReminderEvent>();
  private launchTap: ReminderEvent | null = null;
  /** By id. Infinite for an alarm that a force-stop has cleared. */
  private readonly alarmDelays = new Map<string, number>();

  constructor(
    public platform: PhonePlatform,
    private readonly now: () => Date,
  ) {}

  async schedule(request: ReminderRequest): Promise<string | null> {
    if (this.permission !== 'granted') return null;
    await this.receiveCall('schedule');
    const fireAt = findNextFiring(request, this.now());
    const isRejected = this.platform === 'ios' ? !fireAt : this.pending.length >= 500;
    if (isRejected) throw new Error(`schedule rejected id=${request.id}`);
    this.alarmDelays.set(request.id, this.alarmDelayMinutes * MINUTE_MS);
    this.pending = this.pending.filter(({ id }) => id !== request.id);
    if (fireAt) this.pending.push({ ...request, fireAt });
    if (this.platform === 'ios') this.pending = this.pending.slice(-64);
    this.changes.emit();
    return request.id;
  }

  async cancel(id: string): Promise<void> {
    await this.receiveCall('cancel');
    this.pending = this.pending.filter((request) => request.id !== id);
    this.changes.emit();
  }

  async cancelAll(): Promise<void> {
    await this.receiveCall('cancelAll');
    this.pending = [];
    this.delivered = [];
    this.changes.emit();
  }

  async dismiss(id: string): Promise<void> {
    await this.receiveCall('dismiss');
    this.swipeAway(id);
  }

  async getPending(): Promise<HeldReminder[]> {
    await this.receiveCall('getPending');
    return this.pending.map(toHeldReminder);
  }

  async getDelivered(): Promise<DeliveredReminder[]> {
    await this.receiveCall('getDelivered');
    return this.delivered.map((request) => ({
      ...toHeldReminder(request),
      deliveredAt: request.fireAt,
    }));
  }

  async permissionState(): Promise<PermissionState> {
    await this.receiveCall('permissionState');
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

  getLimits = (): PlatformLimits =>
    this.platform === 'ios'
      ? { capacity: 64, repeatsYearly: true, maxDelayMinutes: 0 }
      : { capacity: 400, repeatsYearly: true, maxDelayMinutes: 60 };
  needsDeliveryGuide = (): boolean => this.platform === 'android';
  openSystemSettings = async (): Promise<void> => undefined;

  listSoonestFirst(): ReminderRequest[] {
    return [...this.pending].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
  }

  /** Fires, in order, every alarm that is due. Without permission nothing is shown or returned. */
  deliverDue(): ReminderRequest[] {
    const isDue = ({ id, fireAt }: ReminderRequest): boolean =>
      fireAt.getTime() + (this.alarmDelays.get(id) ?? 0) <= this.now().getTime();
    const shown: ReminderRequest[] = [];
    for (;;) {
      const due = this.listSoonestFirst().find(isDue);
      if (!due) break;
      const fireAt = findNextFiring(due, due.fireAt);
      const repeats = fireAt ? [{ ...due, fireAt }] : [];
      this.pending = this.pending.flatMap((each) => (each === due ? repeats : each));
      if (this.permission !== 'granted') continue;
      this.delivered = [...this.delivered.filter(({ id }) => id !== due.id), due];
      shown.push(due);
    }
    if (this.isAppInForeground) shown.forEach((request) => this.firings.emit(request));
    this.changes.emit();
    return shown;
  }

  /** With the app closed, the tap waits for its launch. */
  tap({ id, dateId }: ReminderEvent): void {
    this.swipeAway(id);
    if (!this.taps.emit({ id, dateId })) this.launchTap = { id, dateId };
  }

  swipeAway(id: string): void {
    this.delivered = this.delivered.filter((request) => request.id !== id);
    this.changes.emit();
  }

  /** Android clears the alarms and the tray, but goes on listing the alarms as pending. */
  forceStop(): void {
    for (const { id } of this.pending) this.alarmDelays.set(id, Infinity);
    this.delivered = [];
  }

  private async receiveCall(callName: CallName): Promise<void> {
    if (this.hangs(callName)) await new Promise(() => undefined);
    if (this.refuses(callName)) throw new Error(`${callName} was refused`);
  }
}
