import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Badge, CertaintyBadge } from '../components/Badge';
import { RowGroup } from '../components/Panel';
import { Row } from '../components/Row';
import { ScoreSummary } from '../components/ScoreSummary';
import { notebookScreen, type ParamsOf } from '../components/screen/recordScreens';
import { blocksBody, Screen } from '../components/screen/Screen';
import { Section } from '../components/Section';
import { LEAP_YEAR } from '../domain/day';
import { grouped } from '../domain/lists';
import { dayInYear } from '../domain/occurrence';
import { QUESTION_CATEGORY } from '../domain/questions';
import type { Notebook } from '../domain/records';
import type { Answer } from '../domain/score';
import { useAnswers } from '../hooks/records';
import { useWords } from '../hooks/runtime';
import { useOpenQuestion } from '../hooks/useOpenQuestion';
import { answerText } from '../i18n/phrases';

function Questions({ notebook }: { notebook: Notebook }): ReactNode {
  const { t, question, format } = useWords();
  const openQuestion = useOpenQuestion(notebook.id);
  const groups = grouped(useAnswers(notebook.id), (answer) => QUESTION_CATEGORY[answer.key]);

  const subtitleOf = ({ key, notes, date }: Answer): string =>
    date
      ? format.day(dayInYear(date, LEAP_YEAR), 'dayAndMonth')
      : answerText(notes, question(key, notebook.name).title);

  return (
    <Screen title={t('questions.title')}>
      <ScrollView {...blocksBody}>
        <ScoreSummary notebook={notebook} />
        {[...groups].map(([category, answers]) => (
          <Section key={category} title={t(`categories.${category}`)}>
            <RowGroup>
              {answers.map((answer) => (
                <Row
                  key={answer.key}
                  title={question(answer.key, notebook.name).prompt}
                  subtitle={subtitleOf(answer)}
                  subtitleLines={2}
                  onPress={() => openQuestion(answer.key)}
                  detail={
                    answer.certainty ? (
                      <CertaintyBadge certainty={answer.certainty} />
                    ) : (
                      <Badge tone="quiet" label={t('questions.unanswered')} />
                    )
                  }
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollView>
    </Screen>
  );
}

export const QuestionsScreen = notebookScreen<ParamsOf<'Questions'>>(Questions);
