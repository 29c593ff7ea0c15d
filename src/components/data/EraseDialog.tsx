import { useState, type ReactNode } from 'react';
import { useActions } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { isEraseWord } from '../../i18n/phrases';
import { AppDialog, DialogContent } from '../controls/AppDialog';
import { TextField } from '../controls/TextField';

export function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const { deleteAllData } = useActions();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const word = t('erase.word');

  const eraseData = async (): Promise<void> => {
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
      confirm={{ label: t('erase.confirm'), destructive: true, onPress: () => void eraseData() }}
    >
      <DialogContent>
        <TextField
          label={t('erase.field', { word })}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={() => void eraseData()}
          error={error}
          autoFocus
          autoCorrect={false}
          autoCapitalize="characters"
        />
      </DialogContent>
    </AppDialog>
  );
}
