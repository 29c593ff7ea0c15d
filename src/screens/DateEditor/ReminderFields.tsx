import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choices } from '../../components/Choices';
import { IconLine } from '../../components/IconLine';
import { RowGroup } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TimeRow } from '../../components/TimeRow';
import { dayOf, timeOf } from '../../domain/day';
import { parseRecurrence, type DateDraft } from '../../domain/forms/dateForm';
import { ADVANCE_DAYS } from '../../domain/records';
import { nextFirings, whySilent } from '../../domain/reminders/firings';
import { useRuntime, useToday, useWords } from '../../hooks/runtime';
import { formatDayWithOptionalYear } from '../../i18n/phrases';
import type { DateEditorState } from './useDateEditor';

function FirstReminder({ draft }: { draft: DateDraft }): ReactNode {
  const { now } = useRuntime().services;
  const words = useWords();
  const today = useToday();
  const { t, format } = words;
  const recurrence = parseRecurrence(draft, today).values;
  if (!recurrence) return null;

  const rule = { ...draft, ...recurrence };
  const [first] = nextFirings(rule, now());
  if (!first) {
    return (
      <IconLine icon="bell-off-outline">{t(`reminders.silent.${whySilent(rule, today)}`)}</IconLine>
    );
  }
  const { fireAt, lead } = first;
  return (
    <IconLine icon="bell-check-outline">
      {t('dateEditor.firstReminder', {
        day: formatDayWithOptionalYear(words, dayOf(fireAt), today),
        time: format.time(timeOf(fireAt)),
        lead: t(lead === 0 ? 'dateEditor.leadOnDay' : 'reminders.daysAhead', { count: lead }),
      })}
    </IconLine>
  );
}

export function ReminderFields({
  draft,
  change,
}: Pick<DateEditorState, 'draft' | 'change'>): ReactNode {
  const { t } = useWords();
  const none = t('dateEditor.noAdvance');
  return (
    <>
      <Section title={t('dateEditor.ahead')} aside={<Text muted>{t('dateEditor.aheadUnit')}</Text>}>
        <Choices
          look="segments"
          label={t('dateEditor.ahead')}
          options={ADVANCE_DAYS}
          value={draft.advanceDays}
          labelOf={(days) => (days === 0 ? none : String(days))}
          spokenLabelOf={(count) => (count === 0 ? none : t('reminders.daysAhead', { count }))}
          onChange={(advanceDays) => change({ advanceDays })}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          title={t('dateEditor.dayBefore')}
          value={draft.remindDayBefore}
          onChange={(remindDayBefore) => change({ remindDayBefore })}
        />
        <SwitchRow
          title={t('reminders.onDay')}
          value={draft.remindOnDay}
          onChange={(remindOnDay) => change({ remindOnDay })}
        />
        <TimeRow
          title={t('dateEditor.time')}
          value={draft.remindTime}
          onChange={(remindTime) => change({ remindTime })}
        />
      </RowGroup>
      <View aria-live="polite">
        <FirstReminder draft={draft} />
      </View>
    </>
  );
}
