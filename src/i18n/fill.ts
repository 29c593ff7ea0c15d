export type TextValues = Record<string, string | number>;

const NEEDS_SPACE = /^([ก-๎][a-z\d“(]|[a-z\d%”)ๆ][ก-๎])$/i;

/** Thai has no space between words, except after ๆ and around quotes, numbers and Latin words. */
export function joinText(pieces: readonly string[]): string {
  return pieces.reduce((text, piece) => {
    const seam = text.slice(-1) + piece.charAt(0);
    return `${text}${NEEDS_SPACE.test(seam) ? ' ' : ''}${piece}`;
  }, '');
}

/** Fills `%{slots}` in one pass, so a value that looks like a slot or a pattern stays text. */
export function fillTemplate(template: string, values: TextValues): string {
  const pieces = template.split(/%\{(\w+)\}/);
  return joinText(pieces.map((piece, index) => (index % 2 ? String(values[piece] ?? '') : piece)));
}
