/** `ink` is for text and marks, `tint` for the ground behind them. Every pair passes WCAG AA. */
export interface Tone {
  ink: string;
  tint: string;
}

const tones = (
  lightInk: string,
  lightTint: string,
  darkInk: string,
  darkTint: string,
): { light: Tone; dark: Tone } => ({
  light: { ink: lightInk, tint: lightTint },
  dark: { ink: darkInk, tint: darkTint },
});

export const NOTEBOOK_COLORS = [
  { name: 'rose', ...tones('#BE123C', '#FFE4E6', '#FDA4AF', '#4C0519') },
  { name: 'indigo', ...tones('#4338CA', '#E0E7FF', '#A5B4FC', '#312E81') },
  { name: 'orange', ...tones('#9A3412', '#FFEDD5', '#FDBA74', '#431407') },
  { name: 'green', ...tones('#166534', '#DCFCE7', '#86EFAC', '#052E16') },
  { name: 'fuchsia', ...tones('#A21CAF', '#FAE8FF', '#F0ABFC', '#4A044E') },
  { name: 'sky', ...tones('#0369A1', '#E0F2FE', '#7DD3FC', '#0C4A6E') },
  { name: 'olive', ...tones('#5F6211', '#F4F6C9', '#DDE27A', '#33350A') },
  { name: 'slate', ...tones('#334155', '#E2E8F0', '#E2E8F0', '#475569') },
] as const;

export type NotebookColor = (typeof NOTEBOOK_COLORS)[number];

/** A notebook stores its light-theme ink. A value outside the palette shows as the first colour. */
export function paletteColor(stored: string): NotebookColor {
  const hex = stored.toUpperCase();
  return NOTEBOOK_COLORS.find((color) => color.light.ink === hex) ?? NOTEBOOK_COLORS[0];
}

export function leastUsedColor(notebooks: readonly { color: string }[]): string {
  const used = notebooks.map((notebook) => paletteColor(notebook.color));
  const uses = (color: NotebookColor): number => used.filter((each) => each === color).length;
  return NOTEBOOK_COLORS.reduce((least, color) => (uses(color) < uses(least) ? color : least)).light
    .ink;
}
