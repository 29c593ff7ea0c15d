import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QuestionKey } from '../domain/questions';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { space } from '../theme/tokens';
import { IconLine } from './IconLine';
import { Panel } from './Panel';
import { Text } from './Text';

export function QuestionTip({
  questionKey,
  name,
}: {
  questionKey: QuestionKey;
  name: string;
}): ReactNode {
  const { t, question } = useWords();
  const tone = useAppTheme().tones.accent;
  return (
    <Panel tone={tone} style={styles.tip}>
      <IconLine icon="lightbulb-on-outline" color={tone.ink}>
        {t('questions.tip')}
      </IconLine>
      <Text variant="bodyLarge" color={tone.ink}>
        {question(questionKey, name).tip}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ tip: { gap: space.sm, padding: space.screen } });
