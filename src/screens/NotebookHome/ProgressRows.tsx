import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { ScoreRing } from '../../components/questions/ScoreRing';
import { listDoneIdeas } from '../../domain/ideas/history';
import type { Notebook } from '../../domain/records';
import { computeScore, isOpen } from '../../domain/score';
import { useAnswers, useNotebookRecords } from '../../hooks/records';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';

function ScoreRow({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const answers = useAnswers(notebook.id);
  const count = answers.filter(isOpen).length;
  return (
    <Row
      chevron
      leading={<ScoreRing notebook={notebook} score={computeScore(answers)} />}
      title={t('home.score', { name: notebook.name })}
      subtitle={count > 0 ? t('home.openQuestions', { count }) : t('home.allAnswered')}
      onPress={() => navigation.navigate('Questions', { notebookId: notebook.id })}
    />
  );
}

function DoneIdeasRow({ notebookId }: { notebookId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const ideas = listDoneIdeas(useNotebookRecords('ideas', notebookId));
  const [latest] = ideas;
  return (
    <Row
      chevron
      icon="check-all"
      iconColor={colors.primary}
      title={t('doneIdeas.title')}
      subtitle={
        latest
          ? t('doneIdeas.summary', { count: ideas.length, latest: latest.subject || latest.text })
          : t('home.emptyTile')
      }
      subtitleLines={1}
      onPress={() => navigation.navigate('DoneIdeas', { notebookId })}
    />
  );
}

export function ProgressRows({ notebook }: { notebook: Notebook }): ReactNode {
  return (
    <RowGroup>
      <ScoreRow notebook={notebook} />
      <DoneIdeasRow notebookId={notebook.id} />
    </RowGroup>
  );
}
