import { indexById } from '../../domain/lists';
import type { HeldReminder, ReminderRequest } from '../../services/reminderScheduler';
import { isTimeoutError, type SchedulerCalls } from './timeouts';

interface SyncInput {
  expected: readonly ReminderRequest[];
  pending: readonly HeldReminder[];
  isPermitted: boolean;
  isDiscreet: boolean;
  /** Also schedules the reminders that are already pending with the expected text. */
  rearmsAll: boolean;
  onError: (operation: string, error: unknown) => void;
}

const hasSameText = (held: HeldReminder | undefined, expected: HeldReminder): boolean =>
  held?.title === expected.title && held.body === expected.body;

/**
 * Makes the pending notifications equal `expected`, and returns those that the phone then holds.
 * It continues after a refused call, and rejects after a timeout.
 */
export async function syncPending(
  scheduler: SchedulerCalls,
  input: SyncInput,
): Promise<HeldReminder[]> {
  const { expected, pending, isPermitted, isDiscreet, rearmsAll, onError } = input;
  const expectedById = indexById(expected);
  const heldById = indexById(pending);
  const attemptCall = (operation: string, call: () => Promise<void>): Promise<void> =>
    call().catch((error: unknown) => {
      if (isTimeoutError(error)) throw error;
      onError(operation, error);
    });

  // Outdated text is normally replaced in place, so that a refused call leaves a reminder behind.
  // Correct reminders stay without permission, and fire if it is granted while the app is closed.
  const replacesInPlace = isPermitted && !isDiscreet;
  for (const held of pending) {
    const request = expectedById.get(held.id);
    if (request && (replacesInPlace || hasSameText(held, request))) continue;
    await attemptCall('cancel reminder', async () => {
      await scheduler.cancel(held.id);
      heldById.delete(held.id);
    });
  }

  for (const request of isPermitted ? expected : []) {
    if (!rearmsAll && hasSameText(heldById.get(request.id), request)) continue;
    await attemptCall('schedule reminder', async () => {
      if ((await scheduler.schedule(request)) === null)
        throw new Error('schedule returned null: permission was revoked');
      heldById.set(request.id, request);
    });
  }
  return [...heldById.values()];
}
