import type { ReactNode } from 'react';
import { Notice } from '../../components/controls/Notice';
import { useSetting } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';

export function NudgeOffer({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useTranslator();
  const { changeSettings } = useActions();
  const time = format.time(useSetting('defaultRemindTime'));
  const turnOn = (): void => {
    changeSettings({ weeklyNudge: true });
    onClose();
  };
  return (
    <Notice
      isSuggestion
      icon="bell-outline"
      title={t('idea.nudgeTitle')}
      body={t('idea.nudgeBody', { time })}
      actions={[
        { label: t('idea.nudgeNo'), onPress: onClose },
        { label: t('idea.nudgeYes'), onPress: turnOn },
      ]}
    />
  );
}
