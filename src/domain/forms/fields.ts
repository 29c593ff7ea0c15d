import { fitsLimit, isBlank, normalizeLines, normalizeText, toSingleLine } from '../text';

export type FieldError =
  | { code: 'tooLong' | 'daysBeforeRange' | 'yearTooFar'; limit: number }
  | { code: 'dateExists'; title: string }
  | { code: 'dayNotInMonth'; month: number; limit: number }
  | {
      code:
        | 'nameMissing'
        | 'nameTaken'
        | 'titleMissing'
        | 'answerMissing'
        | 'giftMissing'
        | 'stepMissing'
        | 'dayInvalid'
        | 'monthMissing'
        | 'notLeapYear'
        | 'birthYearInFuture'
        | 'yearAmbiguous'
        | 'yearInvalid';
    };

export type Field<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: FieldError };

export type FormErrors<Values> = Partial<Record<keyof Values, FieldError>>;

/** `values` is set only when no field has an error. */
export interface ParsedForm<Values> {
  values?: Values;
  errors: FormErrors<Values>;
}

function checkLength(text: string, limit: number): Field<string> {
  return fitsLimit(text, limit) ? { value: text } : { error: { code: 'tooLong', limit } };
}

export function parseRequiredLine(
  typed: string,
  limit: number,
  missing: FieldError,
): Field<string> {
  return isBlank(typed) ? { error: missing } : checkLength(toSingleLine(typed), limit);
}

export function parseOptionalLines(typed: string, limit: number): Field<string> {
  return checkLength(normalizeLines(typed), limit);
}

/** Reads Arabic or Thai digits. Anything else is NaN, which fails every range check. */
export function parseWholeNumber(typed: string): number {
  const digits = normalizeText(typed);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
