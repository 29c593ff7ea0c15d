import type { ReactNode } from 'react';
import { Choices } from '../../components/controls/Choices';
import { Section } from '../../components/controls/Section';
import { TextField } from '../../components/controls/TextField';
import { SUBJECT_KINDS } from '../../domain/reader/kinds';
import { getSubject, suggestSubjects } from '../../domain/reader/subject';
import type { ReadableNote } from '../../domain/reader/types';
import { useTranslator } from '../../hooks/translator';
import type { NoteEditor } from '../../hooks/useNoteEditor';
import { getIdeaWording } from '../../i18n/ideas/wording';

/** Corrects the subject of a Loves note, and its kind. */
export function SubjectFields({
  editor,
  note,
}: {
  editor: NoteEditor;
  note: ReadableNote;
}): ReactNode {
  const { t, language } = useTranslator();
  const { draft, change, notebook, getError } = editor;
  const { text, kind } = getSubject(note, notebook.name);
  const { kindLabels } = getIdeaWording(language);

  return (
    <>
      <Section title={t('noteEditor.subject')}>
        <Choices
          label={t('noteEditor.subjectPhrases')}
          options={suggestSubjects({ ...note, subject: null, subjectKind: null }, notebook.name)}
          value={text}
          getLabel={(phrase) => phrase}
          onChange={(subject) => change({ subject, subjectKind: null })}
        />
        <TextField
          label={t('noteEditor.ownSubject')}
          value={draft.subject ?? text}
          onChangeText={(subject) => change({ subject })}
          error={getError('subject')}
        />
      </Section>
      <Section title={t('noteEditor.subjectKind')}>
        <Choices
          label={t('noteEditor.subjectKind')}
          options={SUBJECT_KINDS}
          value={kind}
          getLabel={(option) => kindLabels[option]}
          onChange={(subjectKind) => change({ subjectKind })}
        />
      </Section>
    </>
  );
}
