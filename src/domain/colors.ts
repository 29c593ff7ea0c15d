import { groupByKey, sortByKey } from './lists';

/** `ink` is for text and marks, and `tint` for their background. */
export interface Tone {
  ink: string;
  tint: string;
}

const createTones = (
  lightInk: string,
  lightTint: string,
  darkInk: string,
  darkTint: string,
): { light: Tone; dark: Tone } => ({
  light: { ink: lightInk, tint: lightTint },
  dark: { ink: darkInk, tint: darkTint },
});

export const NOTEBOOK_COLORS = [
  { name: 'rose', ...createTones('#9C2F4F', '#F6DFE1', '#F2AFBF', '#4B2A48') },
  { name: 'indigo', ...createTones('#4A4591', '#E3E1F3', '#BDB9F0', '#3A3670') },
  { name: 'orange', ...createTones('#8F4520', '#F5E2D2', '#F0B994', '#4C3540') },
  { name: 'green', ...createTones('#2F6136', '#E0ECD8', '#A9D6A2', '#2F4440') },
  { name: 'fuchsia', ...createTones('#87348A', '#F1DFEF', '#E5B0E6', '#4B2D62') },
  { name: 'sky', ...createTones('#245E86', '#DCE8F0', '#A3CDEB', '#2B3F62') },
  { name: 'olive', ...createTones('#5F5E1E', '#ECEACB', '#D6D68F', '#43413F') },
  { name: 'slate', ...createTones('#434B5C', '#E1E2E6', '#CBD0DC', '#3D3E58') },
] as const;

export type NotebookColor = (typeof NOTEBOOK_COLORS)[number];

/** The squared RGB distance between two `#RRGGBB` values. NaN if either is invalid. */
function measureDistance(first: string, second: string): number {
  const readChannel = (hex: string, offset: number): number =>
    parseInt(hex.slice(offset, offset + 2), 16);
  return [1, 3, 5].reduce(
    (sum, offset) => sum + (readChannel(first, offset) - readChannel(second, offset)) ** 2,
    0,
  );
}

/** A notebook stores a light-theme ink, and shows as the palette colour nearest to it. */
export function findPaletteColor(storedInk: string): NotebookColor {
  const getDistance = (color: NotebookColor): number => measureDistance(color.light.ink, storedInk);
  return NOTEBOOK_COLORS.reduce((nearest, color) =>
    getDistance(color) < getDistance(nearest) ? color : nearest,
  );
}

/** The palette's light-theme inks, least used first. */
export function rankColorsByUse(notebooks: readonly { color: string }[]): string[] {
  const users = groupByKey(notebooks, (notebook) => findPaletteColor(notebook.color));
  return sortByKey(NOTEBOOK_COLORS, (color) => users.get(color)?.length ?? 0).map(
    (color) => color.light.ink,
  );
}
