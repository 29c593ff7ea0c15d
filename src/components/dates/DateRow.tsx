import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayOfMonth, getYear } from '../../domain/day';
import { isPast, type Occurrence } from '../../domain/occurrence';
import { capitalize } from '../../domain/text';
import { useGiftSummary, useRecord } from '../../hooks/records';
import { useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatGiftSummary, formatYearCount, joinWithDots } from '../../i18n/phrases';
import { radius, space } from '../../theme/tokens';
import { Row, type RowBehavior } from '../controls/Row';
import { Text } from '../controls/Text';
import { Countdown } from './Countdown';

/** A date shows its gift state from this many days before it. */
const GIFT_STATE_DAYS = 45;

interface Props extends RowBehavior {
  occurrence: Occurrence;
  /** Under a month's heading and among other people's dates: shows the weekday and the person. */
  isAmongOthers?: boolean;
}

export function DateRow({ occurrence, isAmongOthers, ...behavior }: Props): ReactNode {
  const { date, day, daysLeft } = occurrence;
  const navigation = useNavigation();
  const translator = useTranslator();
  const notebook = useRecord('notebooks', date.notebookId);
  const tone = useNotebookTone(notebook?.color ?? '');
  const gifts = useGiftSummary(date);

  const { format } = translator;
  const isUnderMonth = isAmongOthers && !isPast(occurrence);
  const isNear = !isPast(occurrence) && daysLeft <= GIFT_STATE_DAYS;
  // Under a yearly date's title, any other year would read as the year of birth.
  const year = !isUnderMonth && getYear(day) === date.year && format.year(date.year);
  const details =
    isNear && gifts
      ? formatGiftSummary(translator, gifts)
      : joinWithDots(formatYearCount(translator, occurrence), year);

  return (
    <Row
      onPress={() => navigation.navigate('DateDetail', { dateId: date.id })}
      {...behavior}
      title={date.title}
      subtitle={isAmongOthers ? joinWithDots(notebook?.name, details) : capitalize(details)}
      dot={isAmongOthers ? tone.ink : undefined}
      leading={
        <View style={[styles.dayTile, { backgroundColor: tone.tint }]}>
          <Text variant="tab" color={tone.ink}>
            {format.day(day, isUnderMonth ? 'shortWeekday' : 'shortMonth')}
          </Text>
          <Text variant="heading" color={tone.ink} style={styles.dayOfMonth}>
            {getDayOfMonth(day)}
          </Text>
        </View>
      }
      detail={<Countdown occurrence={occurrence} />}
    />
  );
}

const styles = StyleSheet.create({
  dayTile: {
    minWidth: 48,
    alignItems: 'center',
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  dayOfMonth: { marginTop: -space.sm },
});
