import type { PlanStep } from '../records';
import { isBlank, TEXT_LIMITS } from '../text';
import { parseRequiredLine, parseWholeNumber, type Field, type ParsedForm } from './fields';

const MAX_DAYS_BEFORE = 365;

export type StepValues = Pick<PlanStep, 'text' | 'daysBefore'>;
export type StepDraft = Record<keyof StepValues, string>;

export function parseDaysBefore(typed: string): Field<number | null> {
  if (isBlank(typed)) return { value: null };
  const days = parseWholeNumber(typed);
  return days <= MAX_DAYS_BEFORE
    ? { value: days }
    : { error: { code: 'daysBeforeRange', limit: MAX_DAYS_BEFORE } };
}

export function parseStepText(typed: string): Field<string> {
  return parseRequiredLine(typed, TEXT_LIMITS.step, { code: 'stepMissing' });
}

export function parseStepForm(draft: StepDraft): ParsedForm<StepValues> {
  const text = parseStepText(draft.text);
  const days = parseDaysBefore(draft.daysBefore);
  if (text.error || days.error) return { errors: { text: text.error, daysBefore: days.error } };
  return { values: { text: text.value, daysBefore: days.value }, errors: {} };
}
