import type { ReactNode } from 'react';
import { IconLine } from '../../components/IconLine';
import { RowGroup } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { ImportantDate } from '../../domain/records';
import { nextFirings, whySilent } from '../../domain/reminders/firings';
import { useAppState, useRuntime, useToday, useWords } from '../../hooks/runtime';
import type { TextKey } from '../../i18n/en';
import { moment } from '../../i18n/phrases';
import { reminderTrouble } from '../../store/selectors';

const LEAD_LABELS: readonly TextKey[] = ['reminders.onDay', 'reminders.dayBefore'];

/** Lists what the phone really holds for this date, and gives the reason for what it does not. */
export function ScheduledReminders({ date }: { date: ImportantDate }): ReactNode {
  // The clock is not React state, so what is read from it must not be memoised.
  'use no memo';
  const { now } = useRuntime().services;
  const words = useWords();
  const today = useToday();
  const { t } = words;
  const trouble = useAppState(reminderTrouble);
  const scheduled = useAppState((state) => state.scheduled);

  const expected = nextFirings(date, now());
  const isHeld = (lead: number): boolean =>
    scheduled.some(
      ({ dateId, content }) => dateId === date.id && 'lead' in content && content.lead === lead,
    );
  const held = trouble === 'off' ? [] : expected.filter(({ lead }) => isHeld(lead));

  const explain = (): TextKey | null => {
    if (expected.length === 0) return `reminders.silent.${whySilent(date, today)}`;
    if (held.length === expected.length) return null;
    if (trouble) return `reminders.${trouble}Reason`;
    const isPhoneFull = scheduled.some(({ content }) => content.kind === 'openApp');
    return isPhoneFull ? 'reminders.waiting' : 'reminders.setting';
  };
  const reason = explain();

  return (
    <Section title={t('reminders.heading')}>
      {held.length > 0 && (
        <RowGroup>
          {held.map(({ lead, fireAt }) => (
            <Row
              key={lead}
              icon="bell-outline"
              title={t(LEAD_LABELS[lead] ?? 'reminders.daysAhead', { count: lead })}
              detail={<Text muted>{moment(words, fireAt, today)}</Text>}
            />
          ))}
        </RowGroup>
      )}
      {reason && <IconLine icon="bell-sleep-outline">{t(reason)}</IconLine>}
    </Section>
  );
}
