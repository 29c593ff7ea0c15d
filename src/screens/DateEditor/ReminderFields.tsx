import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choices } from '../../components/controls/Choices';
import { IconLine } from '../../components/controls/IconLine';
import { RowGroup } from '../../components/controls/Panel';
import { Section } from '../../components/controls/Section';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { TimeRow } from '../../components/reminders/TimeRow';
import { getLocalDay, getLocalTime } from '../../domain/day';
import { parseRecurrence, type DateDraft } from '../../domain/forms/dateForm';
import { ADVANCE_DAYS } from '../../domain/records';
import { getNoReminderReason, listNextFirings } from '../../domain/reminders/firings';
import { useRuntime, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { formatDayWithOptionalYear, formatLead } from '../../i18n/phrases';
import type { DateEditorState } from './useDateEditor';

function FirstReminder({ draft }: { draft: DateDraft }): ReactNode {
  const { now } = useRuntime().services;
  const translator = useTranslator();
  const today = useToday();
  const { t, format } = translator;
  const recurrence = parseRecurrence(draft, today).values;
  if (!recurrence) return null;

  const rule = { ...draft, ...recurrence };
  const [first] = listNextFirings(rule, now());
  if (!first) {
    return (
      <IconLine icon="bell-off-outline">
        {t(`reminders.silent.${getNoReminderReason(rule, today)}`)}
      </IconLine>
    );
  }
  const { fireAt, lead } = first;
  return (
    <IconLine icon="bell-check-outline">
      {t('dateEditor.firstReminder', {
        day: formatDayWithOptionalYear(translator, getLocalDay(fireAt), today),
        time: format.time(getLocalTime(fireAt)),
        lead: formatLead(translator, lead),
      })}
    </IconLine>
  );
}

export function ReminderFields({
  draft,
  change,
}: Pick<DateEditorState, 'draft' | 'change'>): ReactNode {
  const { t } = useTranslator();
  const none = t('dateEditor.noAdvance');
  return (
    <>
      <Section title={t('dateEditor.ahead')}>
        <Choices
          label={t('dateEditor.ahead')}
          options={ADVANCE_DAYS}
          value={draft.advanceDays}
          getLabel={(days) => (days === 0 ? none : String(days))}
          getSpokenLabel={(count) => (count === 0 ? none : t('reminders.daysAhead', { count }))}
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
