import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notebook } from '../../domain/records';
import { computeConfirmedScore, computeScore, isOpen } from '../../domain/score';
import { useAnswers } from '../../hooks/records';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import { Panel } from '../controls/Panel';
import { Text } from '../controls/Text';
import { ScoreRing } from './ScoreRing';

export function ScoreSummary({ notebook }: { notebook: Notebook }): ReactNode {
  const { t } = useTranslator();
  const answers = useAnswers(notebook.id);
  const total = answers.length;
  const open = answers.filter(isOpen).length;
  const observed = answers.filter((answer) => answer.certainty === 'observed').length;
  const advice =
    observed > 0
      ? t('questions.confirm', { count: observed, score: computeConfirmedScore(answers) })
      : t(open > 0 ? 'questions.keepGoing' : 'questions.complete', { name: notebook.name });

  return (
    <Panel style={styles.summary}>
      <ScoreRing notebook={notebook} score={computeScore(answers)} size={72} />
      <View style={styles.texts}>
        <Text variant="heading">{t('questions.answered', { count: total - open, total })}</Text>
        <Text muted>{advice}</Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  texts: { flex: 1 },
});
