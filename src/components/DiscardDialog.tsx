import type { ReactNode } from 'react';
import { useWords } from '../hooks/runtime';
import type { LeaveGuard } from '../hooks/useLeaveGuard';
import { AppDialog } from './AppDialog';

export function DiscardDialog({ question }: Pick<LeaveGuard, 'question'>): ReactNode {
  const { t } = useWords();
  if (!question) return null;
  return (
    <AppDialog
      title={t('common.discardTitle')}
      message={t('common.discardBody')}
      closeLabel={t('common.keepEditing')}
      onClose={question.stay}
      confirm={{ label: t('common.discard'), onPress: question.discard, destructive: true }}
    />
  );
}
