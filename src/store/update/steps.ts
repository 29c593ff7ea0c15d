import { LIST_NAMES } from '../../domain/collections';
import { collectIds, excludeById, indexById, mapChanged } from '../../domain/lists';
import { hasSuggestedTitle, suggestDateTitle } from '../../i18n/dateTitles';
import type { Services } from '../../services';
import { settleEditedNotebook } from '../ideas/settle';
import type { AppState } from '../state';
import type { Change } from './change';

/** Derives what must follow from the change from `previous` to `next`. */
type UpdateStep = (next: AppState, previous: AppState, services: Services) => Change | null;

/** A title that the app suggested follows a change of name, relation or language. */
function retitleDates({ data, translator }: AppState, previous: AppState): Change | null {
  const { language } = translator;
  const { titleLanguage } = data.settings;
  if (data.notebooks === previous.data.notebooks && titleLanguage === language) return null;

  const [notebooksById, previousById] = [
    indexById(data.notebooks),
    indexById(previous.data.notebooks),
  ];
  const dates = mapChanged(data.dates, (date) => {
    const notebook = notebooksById.get(date.notebookId);
    const previousNotebook = previousById.get(date.notebookId) ?? notebook;
    const isAffected = notebook !== previousNotebook || (titleLanguage ?? language) !== language;
    if (!notebook || !previousNotebook || !isAffected || !hasSuggestedTitle(date, previousNotebook))
      return date;
    const title = suggestDateTitle(language, date, notebook);
    return title === date.title ? date : { ...date, title };
  });
  return data.notebooks.length === 0
    ? null
    : { lists: { dates }, settings: { titleLanguage: language } };
}

const trackDeletedDates: UpdateStep = ({ data, deletedDateIds }, previous) => {
  if (data.dates === previous.data.dates) return null;
  const deleted = excludeById(data.dates, previous.data.dates);
  return { session: { deletedDateIds: [...deletedDateIds, ...collectIds(deleted)] } };
};

const markChangesSinceBackup: UpdateStep = ({ data }, previous) => {
  const hasChanges = LIST_NAMES.some((name) => data[name] !== previous.data[name]);
  return hasChanges ? { settings: { hasChangesSinceBackup: true } } : null;
};

/** Run in this order on every change that is not bookkeeping. */
export const UPDATE_STEPS: readonly UpdateStep[] = [
  retitleDates,
  trackDeletedDates,
  markChangesSinceBackup,
  settleEditedNotebook,
];
