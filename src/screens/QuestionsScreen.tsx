import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../components/controls/Badge';
import { RowGroup } from '../components/controls/Panel';
import { Row } from '../components/controls/Row';
import { Section } from '../components/controls/Section';
import { CertaintyLabel } from '../components/notes/CertaintyLabel';
import { ScoreSummary } from '../components/questions/ScoreSummary';
import { withNotebook, type ParamsOf } from '../components/screen/recordScreens';
import { Screen } from '../components/screen/Screen';
import { SCROLL_PROPS } from '../components/screen/scrolling';
import { LEAP_YEAR } from '../domain/day';
import { groupByKey } from '../domain/lists';
import { getDayInYear } from '../domain/occurrence';
import { QUESTION_CATEGORY } from '../domain/questions';
import type { Notebook } from '../domain/records';
import type { Answer } from '../domain/score';
import { useAnswers } from '../hooks/records';
import { useTranslator } from '../hooks/translator';
import { useOpenQuestion } from '../hooks/useOpenQuestion';
import { formatAnswer, joinWithDots } from '../i18n/phrases';

function Questions({ notebook }: { notebook: Notebook }): ReactNode {
  const { t, getQuestion, format } = useTranslator();
  const openQuestion = useOpenQuestion(notebook.id);
  const groups = groupByKey(useAnswers(notebook.id), (answer) => QUESTION_CATEGORY[answer.key]);

  const formatSubtitle = ({ notes, date }: Answer): string =>
    date ? format.day(getDayInYear(date, LEAP_YEAR), 'dayAndMonth') : formatAnswer(notes);

  return (
    <Screen title={joinWithDots(notebook.name, t('questions.title'))}>
      <ScrollView {...SCROLL_PROPS}>
        <ScoreSummary notebook={notebook} />
        {[...groups].map(([category, answers]) => (
          <Section key={category} title={t(`categories.${category}`)}>
            <RowGroup>
              {answers.map((answer) => (
                <Row
                  key={answer.key}
                  title={getQuestion(answer.key, notebook).prompt}
                  subtitle={formatSubtitle(answer)}
                  subtitleLines={2}
                  onPress={() => openQuestion(answer.key)}
                  detail={
                    answer.certainty ? (
                      <CertaintyLabel certainty={answer.certainty} />
                    ) : (
                      <Badge tone="neutral" label={t('questions.unanswered')} />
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

export const QuestionsScreen = withNotebook<ParamsOf<'Questions'>>(Questions);
