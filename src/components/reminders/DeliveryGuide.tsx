import type { ReactNode } from 'react';
import { useActions, useAppState, useRuntime } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { AppDialog } from '../controls/AppDialog';
import { Row } from '../controls/Row';

export function DeliveryGuide({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const { reminders } = useRuntime().services;
  const openSettings = (): void => void reminders.openSystemSettings();

  // It stays open behind the system's page, so that the second step can be read on return.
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

/** Shown once, as soon as there is a reminder that the system could delay. */
export function DeliveryGuideOffer(): ReactNode {
  const { reminders } = useRuntime().services;
  const { changeSettings } = useActions();
  const isDue = useAppState(
    ({ data, permission }) =>
      permission === 'granted' && data.dates.length > 0 && !data.settings.deliveryGuideOffered,
  );
  if (!isDue || !reminders.needsDeliveryGuide()) return null;
  return <DeliveryGuide onClose={() => changeSettings({ deliveryGuideOffered: true })} />;
}
