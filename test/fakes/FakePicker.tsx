import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppDialog } from '../../src/components/AppDialog';
import { TextField } from '../../src/components/TextField';
import { dayOf, instantOf, timeOf } from '../../src/domain/day';
import { useWords } from '../../src/hooks/runtime';
import type { PickerProps } from '../../src/services';

/** The phone's picker draws nothing in a browser or a test, so the value is typed. */
export function FakePicker({ mode, title, value, onPick, onDismiss }: PickerProps): ReactNode {
  const { t } = useWords();
  const [pattern, print] = mode === 'date' ? ['YYYY-MM-DD', dayOf] : ['HH:mm', timeOf];
  const [typed, setTyped] = useState(print(value));
  const picked = mode === 'date' ? instantOf(typed) : instantOf(dayOf(value), typed);
  const isValid = print(picked) === typed;
  const confirm = (): void => (isValid ? onPick(picked) : undefined);

  return (
    <AppDialog
      placement="top"
      title={title}
      onClose={onDismiss}
      confirm={{ label: t('common.ok'), onPress: confirm }}
    >
      <View style={styles.field}>
        <TextField
          autoFocus
          label={pattern}
          value={typed}
          invalid={!isValid}
          onChangeText={setTyped}
          onSubmitEditing={confirm}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: 16 } });
