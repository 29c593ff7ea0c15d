type Task = () => Promise<void>;

/** Runs tasks one at a time. A task that is already waiting is not added again. */
export function createQueue(): (task: Task) => Promise<void> {
  const waiting = new Map<Task, Promise<void>>();
  let last = Promise.resolve();

  return (task) => {
    const queued = waiting.get(task);
    if (queued) return queued;
    const result = last.then(() => {
      waiting.delete(task);
      return task();
    });
    waiting.set(task, result);
    last = result.catch(() => undefined);
    return result;
  };
}
