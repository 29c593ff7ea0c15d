import type { ReactNode } from 'react';
import { Notice } from '../../components/controls/Notice';
import { isBackupDue } from '../../domain/backupPrompt';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { selectDamagedCollections } from '../../store/selectors';

export function BackupPrompt(): ReactNode {
  const { t } = useTranslator();
  const today = useToday();
  const { saveBackup, changeSettings } = useActions();
  const isDue = useAppState(
    (state) => isBackupDue(state.data, state.today) && selectDamagedCollections(state).length === 0,
  );
  const hasBackup = useSetting('lastBackupAt') !== null;
  if (!isDue) return null;

  return (
    <Notice
      isSuggestion
      icon="tray-arrow-up"
      title={t(hasBackup ? 'backup.promptAgain' : 'backup.promptFirst')}
      body={t('backup.promptBody')}
      actions={[
        { label: t('common.later'), onPress: () => changeSettings({ backupPostponedOn: today }) },
        { label: t('backup.save'), onPress: () => void saveBackup() },
      ]}
    />
  );
}
