import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppDialog } from '../components/AppDialog';
import { IconLine } from '../components/IconLine';
import { countMerge, MERGE_COUNTS } from '../domain/merge';
import { useActions, useAppState, useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import type { Backup } from '../storage/backupFile';
import { space } from '../theme/tokens';

function RestoreQuestion({ contents, lost }: Backup): ReactNode {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const { closeBackup, restoreBackup } = useActions();
  const data = useAppState((state) => state.data);
  const counts = countMerge(data, contents);
  const additions = MERGE_COUNTS.filter((name) => counts[name] > 0);

  return (
    <AppDialog
      title={t('backup.confirmTitle')}
      message={t(additions.length > 0 ? 'backup.confirmBody' : 'backup.nothingNew')}
      onClose={closeBackup}
      confirm={{ label: t('backup.confirm'), onPress: () => restoreBackup(contents) }}
    >
      <View style={styles.lines}>
        {additions.map((name) => (
          <IconLine key={name} icon="plus" color={colors.onSurface}>
            {t(`backup.counts.${name}`, { count: counts[name] })}
          </IconLine>
        ))}
        {lost > 0 && (
          <IconLine icon="alert-outline" color={colors.error}>
            {t('backup.lost', { count: lost })}
          </IconLine>
        )}
      </View>
    </AppDialog>
  );
}

/** Follows the file picker, whichever screen opened that. */
export function RestoreDialog(): ReactNode {
  const { t } = useWords();
  const { closeBackup } = useActions();
  const picked = useAppState((state) => state.pickedBackup);
  if (!picked) return null;
  if (typeof picked !== 'string') return <RestoreQuestion {...picked} />;
  return (
    <AppDialog
      title={t('backup.problemTitle')}
      message={t(`backup.problems.${picked}`)}
      closeLabel={t('common.ok')}
      onClose={closeBackup}
    />
  );
}

const styles = StyleSheet.create({ lines: { gap: space.sm, paddingHorizontal: space.screen } });
