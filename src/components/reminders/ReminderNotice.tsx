import type { ReactNode } from 'react';
import { useActions, useAppState } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { getReminderProblem } from '../../store/selectors';
import { Notice } from '../controls/Notice';

/** Says that reminders are off or failed, and nothing while they work. */
export function ReminderNotice(): ReactNode {
  const { t } = useTranslator();
  const { turnOnReminders, reconcileReminders } = useActions();
  const problem = useAppState(getReminderProblem);
  const canPrompt = useAppState((state) => state.permission === 'undetermined');
  if (!problem) return null;

  const turnOn = t(canPrompt ? 'reminders.turnOn' : 'reminders.openSettings');
  const remedy =
    problem === 'off'
      ? { label: turnOn, onPress: () => void turnOnReminders() }
      : { label: t('reminders.retry'), onPress: () => void reconcileReminders() };
  return (
    <Notice
      icon="bell-off-outline"
      title={t(`reminders.${problem}`)}
      body={t(`reminders.${problem}Body`)}
      actions={[remedy]}
    />
  );
}
