import type { ReactNode } from 'react';
import { useActions, useAppState, useWords } from '../hooks/runtime';
import { reminderTrouble } from '../store/selectors';
import { Notice } from './Notice';

/** Says that reminders are off or failed, and nothing while they work. */
export function ReminderNotice(): ReactNode {
  const { t } = useWords();
  const { turnOnReminders, retryReminders } = useActions();
  const trouble = useAppState(reminderTrouble);
  const canPrompt = useAppState((state) => state.permission === 'undetermined');
  if (!trouble) return null;

  const turnOn = t(canPrompt ? 'reminders.turnOn' : 'reminders.openSettings');
  const remedy =
    trouble === 'off'
      ? { label: turnOn, onPress: () => void turnOnReminders() }
      : { label: t('reminders.retry'), onPress: () => void retryReminders() };
  return (
    <Notice
      icon="bell-off-outline"
      title={t(`reminders.${trouble}`)}
      body={t(`reminders.${trouble}Body`)}
      actions={[remedy]}
    />
  );
}
