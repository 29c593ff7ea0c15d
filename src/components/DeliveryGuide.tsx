import type { ReactNode } from 'react';
import { useRuntime, useWords } from '../hooks/runtime';
import { AppDialog } from './AppDialog';
import { Row } from './Row';

export function DeliveryGuide({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const { reminders } = useRuntime().services;
  const openSettings = (): void => void reminders.openSystemSettings();

  // It stays open behind the system's page, so he can come back to read the second step.
  return (
    <AppDialog
      title={t('guide.title')}
      message={t('guide.intro')}
      closeLabel={t('guide.close')}
      onClose={onClose}
      confirm={{ label: t('guide.open'), onPress: openSettings }}
    >
      <Row icon="alarm" title={t('guide.alarms')} subtitle={t('guide.alarmsWhy')} />
      <Row icon="sleep-off" title={t('guide.pausing')} subtitle={t('guide.pausingWhy')} />
    </AppDialog>
  );
}
