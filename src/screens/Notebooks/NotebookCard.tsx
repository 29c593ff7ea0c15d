import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/Disc';
import { IconLine } from '../../components/IconLine';
import { Panel } from '../../components/Panel';
import { ScoreRing } from '../../components/ScoreRing';
import { SpokenAs } from '../../components/SpokenAs';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { upcomingOf } from '../../domain/occurrence';
import type { Notebook } from '../../domain/records';
import { knowScore } from '../../domain/score';
import { useAnswers, useChildren } from '../../hooks/records';
import { useAppState, useToday, useWords } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { countdown, countdownSentence, dotted, suggestedDateTitle } from '../../i18n/phrases';
import { thisWeeksIdea } from '../../store/selectors';
import { space } from '../../theme/tokens';

function NextDate({ notebook }: { notebook: Notebook }): ReactNode {
  const words = useWords();
  const [next] = upcomingOf(useChildren('dates', notebook.id), useToday());
  if (!next) return <IconLine icon="calendar-blank">{words.t('notebooks.noUpcoming')}</IconLine>;

  const { date, day, daysLeft } = next;
  const repeatsTheName = date.title === suggestedDateTitle(words, date.kind, notebook.name);
  const title = repeatsTheName ? words.t(`dateKinds.${date.kind}`) : date.title;
  return (
    <View style={styles.nextDate}>
      <IconLine icon="calendar-heart">{dotted(title, words.format.day(day, 'short'))}</IconLine>
      <SpokenAs sentence={countdownSentence(words, title, daysLeft)} style={styles.countdown}>
        <Text muted>{countdown(words, daysLeft)}</Text>
      </SpokenAs>
    </View>
  );
}

export function NotebookCard({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const { colors } = useAppTheme();
  const tone = useNotebookTone(notebook.color);
  const score = knowScore(useAnswers(notebook.id));
  const idea = useAppState((state) => thisWeeksIdea(state, notebook.id));

  return (
    <Panel>
      <Touchable
        style={styles.card}
        onPress={() => navigation.navigate('NotebookHome', { notebookId: notebook.id })}
      >
        <View style={styles.person}>
          <Disc size={48} tone={tone} name={notebook.name} />
          <View style={styles.names}>
            <Text variant="titleMedium">{notebook.name}</Text>
            <Text muted>{t(`relations.${notebook.relation}`)}</Text>
          </View>
          <ScoreRing notebook={notebook} score={score} />
        </View>
        <NextDate notebook={notebook} />
        {idea && !idea.dismissed && (
          <IconLine
            icon={idea.done ? 'check-circle-outline' : 'lightbulb-on-outline'}
            color={idea.done ? undefined : colors.primary}
            lines={3}
          >
            {idea.text}
          </IconLine>
        )}
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: space.screen, paddingVertical: 14 },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: 2 },
  names: { flex: 1 },
  nextDate: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  countdown: { marginLeft: 'auto' },
});
