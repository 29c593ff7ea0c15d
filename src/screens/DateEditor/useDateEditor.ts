import { parseDateForm, type DateDraft, type DateValues } from '../../domain/forms/dateForm';
import type { DateKind, ImportantDate, Notebook } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useChildren, useSetting } from '../../hooks/records';
import { useActions, useToday, useWords } from '../../hooks/runtime';
import { useEditor, type Editor } from '../../hooks/useEditor';
import { suggestedDateTitle } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';

export type DateEditorState = Editor<DateDraft, DateValues>;

function draftOf(date: ImportantDate, { format }: Words): DateDraft {
  const { id, notebookId, scheduledIds, day, year, ...values } = date;
  return { ...values, day: String(day), year: year === null ? '' : format.yearDigits(year) };
}

export function useDateEditor(
  notebook: Notebook,
  date: ImportantDate | undefined,
  wantedKind: DateKind | undefined,
): DateEditorState {
  const words = useWords();
  const today = useToday();
  const { saveDate } = useActions();
  const remindTime = useSetting('defaultRemindTime');
  const hasBirthday = useChildren('dates', notebook.id).some((each) => each.kind === 'birthday');
  const afterBirthday = notebook.relation === 'partner' ? 'anniversary' : 'other';
  const kind = wantedKind ?? (hasBirthday ? afterBirthday : 'birthday');
  const titleFor = (chosen: DateKind): string => suggestedDateTitle(words, chosen, notebook.name);

  const blank: DateDraft = {
    kind,
    title: titleFor(kind),
    day: '',
    month: null,
    year: '',
    repeatsYearly: true,
    advanceDays: 7,
    remindDayBefore: true,
    remindOnDay: true,
    remindTime,
  };

  return useEditor({
    initial: date ? draftOf(date, words) : blank,
    edit(draft, changes) {
      const titleIsOurs = isBlank(draft.title) || draft.title === titleFor(draft.kind);
      const title = changes.kind && titleIsOurs ? titleFor(changes.kind) : draft.title;
      return { ...draft, title, ...changes };
    },
    parse: (draft) => parseDateForm(draft, today),
    save: (values) => saveDate(notebook.id, date?.id, values),
  });
}
