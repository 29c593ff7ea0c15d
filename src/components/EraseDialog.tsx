import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useWords } from '../hooks/runtime';
import { isEraseWord } from '../i18n/phrases';
import { space } from '../theme/tokens';
import { AppDialog } from './AppDialog';
import { TextField } from './TextField';

export function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const { deleteAllData } = useActions();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const word = t('erase.word');

  const erase = async (): Promise<void> => {
    if (!isEraseWord(typed)) setError(t('erase.mismatch', { word }));
    else if (await deleteAllData()) onClose();
    else setError(t('erase.failed'));
  };
  return (
    <AppDialog
      placement="top"
      title={t('erase.title')}
      message={t('erase.body')}
      onClose={onClose}
      confirm={{ label: t('erase.confirm'), destructive: true, onPress: () => void erase() }}
    >
      <View style={styles.field}>
        <TextField
          label={t('erase.field', { word })}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={() => void erase()}
          error={error}
          autoFocus
          autoCorrect={false}
          autoCapitalize="characters"
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.screen } });
