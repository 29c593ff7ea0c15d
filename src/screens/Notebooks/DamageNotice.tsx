import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../components/Notice';
import { useActions, useAppState, useWords } from '../../hooks/runtime';
import { damagedCollections } from '../../store/selectors';

export function DamageNotice(): ReactNode {
  const { t } = useWords();
  const { dismissDamage, pickBackup } = useActions();
  const damaged = useAppState(useShallow(damagedCollections));
  if (damaged.length === 0) return null;

  const collections = damaged.map((name) => t(`storage.collections.${name}`)).join(', ');
  return (
    <Notice
      icon="alert-outline"
      title={t('storage.damaged')}
      body={t('storage.damagedBody', { collections })}
      actions={[
        { label: t('storage.dismiss'), onPress: dismissDamage },
        { label: t('backup.restore'), onPress: () => void pickBackup() },
      ]}
    />
  );
}
