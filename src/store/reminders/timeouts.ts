import type { ReminderScheduler } from '../../services/reminderScheduler';

const CALL_TIMEOUT_MS = 5000;
/** The permission prompt waits for the user. */
const PROMPT_TIMEOUT_MS = 60_000;
const TIMEOUT_ERROR_NAME = 'TimeoutError';

export const isTimeoutError = (error: unknown): boolean =>
  error instanceof Error && error.name === TIMEOUT_ERROR_NAME;

export type SchedulerCalls = Omit<
  ReminderScheduler,
  'onTap' | 'onFire' | 'getLimits' | 'needsDeliveryGuide' | 'openSystemSettings'
>;

/** Rejects a call that does not answer in time. If it succeeds later, `onLateResult` is called. */
export function addTimeouts(scheduler: SchedulerCalls, onLateResult: () => void): SchedulerCalls {
  function limitCall<Result>(
    callName: string,
    call: Promise<Result>,
    timeoutMs = CALL_TIMEOUT_MS,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const error = new Error(`${callName} did not answer within ${timeoutMs} ms`);
        reject(Object.assign(error, { name: TIMEOUT_ERROR_NAME }));
        call.then(onLateResult, () => undefined);
      }, timeoutMs);
      void call.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  return {
    schedule: (request) => limitCall('schedule', scheduler.schedule(request)),
    cancel: (id) => limitCall('cancel', scheduler.cancel(id)),
    cancelAll: () => limitCall('cancelAll', scheduler.cancelAll()),
    getPending: () => limitCall('getPending', scheduler.getPending()),
    getDelivered: () => limitCall('getDelivered', scheduler.getDelivered()),
    dismiss: (id) => limitCall('dismiss', scheduler.dismiss(id)),
    permissionState: () => limitCall('permissionState', scheduler.permissionState()),
    requestPermission: () =>
      limitCall('requestPermission', scheduler.requestPermission(), PROMPT_TIMEOUT_MS),
  };
}
