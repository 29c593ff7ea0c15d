import type { Unsubscribe } from '../../src/services/subscription';

export class Emitter<Event> {
  private readonly handlers = new Set<(event: Event) => void>();

  subscribe = (handler: (event: Event) => void): Unsubscribe => {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  };

  /** False when nobody is listening. */
  emit(event: Event): boolean {
    this.handlers.forEach((handler) => handler(event));
    return this.handlers.size > 0;
  }
}
