import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import type { NoteValues } from '../../domain/forms/noteForm';
import { previewIdea } from '../../domain/ideas/preview';
import type { Note, Notebook } from '../../domain/records';
import { useChildren } from '../../hooks/records';
import { useWords } from '../../hooks/runtime';
import { ideaWording } from '../../i18n/ideas/wording';

interface Props {
  notebook: Notebook;
  noteId: string | undefined;
  draft: NoteValues;
  onChange: (ideaUse: Note['ideaUse']) => void;
}

/** Shows the idea that the note would give, or why it gives none, and lets him overrule that. */
export function IdeaSwitchRow({ notebook, noteId, draft, onChange }: Props): ReactNode {
  const { t, language } = useWords();
  const notes = useChildren('notes', notebook.id);

  const previewWith = (ideaUse: Note['ideaUse']): ReturnType<typeof previewIdea> => {
    const note = { ...draft, id: noteId ?? '', notebookId: notebook.id, updatedAt: '', ideaUse };
    return previewIdea({ note, notes, notebook, wording: ideaWording(language) });
  };
  const isOn = (preview: ReturnType<typeof previewIdea>): boolean =>
    'text' in preview || preview.reason === 'empty';
  const preview = previewWith(draft.ideaUse);

  const toggle = (on: boolean): void => {
    if (on) onChange(isOn(previewWith('auto')) ? 'auto' : 'always');
    else onChange('never');
  };
  const row = {
    icon: 'lightbulb-on-outline',
    title: t('noteEditor.useForIdeas'),
    subtitle:
      'text' in preview
        ? preview.text
        : t(`noteEditor.noIdea.${preview.reason}`, {
            name: notebook.name,
            title: preview.blockedBy?.title ?? '',
          }),
  } as const;
  if ('reason' in preview && preview.reason === 'category') return <Row {...row} />;
  return (
    <SwitchRow {...row} value={draft.ideaUse !== 'never' && isOn(preview)} onChange={toggle} />
  );
}
