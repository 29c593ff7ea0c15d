import { useState } from 'react';
import type { FieldError, ParsedForm } from '../domain/forms/fields';
import { hasSameFields } from '../domain/lists';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

/** Shown during typing. The rest wait for Save, since an unfinished field is not a mistake yet. */
const IMMEDIATE_ERRORS: readonly FieldError['code'][] = ['tooLong', 'dayNotInMonth', 'notLeapYear'];

export interface Editor<Draft, Values> extends LeaveGuard {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  getError: (field: keyof Values) => FieldError | undefined;
  /** False when a field has an error. */
  submit: () => boolean;
}

interface EditorOptions<Draft, Values> {
  initial: Draft;
  /** For a form in which one field follows another. */
  edit?: (draft: Draft, changes: Partial<Draft>) => Draft;
  parse: (draft: Draft) => ParsedForm<Values>;
  save: (values: Values) => boolean;
  /** Goes back unless given. */
  onSaved?: () => void;
}

export function useEditor<Draft extends object, Values>({
  initial,
  edit,
  parse,
  save,
  onSaved,
}: EditorOptions<Draft, Values>): Editor<Draft, Values> {
  const [opened] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const guard = useLeaveGuard(!hasSameFields(draft, opened));
  const { values, errors } = parse(draft);

  return {
    ...guard,
    draft,
    change: (changes) =>
      setDraft((current) => edit?.(current, changes) ?? { ...current, ...changes }),
    getError(field) {
      const error = errors[field];
      return error && (submitted || IMMEDIATE_ERRORS.includes(error.code)) ? error : undefined;
    },
    submit() {
      setSubmitted(!values);
      if (values) guard.finish(() => save(values), onSaved);
      return values !== undefined;
    },
  };
}
