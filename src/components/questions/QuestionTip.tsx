import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QuestionKey } from '../../domain/questions';
import type { Notebook } from '../../domain/records';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import { IconLine } from '../controls/IconLine';
import { Panel } from '../controls/Panel';
import { Text } from '../controls/Text';

interface Props {
  questionKey: QuestionKey;
  notebook: Notebook;
}

export function QuestionTip({ questionKey, notebook }: Props): ReactNode {
  const { t, getQuestion } = useTranslator();
  const tone = useAppTheme().tones.accent;
  return (
    <Panel tone={tone} style={styles.tip}>
      <IconLine icon="lightbulb-on-outline" color={tone.ink}>
        {t('questions.tip')}
      </IconLine>
      <Text variant="body" color={tone.ink}>
        {getQuestion(questionKey, notebook).tip}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ tip: { gap: space.sm, padding: space.lg } });
