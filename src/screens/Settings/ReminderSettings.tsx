import { useState, type ReactNode } from 'react';
import { Badge } from '../../components/controls/Badge';
import { RowGroup } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { DeliveryGuide } from '../../components/reminders/DeliveryGuide';
import { DiscreetSwitch } from '../../components/reminders/DiscreetOffer';
import { TimeRow } from '../../components/reminders/TimeRow';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState, useRuntime, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { formatInstant } from '../../i18n/phrases';
import type { PermissionState } from '../../services/reminderScheduler';
import { getReminderProblem } from '../../store/selectors';
import type { ToneName } from '../../theme/themes';

const PERMISSION_TONES: Record<PermissionState, ToneName> = {
  granted: 'accent',
  denied: 'error',
  undetermined: 'neutral',
};

function PermissionRow(): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const { t } = translator;
  const { now } = useRuntime().services;
  const { turnOnReminders } = useActions();
  const permission = useAppState((state) =>
    getReminderProblem(state) === 'off' ? 'denied' : (state.permission ?? 'undetermined'),
  );
  const next = useAppState((state) => state.scheduled.find(({ fireAt }) => fireAt > now()));
  const subtitles = {
    granted: next && t('settings.next', { when: formatInstant(translator, next.fireAt, today) }),
    undetermined: t('settings.askedLater'),
    denied: null,
  };

  return (
    <Row
      icon="bell-outline"
      title={t('settings.notifications')}
      subtitle={subtitles[permission]}
      detail={
        <Badge label={t(`settings.permission.${permission}`)} tone={PERMISSION_TONES[permission]} />
      }
      onPress={() => void turnOnReminders()}
    />
  );
}

export function ReminderSettings(): ReactNode {
  const { t, format } = useTranslator();
  const { reminders } = useRuntime().services;
  const { changeSettings, sendTestReminder } = useActions();
  const defaultTime = useSetting('defaultRemindTime');
  const weeklyNudge = useSetting('weeklyNudge');
  const [showingGuide, setShowingGuide] = useState(false);

  return (
    <Section title={t('reminders.heading')}>
      <RowGroup>
        <PermissionRow />
        <TimeRow
          icon="clock-outline"
          title={t('settings.defaultTime')}
          subtitle={t('settings.defaultTimeHint')}
          value={defaultTime}
          onChange={(defaultRemindTime) => changeSettings({ defaultRemindTime })}
        />
        <DiscreetSwitch />
        <SwitchRow
          icon="lightbulb-on-outline"
          title={t('settings.nudge')}
          subtitle={t('settings.nudgeHint', { time: format.time(defaultTime) })}
          value={weeklyNudge}
          onChange={(on) => changeSettings({ weeklyNudge: on })}
        />
        <Row
          chevron
          icon="send-outline"
          title={t('settings.test')}
          onPress={() => void sendTestReminder()}
        />
        {reminders.needsDeliveryGuide() && (
          <Row
            chevron
            icon="alarm-check"
            title={t('guide.title')}
            subtitle={t('guide.summary')}
            onPress={() => setShowingGuide(true)}
          />
        )}
      </RowGroup>
      {showingGuide && <DeliveryGuide onClose={() => setShowingGuide(false)} />}
    </Section>
  );
}
