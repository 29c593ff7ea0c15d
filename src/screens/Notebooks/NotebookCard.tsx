import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/controls/Disc';
import { IconLine } from '../../components/controls/IconLine';
import { Panel } from '../../components/controls/Panel';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { AddBirthdayButton } from '../../components/dates/AddBirthdayButton';
import { ScoreRing } from '../../components/questions/ScoreRing';
import { listUpcoming } from '../../domain/occurrence';
import type { Notebook } from '../../domain/records';
import { computeScore } from '../../domain/score';
import { containsPhrase } from '../../domain/text';
import { useAnswers, useNotebookRecords } from '../../hooks/records';
import { useAppState, useToday } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatShortTitle } from '../../i18n/dateTitles';
import { joinWithDots } from '../../i18n/phrases';
import { areIdeasPaused, selectWeekIdea } from '../../store/selectors';
import { space } from '../../theme/tokens';

const NO_BREAK_SPACE = '\u00A0';

export function NotebookCard({
  notebook,
  isOnlyPerson,
}: {
  notebook: Notebook;
  isOnlyPerson: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { colors } = useAppTheme();
  const tone = useNotebookTone(notebook.color);
  const score = computeScore(useAnswers(notebook.id));
  const dates = useNotebookRecords('dates', notebook.id);
  const [next] = listUpcoming(dates, useToday());
  const idea = useAppState((state) => !areIdeasPaused(state) && selectWeekIdea(state, notebook.id));

  const { t, format } = translator;
  const relation = t(`relations.${notebook.relation}`);
  const nextDay = next && format.day(next.day, 'dayAndMonth').replaceAll(' ', NO_BREAK_SPACE);
  const summary = joinWithDots(
    !containsPhrase(notebook.name, relation) && relation,
    next
      ? `${formatShortTitle(translator, next.date, notebook)} ${nextDay}`
      : t('notebooks.noUpcoming'),
  );

  return (
    <Panel>
      <Touchable
        style={styles.card}
        onPress={() => navigation.navigate('NotebookHome', { notebookId: notebook.id })}
      >
        <View style={styles.person}>
          <Disc size={44} tone={tone} name={notebook.name} />
          <View style={styles.names}>
            <Text variant="heading">{notebook.name}</Text>
            <Text muted>{summary}</Text>
          </View>
          <ScoreRing notebook={notebook} score={score} />
        </View>
        {idea && !idea.dismissed && (
          <IconLine
            icon={idea.done ? 'check-circle' : 'lightbulb-on-outline'}
            color={idea.done ? undefined : colors.primary}
            lines={3}
          >
            {idea.text}
          </IconLine>
        )}
      </Touchable>
      {!dates.some(({ kind }) => kind === 'birthday') && !notebook.recovered && (
        <AddBirthdayButton
          notebook={notebook}
          filled={isOnlyPerson}
          style={isOnlyPerson ? styles.mainAction : styles.textAction}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.block, paddingBottom: 14 },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  mainAction: { margin: space.lg, marginTop: 0 },
  textAction: { alignSelf: 'flex-start', margin: space.xs, marginTop: 0 },
});
