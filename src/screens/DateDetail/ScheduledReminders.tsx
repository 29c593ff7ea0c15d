import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { selectByDate } from '../../domain/indexes';
import type { ImportantDate } from '../../domain/records';
import { getNoReminderReason, listNextFirings } from '../../domain/reminders/firings';
import { useAppState, useRuntime, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import type { TextKey } from '../../i18n/en';
import { formatInstant, joinWithDots } from '../../i18n/phrases';
import { getReminderProblem } from '../../store/selectors';

const LEAD_LABELS: readonly TextKey[] = ['reminders.onDay', 'reminders.dayBefore'];

/** Lists what the phone really holds for this date, and gives the reason for what it does not. */
export function ScheduledReminders({ date }: { date: ImportantDate }): ReactNode {
  // The clock is not React state, so what is read from it must not be memoised.
  'use no memo';
  const { now } = useRuntime().services;
  const translator = useTranslator();
  const today = useToday();
  const problem = useAppState(getReminderProblem);
  const scheduled = useAppState((state) => state.scheduled);
  const [isExpanded, setExpanded] = useState(false);

  const { t } = translator;
  const expected = listNextFirings(date, now());
  const heldTimes = selectByDate(scheduled, date.id).map(({ fireAt }) => fireAt.getTime());
  const held =
    problem === 'off' ? [] : expected.filter(({ fireAt }) => heldTimes.includes(fireAt.getTime()));

  const explainMissing = (): string => {
    if (expected.length === 0) return t(`reminders.silent.${getNoReminderReason(date, today)}`);
    if (problem) return t(`reminders.${problem}Reason`);
    const isPhoneFull = scheduled.some(({ content }) => content.kind === 'openApp');
    return t(isPhoneFull ? 'reminders.waiting' : 'reminders.setting');
  };

  const [next, ...later] = held;
  if (!next)
    return (
      <Row icon="bell-sleep-outline" title={t('reminders.heading')} subtitle={explainMissing()} />
    );

  return (
    <View>
      <Row
        icon="bell-outline"
        title={t('reminders.next')}
        subtitle={joinWithDots(
          formatInstant(translator, next.fireAt, today),
          later.length > 0 && t('reminders.more', { count: later.length }),
        )}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded &&
        held.map(({ lead, fireAt }) => (
          <Row
            key={lead}
            icon="circle-small"
            title={t(LEAD_LABELS[lead] ?? 'reminders.daysAhead', { count: lead })}
            detail={<Text muted>{formatInstant(translator, fireAt, today)}</Text>}
          />
        ))}
      {held.length < expected.length && (
        <Row icon="bell-sleep-outline" title={<Text muted>{explainMissing()}</Text>} />
      )}
    </View>
  );
}
