import { useState, type ReactNode } from 'react';
import { Badge, type BadgeLook } from '../../components/Badge';
import { DeliveryGuide } from '../../components/DeliveryGuide';
import { RowGroup } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeRow } from '../../components/TimeRow';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState, useRuntime, useToday, useWords } from '../../hooks/runtime';
import { moment } from '../../i18n/phrases';
import type { PermissionState } from '../../services/reminderScheduler';
import { reminderTrouble } from '../../store/selectors';

const PERMISSION_LOOKS: Record<PermissionState, BadgeLook> = {
  granted: { tone: 'accent', icon: 'check' },
  denied: { tone: 'error', icon: 'close' },
  undetermined: { tone: 'quiet' },
};

function PermissionRow(): ReactNode {
  const words = useWords();
  const today = useToday();
  const { t } = words;
  const { now } = useRuntime().services;
  const { turnOnReminders } = useActions();
  const permission = useAppState((state) =>
    reminderTrouble(state) === 'off' ? 'denied' : (state.permission ?? 'undetermined'),
  );
  const next = useAppState((state) => state.scheduled.find(({ fireAt }) => fireAt > now()));
  const subtitles = {
    granted: next && t('settings.next', { when: moment(words, next.fireAt, today) }),
    undetermined: t('settings.askedLater'),
    denied: null,
  };

  return (
    <Row
      icon="bell-outline"
      title={t('settings.notifications')}
      subtitle={subtitles[permission]}
      detail={
        <Badge label={t(`settings.permission.${permission}`)} {...PERMISSION_LOOKS[permission]} />
      }
      onPress={() => void turnOnReminders()}
    />
  );
}

export function ReminderSettings(): ReactNode {
  const { t, format } = useWords();
  const { reminders } = useRuntime().services;
  const { changeSettings, sendTestReminder } = useActions();
  const defaultTime = useSetting('defaultRemindTime');
  const discreet = useSetting('discreet');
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
        <SwitchRow
          icon="eye-off-outline"
          title={t('settings.discreet')}
          subtitle={t('settings.discreetHint')}
          value={discreet}
          onChange={(on) => changeSettings({ discreet: on })}
        />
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
