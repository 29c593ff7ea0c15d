import type { KeyValueStore } from '../../src/services';

export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The keys written or removed, in order. */
  writes: string[] = [];
  failsRead = (_key: string): boolean => false;
  failsWrite = (_key: string): boolean => false;

  async getItem(key: string): Promise<string | null> {
    if (this.failsRead(key)) throw new Error(`Cannot read ${key}`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beginWrite(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.beginWrite(key);
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  private beginWrite(key: string): void {
    if (this.failsWrite(key)) throw new Error(`Cannot write ${key}`);
    this.writes.push(key);
  }
}
