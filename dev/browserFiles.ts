import type { Files } from '../src/services';

/** A download stands in for the share sheet, and a file input for the picker. */
export const browserFiles: Files = {
  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file ? { bytes: file.size, text: () => file.text(), release: () => undefined } : null,
        );
      };
      document.body.appendChild(input).click();
    }),

  clearCache: () => undefined,
};
