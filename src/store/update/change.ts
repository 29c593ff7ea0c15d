import type { Lists } from '../../domain/collections';
import { hasSameFields } from '../../domain/lists';
import type { Settings } from '../../domain/settings';
import { getTranslator } from '../../i18n/translator';
import type { AppState, SessionState } from '../state';

export interface Change {
  lists?: Partial<Lists>;
  settings?: Partial<Settings>;
  session?: Partial<SessionState>;
  /** The app's own change to `lists`. It is never refused, and no other records follow from it. */
  isBookkeeping?: boolean;
}

function mergeFields<Fields extends object>(
  current: Fields,
  changes: Partial<Fields> = {},
): Fields {
  const merged = { ...current, ...changes };
  return hasSameFields(current, merged) ? current : merged;
}

/** `data` and `settings` keep their identity unless a field differs, so nothing is saved twice. */
export function applyChange(state: AppState, change: Change): AppState {
  const settings = mergeFields(state.data.settings, change.settings);
  const next = {
    ...state,
    ...change.session,
    data: mergeFields(state.data, { ...change.lists, settings }),
  };
  return { ...next, translator: getTranslator(settings, next.deviceLocale) };
}
