import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { CertaintyPicker } from '../components/CertaintyPicker';
import { IconLine } from '../components/IconLine';
import { Panel } from '../components/Panel';
import { QuestionTip } from '../components/QuestionTip';
import { Row } from '../components/Row';
import { ScoreSummary } from '../components/ScoreSummary';
import { EditorScreen } from '../components/screen/EditorScreen';
import { notebookScreen, type ParamsOf } from '../components/screen/recordScreens';
import { blocksBody, Screen } from '../components/screen/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { QUESTION_CATEGORY } from '../domain/questions';
import type { Notebook } from '../domain/records';
import { nextUnanswered, notesAnswering } from '../domain/score';
import { useAnswers, useChildren } from '../hooks/records';
import { useWords } from '../hooks/runtime';
import { useNoteEditor } from '../hooks/useNoteEditor';
import { useOpenQuestion } from '../hooks/useOpenQuestion';
import { answerText } from '../i18n/phrases';

type Params = ParamsOf<'QuestionDetail'>;
type Props = Params & { notebook: Notebook };

function AnswerForm({
  notebook,
  questionKey,
  onSaved,
}: Props & { onSaved: () => void }): ReactNode {
  const { t, question } = useWords();
  const { title, prompt } = question(questionKey, notebook.name);
  const category = QUESTION_CATEGORY[questionKey];
  const [note, ...otherNotes] = notesAnswering(questionKey, useChildren('notes', notebook.id));
  const editor = useNoteEditor(notebook, note ?? { category, title, questionKey }, onSaved);
  const { draft, change } = editor;

  return (
    <EditorScreen title={t(`categories.${category}`)} editor={editor}>
      <Text variant="headlineSmall" role="heading" aria-level={2}>
        {prompt}
      </Text>
      <QuestionTip questionKey={questionKey} name={notebook.name} />
      <TextField
        multiline
        label={t('questions.answer')}
        value={draft.value}
        onChangeText={(value) => change({ value })}
        error={editor.errorOf('value') ?? editor.errorOf('title')}
        autoFocus={!note}
      />
      {draft.title !== title && (
        <IconLine icon="note-text-outline">{t('idea.source', { title: draft.title })}</IconLine>
      )}
      {otherNotes.length > 0 && (
        <IconLine icon="note-multiple-outline">
          {t('questions.alsoNoted', { text: answerText(otherNotes, title) })}
        </IconLine>
      )}
      <CertaintyPicker value={draft.certainty} onChange={(certainty) => change({ certainty })} />
    </EditorScreen>
  );
}

function AnswerSaved({ notebook, questionKey }: Props): ReactNode {
  const navigation = useNavigation();
  const { t, question } = useWords();
  const next = nextUnanswered(useAnswers(notebook.id), questionKey);
  const openQuestion = useOpenQuestion(notebook.id, 'replace');

  return (
    <Screen title={t('questions.saved')}>
      <ScrollView {...blocksBody}>
        <ScoreSummary notebook={notebook} />
        {next && (
          <Section title={t('questions.upNext')}>
            <Panel>
              <Row
                chevron
                icon="comment-question-outline"
                title={question(next, notebook.name).prompt}
                subtitle={t(`categories.${QUESTION_CATEGORY[next]}`)}
                onPress={() => openQuestion(next)}
              />
            </Panel>
          </Section>
        )}
        <Button label={t('questions.backToList')} onPress={() => navigation.goBack()} />
      </ScrollView>
    </Screen>
  );
}

function QuestionDetail(props: Props): ReactNode {
  const [saved, setSaved] = useState(false);
  return saved ? (
    <AnswerSaved {...props} />
  ) : (
    <AnswerForm {...props} onSaved={() => setSaved(true)} />
  );
}

export const QuestionDetailScreen = notebookScreen<Params>(QuestionDetail);
