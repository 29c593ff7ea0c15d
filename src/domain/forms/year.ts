import type { Era } from '../settings';
import { normalizeText } from '../text';
import type { Field } from './fields';

export const ERA_OFFSET: Record<Era, number> = { gregorian: 0, buddhist: 543 };

// Narrower than the offset, so that a four-digit year fits one era at most.
const FIRST_YEAR = 1900;
const LAST_YEAR = 2200;

const ERA_MARKS: Record<Era, RegExp> = { buddhist: /พศ|be/, gregorian: /คศ|ad|ce/ };

/** The Gregorian year meant by "2018", "2561", "๒๕๖๑" or "พ.ศ. 2561". */
export function parseYear(typed: string): Field<number | null> {
  const text = normalizeText(typed).replace(/^ปี|[ .]/g, '');
  if (text === '') return { value: null };

  for (const era of ['gregorian', 'buddhist'] as const) {
    const digits = text.replace(ERA_MARKS[era], '');
    if (/^'?\d{1,3}$/.test(digits)) return { error: { code: 'yearAmbiguous' } };
    const year = Number(digits) - ERA_OFFSET[era];
    if (/^\d{4}$/.test(digits) && year >= FIRST_YEAR && year <= LAST_YEAR) return { value: year };
  }
  return { error: { code: 'yearInvalid' } };
}
