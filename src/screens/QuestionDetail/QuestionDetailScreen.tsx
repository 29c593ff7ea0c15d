import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { ScoreSummary } from '../../components/questions/ScoreSummary';
import { withNotebook, type ParamsOf } from '../../components/screen/recordScreens';
import { Screen } from '../../components/screen/Screen';
import { SCROLL_PROPS } from '../../components/screen/scrolling';
import { findNextUnanswered } from '../../domain/score';
import { useAnswers } from '../../hooks/records';
import { useTranslator } from '../../hooks/translator';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { AnswerForm, type QuestionProps } from './AnswerForm';

type Params = ParamsOf<'QuestionDetail'>;

function AnswerSaved({ notebook, questionKey }: QuestionProps): ReactNode {
  const navigation = useNavigation();
  const { t, getQuestion } = useTranslator();
  const nextKey = findNextUnanswered(useAnswers(notebook.id), questionKey);
  const openQuestion = useOpenQuestion(notebook.id, 'replace');

  return (
    <Screen title={t('questions.saved')}>
      <ScrollView {...SCROLL_PROPS}>
        <ScoreSummary notebook={notebook} />
        {nextKey && (
          <Section title={t('questions.upNext')}>
            <Panel>
              <Row
                chevron
                icon="comment-question-outline"
                title={getQuestion(nextKey, notebook).prompt}
                onPress={() => openQuestion(nextKey)}
              />
            </Panel>
          </Section>
        )}
        <Button label={t('questions.backToList')} onPress={() => navigation.goBack()} />
      </ScrollView>
    </Screen>
  );
}

function QuestionDetail(props: QuestionProps): ReactNode {
  const [isSaved, setSaved] = useState(false);
  return isSaved ? (
    <AnswerSaved {...props} />
  ) : (
    <AnswerForm {...props} onSaved={() => setSaved(true)} />
  );
}

export const QuestionDetailScreen = withNotebook<Params>(QuestionDetail);
