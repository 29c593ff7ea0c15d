import { useDeferredValue, type ReactNode } from 'react';
import { IconLine } from '../../components/controls/IconLine';
import { getDraftMeaning, toReadableNote, type NoteDraft } from '../../domain/forms/noteForm';
import { findById } from '../../domain/lists';
import { quoteNote } from '../../domain/notes';
import { rankLikings, rankWarnings } from '../../domain/reader/blocking';
import { canGiveIdeas } from '../../domain/reader/kinds';
import { getSubject } from '../../domain/reader/subject';
import { UNKNOWN_INSTANT, type Note, type Notebook } from '../../domain/records';
import { applyNoteEdit } from '../../domain/rulings';
import { isBlank, toSingleLine } from '../../domain/text';
import { useNotebookRecords } from '../../hooks/records';
import { useTranslator } from '../../hooks/translator';
import type { NoteEditor } from '../../hooks/useNoteEditor';
import { formatAnswer } from '../../i18n/phrases';
import { IdeaPreview } from './IdeaPreview';
import { RulingChips } from './RulingChips';

interface EffectsProps {
  editor: NoteEditor;
  /** The draft and its notebook's notes, as Save would store them. */
  note: Note;
  notes: readonly Note[];
}

function LikingEffects({ editor, note, notes }: EffectsProps): ReactNode {
  const { t } = useTranslator();
  const { draft, change, notebook } = editor;
  const { name } = notebook;
  if (!canGiveIdeas(note.category))
    return <IconLine icon="lightbulb-off-outline">{t('noteEditor.noIdea.category')}</IconLine>;
  if (isBlank(formatAnswer([note])))
    return (
      <IconLine icon="lightbulb-on-outline">{t('noteEditor.noIdea.empty', { name })}</IconLine>
    );

  return (
    <>
      <IdeaPreview editor={editor} note={note} notes={notes} />
      <RulingChips
        title={t('noteEditor.blockedBy')}
        items={rankWarnings(note, notes, name)}
        getLabel={(warning) => toSingleLine(quoteNote(warning))}
        onChange={(id, isRuledOut) =>
          change({ warningRulings: { ...draft.warningRulings, [id]: isRuledOut } })
        }
      />
    </>
  );
}

function WarningEffects({
  editor: { draft, change, notebook },
  note,
  notes,
}: EffectsProps): ReactNode {
  const { t } = useTranslator();
  const { name } = notebook;
  const likings = rankLikings(note, notes, name);
  // Any other note needs the list only if it states an allergy or a health limit.
  const isWarning =
    note.meaning === 'avoid' ||
    likings.some((liking) => liking.isRuledOut || liking.note.id in note.rulings);
  if (!isWarning) return null;
  return (
    <RulingChips
      title={t('noteEditor.keepOut', { name })}
      items={likings}
      getLabel={(liking) => getSubject(liking, name).text}
      onChange={(id, isRuledOut) =>
        change({ likingRulings: { ...draft.likingRulings, [id]: isRuledOut } })
      }
    />
  );
}

function previewSave(
  draft: NoteDraft,
  storedNotes: readonly Note[],
  notebook: Notebook,
): Pick<EffectsProps, 'note' | 'notes'> {
  const meaning = getDraftMeaning(draft, notebook.name);
  const edited = {
    ...draft,
    ...toReadableNote(draft, meaning === 'gift' ? null : meaning),
    updatedAt: UNKNOWN_INSTANT,
  };
  const notes = applyNoteEdit({ notes: storedNotes, notebooks: [notebook] }, edited, draft);
  return { notes, note: findById(notes, draft.id) ?? edited };
}

/** Shows what the note will do with its selected meaning, and lets the user correct that. */
export function MeaningEffects({ editor }: { editor: NoteEditor }): ReactNode {
  const { t } = useTranslator();
  const { notebook, meaning } = editor;
  // Deferred, so that comparing the draft with every other note does not delay typing.
  const draft = useDeferredValue(editor.draft);
  const { note, notes } = previewSave(draft, useNotebookRecords('notes', notebook.id), notebook);

  if (meaning === 'gift')
    return (
      <IconLine icon="gift-outline">{t('noteEditor.giftHint', { name: notebook.name })}</IconLine>
    );
  if (note.meaning === null && isBlank(note.title + note.value)) return null;
  const Effects = note.meaning === 'like' ? LikingEffects : WarningEffects;
  return <Effects editor={editor} note={note} notes={notes} />;
}
