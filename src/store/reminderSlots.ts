import { idsOf } from '../domain/lists';
import type { Services } from '../services';
import type { ReminderRequest } from '../services/reminderScheduler';

interface Round {
  wanted: readonly ReminderRequest[];
  /** The pending ids that this round may cancel or replace. */
  pending: readonly string[];
  permitted: boolean;
}

/** The phone's pending notifications, as far as this launch has set them. */
export interface ReminderSlots {
  /** Touches only what differs, and cancels before it adds. Gives the wanted ids now pending. */
  apply: (round: Round) => Promise<{ held: Set<string>; failed: boolean }>;
  markDelivered: (id: string) => void;
  mayBeUndelivered: (id: string) => boolean;
}

const isSameRequest = (a: ReminderRequest, b: ReminderRequest): boolean =>
  a.title === b.title && a.body === b.body && a.fireAt.getTime() === b.fireAt.getTime();

export function createReminderSlots({ reminders, now }: Services): ReminderSlots {
  // Empty at launch, so everything is set again: Android lists alarms that a force-stop cleared.
  const applied = new Map<string, ReminderRequest>();
  const delivered = new Set<string>();

  const isOutdated = (request: ReminderRequest): boolean => {
    const previous = applied.get(request.id);
    return previous !== undefined && !isSameRequest(previous, request);
  };

  return {
    markDelivered: (id) => void delivered.add(id),

    mayBeUndelivered(id) {
      const previous = applied.get(id);
      return !delivered.has(id) && (!previous || previous.fireAt <= now());
    },

    async apply({ wanted, pending, permitted }) {
      const held = new Set(pending);
      let failed = false;
      const attempt = (call: () => Promise<void>): Promise<void> =>
        call().catch(() => {
          failed = true;
        });

      // Without permission nothing can be replaced. What is still right stays, and fires if he
      // allows notifications again without opening the app.
      const staying = idsOf(wanted.filter((request) => permitted || !isOutdated(request)));
      for (const id of pending.filter((each) => !staying.has(each))) {
        held.delete(id);
        await attempt(() => reminders.cancel(id));
      }

      for (const request of permitted ? wanted : []) {
        const { id } = request;
        const isInPlace = held.has(id) && applied.has(id) && !isOutdated(request);
        // One that has just fallen due is left for the phone to deliver.
        if (isInPlace || request.fireAt <= now()) continue;
        await attempt(async () => {
          if ((await reminders.schedule(request)) === null) throw new Error('Not permitted');
          applied.set(id, request);
          delivered.delete(id);
          held.add(id);
        });
      }
      return { held, failed };
    },
  };
}
