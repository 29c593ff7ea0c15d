import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOfMonthOf, yearOf } from '../domain/day';
import { isPast, type Occurrence } from '../domain/occurrence';
import { isComingUp } from '../domain/reminders/firings';
import { useRecord } from '../hooks/records';
import { useWords } from '../hooks/runtime';
import { useNotebookTone } from '../hooks/theme';
import { capitalised, countdown, countdownSentence, dotted, yearsReached } from '../i18n/phrases';
import { radius, space } from '../theme/tokens';
import { Badge } from './Badge';
import { Row, type RowBehaviour } from './Row';
import { SpokenAs } from './SpokenAs';
import { Text } from './Text';

interface Props extends RowBehaviour {
  occurrence: Occurrence;
  /** Under a month's heading and among other people's dates: shows the weekday and the person. */
  amongOthers?: boolean;
}

export function DateRow({ occurrence, amongOthers, ...behaviour }: Props): ReactNode {
  const { date, day, daysLeft } = occurrence;
  const navigation = useNavigation();
  const words = useWords();
  const notebook = useRecord('notebooks', date.notebookId);
  const tone = useNotebookTone(notebook?.color ?? '');

  const { format } = words;
  const years = yearsReached(words, occurrence);
  const underItsMonth = amongOthers && !isPast(occurrence);
  // Under a yearly date's title, a year would read as the year of birth.
  const year = !underItsMonth && yearOf(day) === date.year && format.year(date.year);
  const whose = amongOthers && notebook?.name;
  const sentence = countdownSentence(words, date.title, daysLeft);

  return (
    <Row
      onPress={() => navigation.navigate('DateDetail', { dateId: date.id })}
      {...behaviour}
      title={date.title}
      subtitle={whose ? dotted(whose, years, year) : capitalised(dotted(years, year))}
      dot={amongOthers ? tone.ink : undefined}
      leading={
        <View style={[styles.leaf, { backgroundColor: tone.tint }]}>
          <Text variant="labelSmall" color={tone.ink}>
            {format.day(day, underItsMonth ? 'shortWeekday' : 'shortMonth')}
          </Text>
          <Text variant="titleMedium" color={tone.ink} style={styles.dayOfMonth}>
            {dayOfMonthOf(day)}
          </Text>
        </View>
      }
      detail={
        <SpokenAs sentence={sentence}>
          <Badge
            label={countdown(words, daysLeft)}
            tone={isComingUp(occurrence) ? 'soon' : 'quiet'}
          />
        </SpokenAs>
      }
    />
  );
}

const styles = StyleSheet.create({
  leaf: { minWidth: 48, alignItems: 'center', padding: 3, borderRadius: radius.sm },
  dayOfMonth: { marginTop: -space.xs },
});
