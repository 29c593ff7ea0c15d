export type TextValues = Record<string, string | number>;

const MIXED_SCRIPTS = /^([\u0E01-\u0E4E][a-z\d]|[a-z\d][\u0E01-\u0E4E])$/i;

const gap = (left = '', right = ''): string => (MIXED_SCRIPTS.test(left + right) ? ' ' : '');

/**
 * Fills `%{slots}` in one pass, so a value that looks like a slot or a pattern stays text. Thai
 * runs its words together but sets a Latin word off with spaces.
 */
export function fill(template: string, values: TextValues): string {
  return template.replace(/%\{(\w+)\}/g, (slot: string, name: string, start: number) => {
    const value = String(values[name] ?? '');
    const [before, after] = [template[start - 1], template[start + slot.length]];
    return gap(before, value.at(0)) + value + gap(value.at(-1), after);
  });
}
