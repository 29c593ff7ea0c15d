import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/translator';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { AppDialog } from './AppDialog';

export function DiscardDialog({ discardPrompt }: Pick<LeaveGuard, 'discardPrompt'>): ReactNode {
  const { t } = useTranslator();
  if (!discardPrompt) return null;
  return (
    <AppDialog
      title={t('common.discardTitle')}
      message={t('common.discardBody')}
      closeLabel={t('common.keepEditing')}
      onClose={discardPrompt.cancel}
      confirm={{ label: t('common.discard'), onPress: discardPrompt.discard, destructive: true }}
    />
  );
}
