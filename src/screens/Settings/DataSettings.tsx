import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { EraseDialog } from '../../components/data/EraseDialog';
import { getLocalDay } from '../../domain/day';
import { useSetting } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';

export function DataSettings(): ReactNode {
  const { t, format } = useTranslator();
  const { colors } = useAppTheme();
  const { saveBackup, pickBackup } = useActions();
  const lastBackupAt = useSetting('lastBackupAt');
  const [erasing, setErasing] = useState(false);
  const day = lastBackupAt && format.fullDay(getLocalDay(new Date(lastBackupAt)));

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <Row
          chevron
          icon="tray-arrow-up"
          title={t('backup.save')}
          subtitle={day ? t('backup.last', { day }) : t('backup.never')}
          onPress={() => void saveBackup()}
        />
        <Row
          chevron
          icon="tray-arrow-down"
          title={t('backup.restore')}
          subtitle={t('backup.restoreHint')}
          onPress={() => void pickBackup()}
        />
        <Row
          icon="trash-can-outline"
          color={colors.error}
          title={t('erase.action')}
          onPress={() => setErasing(true)}
        />
      </RowGroup>
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Section>
  );
}
