import type { Files, PickedFile } from '../../src/services';

export class FakeFiles implements Files {
  /** The last shared file, until the cache is cleared. */
  cached: { name: string; text: string } | null = null;
  /** The text of the file that the picker returns next. Null cancels the picker. */
  toPick: string | null = null;

  async share(name: string, text: string): Promise<void> {
    this.cached = { name, text };
  }

  async pick(): Promise<PickedFile | null> {
    const text = this.toPick;
    if (text === null) return null;
    const bytes = new TextEncoder().encode(text).length;
    return { bytes, text: async () => text, release: () => undefined };
  }

  clearCache(): void {
    this.cached = null;
  }
}
