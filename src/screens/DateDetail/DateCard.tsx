import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Panel } from '../../components/controls/Panel';
import { Text } from '../../components/controls/Text';
import { getDateIcon } from '../../components/dates/dateIcons';
import type { DateProps } from '../../components/screen/recordScreens';
import { countDaysTogether, getOccurrence } from '../../domain/occurrence';
import { useToday } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import {
  formatCountdown,
  formatCountdownSentence,
  formatYearCount,
  joinWithDots,
} from '../../i18n/phrases';
import { space } from '../../theme/tokens';

export function DateCard({ date, notebook }: DateProps): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const { colors, dark } = useAppTheme();
  const notebookTone = useNotebookTone(notebook.color);
  const occurrence = getOccurrence(date, today);
  const { day, daysLeft } = occurrence;
  const daysTogether = countDaysTogether(date, today);
  const solidTone = { tint: notebookTone.ink, ink: dark ? colors.background : colors.surface };
  const tone = daysLeft === 0 ? solidTone : notebookTone;

  return (
    <Panel tone={tone} style={styles.card}>
      <Text variant="label" color={tone.ink}>
        {date.title}
      </Text>
      <View style={styles.countdown}>
        <Text
          variant="display"
          color={tone.ink}
          role="heading"
          aria-level={2}
          aria-label={formatCountdownSentence(translator, date.title, daysLeft)}
          style={styles.countdownText}
        >
          {formatCountdown(translator, daysLeft)}
        </Text>
        <Icon name={getDateIcon(date)} size={48} color={tone.ink} />
      </View>
      <Text color={tone.ink}>
        {joinWithDots(
          translator.format.dayWithYear(day, 'long'),
          formatYearCount(translator, occurrence),
        )}
      </Text>
      {daysTogether !== null && (
        <Text color={tone.ink}>
          {translator.t('countdown.daysTogether', {
            count: daysTogether,
            days: daysTogether.toLocaleString('en'),
          })}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  countdown: { flexDirection: 'row', alignItems: 'center' },
  countdownText: { flex: 1 },
});
