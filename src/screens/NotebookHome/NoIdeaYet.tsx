import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import type { Notebook } from '../../domain/records';
import { findUnansweredIdeaQuestion } from '../../domain/score';
import { useAnswers } from '../../hooks/records';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { radius, space } from '../../theme/tokens';

export function NoIdeaYet({ notebook }: { notebook: Notebook }): ReactNode {
  const { t, getQuestion } = useTranslator();
  const { ink } = useAppTheme().tones.accent;
  const questionKey = findUnansweredIdeaQuestion(useAnswers(notebook.id));
  const openQuestion = useOpenQuestion(notebook.id);

  return (
    <View>
      <Text variant="heading" color={ink}>
        {t('idea.empty')}
      </Text>
      <Text color={ink}>{t('idea.emptyHint', { name: notebook.name })}</Text>
      {questionKey && (
        <Panel style={styles.question}>
          <Row
            chevron
            icon="comment-question-outline"
            title={getQuestion(questionKey, notebook).prompt}
            onPress={() => openQuestion(questionKey)}
          />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ question: { marginTop: space.md, borderRadius: radius.field } });
