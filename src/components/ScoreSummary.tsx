import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notebook } from '../domain/records';
import { isOpen, knowScore, scoreIfConfirmed } from '../domain/score';
import { useAnswers } from '../hooks/records';
import { useWords } from '../hooks/runtime';
import { space } from '../theme/tokens';
import { Panel } from './Panel';
import { ScoreRing } from './ScoreRing';
import { Text } from './Text';

export function ScoreSummary({ notebook }: { notebook: Notebook }): ReactNode {
  const { t } = useWords();
  const answers = useAnswers(notebook.id);
  const total = answers.length;
  const open = answers.filter(isOpen).length;
  const observed = answers.filter((answer) => answer.certainty === 'observed').length;
  const advice =
    observed > 0
      ? t('questions.confirm', { count: observed, score: scoreIfConfirmed(answers) })
      : t(open > 0 ? 'questions.keepGoing' : 'questions.complete', { name: notebook.name });

  return (
    <Panel style={styles.summary}>
      <ScoreRing notebook={notebook} score={knowScore(answers)} size={80} from={0} />
      <View style={styles.texts}>
        <Text variant="titleMedium">{t('questions.answered', { count: total - open, total })}</Text>
        <Text muted>{advice}</Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.screen },
  texts: { flex: 1 },
});
