import type { ReactNode } from 'react';
import { Choices } from '../../components/controls/Choices';
import { IconLine } from '../../components/controls/IconLine';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { TextField } from '../../components/controls/TextField';
import { MEANING_CHOICES } from '../../components/notes/meaningLooks';
import { MeaningPicker } from '../../components/notes/MeaningPicker';
import { QuestionTip } from '../../components/questions/QuestionTip';
import { EditorScreen } from '../../components/screen/EditorScreen';
import { QUESTION_CATEGORY, QUESTION_KEYS, type QuestionKey } from '../../domain/questions';
import { suggestQuestion } from '../../domain/reader/suggestions';
import { CERTAINTIES, type Notebook } from '../../domain/records';
import { findLinkedNotes } from '../../domain/score';
import { isBlank } from '../../domain/text';
import { useDeferredNotes, useNotebookRecords } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { formatAnswer, hasOfferedTitle } from '../../i18n/phrases';

export interface QuestionProps {
  notebook: Notebook;
  questionKey: QuestionKey;
}

type Props = QuestionProps & { onSaved: () => void };

/** Offers an unlinked note that seems to answer the question. */
function LinkOffer({ notebook, questionKey, onSaved }: Props): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const { linkNote } = useActions();
  const notes = useDeferredNotes(notebook.id);
  const note = notes.find(
    (each) => each.questionKey === null && suggestQuestion(each, notebook.name) === questionKey,
  );
  if (!note) return null;

  const acceptOffer = (): void => {
    linkNote(note.id, questionKey);
    onSaved();
  };
  return (
    <Panel>
      <Row
        chevron
        icon="link-variant"
        iconColor={colors.primary}
        title={t('questions.useNote', { title: note.title })}
        subtitle={note.value}
        subtitleLines={2}
        onPress={acceptOffer}
      />
    </Panel>
  );
}

export function AnswerForm(props: Props): ReactNode {
  const { notebook, questionKey, onSaved } = props;
  const { t, getQuestion } = useTranslator();
  const { title, prompt } = getQuestion(questionKey, notebook);
  const [note, ...otherNotes] = findLinkedNotes(
    questionKey,
    useNotebookRecords('notes', notebook.id),
  );
  const editor = useNoteEditor(
    notebook,
    note ?? { category: QUESTION_CATEGORY[questionKey], title, questionKey },
    onSaved,
  );
  const { draft, change } = editor;

  return (
    <EditorScreen
      title={t('questions.number', {
        number: QUESTION_KEYS.indexOf(questionKey) + 1,
        total: QUESTION_KEYS.length,
      })}
      editor={editor}
    >
      <Text variant="heading" role="heading" aria-level={2}>
        {prompt}
      </Text>
      {!hasOfferedTitle(draft) && (
        <IconLine icon="note-text-outline">
          {t('questions.source', { title: draft.title })}
        </IconLine>
      )}
      <TextField
        multiline
        label={t('questions.answer')}
        value={draft.value}
        onChangeText={(value) => change({ value })}
        error={editor.getError('value') ?? editor.getError('title')}
        autoFocus={!note}
      />
      {!note && isBlank(draft.value) && <LinkOffer {...props} />}
      {otherNotes.length > 0 && (
        <IconLine icon="note-text-outline">
          {t('questions.alsoNoted', { text: formatAnswer(otherNotes) })}
        </IconLine>
      )}
      <Choices
        label={t('noteEditor.certainty')}
        options={CERTAINTIES}
        value={draft.certainty}
        getLabel={(certainty) => t(`certainties.${certainty}`)}
        onChange={(certainty) => change({ certainty })}
      />
      {note && (
        <MeaningPicker
          personName={notebook.name}
          options={MEANING_CHOICES.filter(
            (meaning) => meaning !== 'gift' || editor.meaning === 'gift',
          )}
          value={editor.meaning}
          onChange={editor.chooseMeaning}
        />
      )}
      <QuestionTip questionKey={questionKey} notebook={notebook} />
    </EditorScreen>
  );
}
