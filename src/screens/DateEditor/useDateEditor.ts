import { editDateDraft } from '../../domain/forms/dateDraft';
import { parseDateForm, type DateDraft, type DateValues } from '../../domain/forms/dateForm';
import { selectByNotebook } from '../../domain/indexes';
import { findById } from '../../domain/lists';
import type { DateKind, ImportantDate, Notebook } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useEditor, type Editor } from '../../hooks/useEditor';
import { hasSuggestedTitle, suggestDateTitle } from '../../i18n/dateTitles';
import type { Translator } from '../../i18n/translator';

export interface DateEditorState extends Editor<DateDraft, DateValues> {
  /** The notebook that the draft is in. */
  notebook: Notebook;
}

function createDraft(date: ImportantDate, { format }: Translator): DateDraft {
  const { id, scheduledIds, day, year, ...values } = date;
  return { ...values, day: String(day), year: year === null ? '' : format.yearDigits(year) };
}

/** The first usual kind that the person lacks. */
function suggestKind({ relation }: Notebook, dates: readonly ImportantDate[]): DateKind {
  const usualKinds: DateKind[] =
    relation === 'partner' ? ['birthday', 'anniversary'] : ['birthday'];
  return usualKinds.find((kind) => !dates.some((date) => date.kind === kind)) ?? 'other';
}

export function useDateEditor(
  initialNotebook: Notebook,
  date: ImportantDate | undefined,
  initialKind: DateKind | undefined,
): DateEditorState {
  const translator = useTranslator();
  const today = useToday();
  const { saveDate } = useActions();
  const remindTime = useSetting('defaultRemindTime');
  const notebooks = useAppState((state) => state.data.notebooks);
  const dates = useAppState((state) => state.data.dates);

  const getNotebook = (draft: DateDraft): Notebook =>
    findById(notebooks, draft.notebookId) ?? initialNotebook;
  const suggestTitle = (draft: DateDraft): string =>
    suggestDateTitle(translator.language, draft, getNotebook(draft));
  const blank: DateDraft = {
    notebookId: initialNotebook.id,
    kind: initialKind ?? suggestKind(initialNotebook, selectByNotebook(dates, initialNotebook.id)),
    occasion: null,
    title: '',
    rule: null,
    day: '',
    month: null,
    year: '',
    countsYears: true,
    repeatsYearly: true,
    isGiftDay: true,
    advanceDays: 7,
    remindDayBefore: true,
    remindOnDay: true,
    remindTime,
  };

  const editor = useEditor({
    initial: date ? createDraft(date, translator) : { ...blank, title: suggestTitle(blank) },
    edit(draft, changes) {
      const edited = editDateDraft(draft, changes, today);
      const isTitleSuggested = isBlank(draft.title) || hasSuggestedTitle(draft, getNotebook(draft));
      const changesSuggestion = suggestTitle(edited) !== suggestTitle(draft);
      return isTitleSuggested && changesSuggestion
        ? { ...edited, title: suggestTitle(edited) }
        : edited;
    },
    parse: (draft) => parseDateForm(draft, today, selectByNotebook(dates, draft.notebookId), date),
    save: (values) => saveDate(date?.id, values),
  });
  return { ...editor, notebook: getNotebook(editor.draft) };
}
