import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Occurrence } from '../../domain/occurrence';
import { isComingUp } from '../../domain/reminders/firings';
import { useTranslator } from '../../hooks/translator';
import { formatCountdown, formatCountdownSentence } from '../../i18n/phrases';
import { Badge } from '../controls/Badge';
import { Text } from '../controls/Text';

/** "38 days", as a badge once the date's first reminder is due. */
export function Countdown({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const translator = useTranslator();
  const { date, daysLeft } = occurrence;
  const label = formatCountdown(translator, daysLeft);
  return (
    <View role="img" aria-label={formatCountdownSentence(translator, date.title, daysLeft)}>
      {isComingUp(occurrence) ? <Badge label={label} tone="soon" /> : <Text muted>{label}</Text>}
    </View>
  );
}
