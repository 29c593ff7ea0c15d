import { useState, type ReactNode } from 'react';
import { AppDialog, DialogContent } from '../../src/components/controls/AppDialog';
import { TextField } from '../../src/components/controls/TextField';
import { getInstant, getLocalDay, getLocalTime } from '../../src/domain/day';
import { useTranslator } from '../../src/hooks/translator';
import type { PickerProps } from '../../src/services';

/** The phone's picker draws nothing in a browser or a test, so the value is typed. */
export function FakePicker({ mode, title, value, onPick, onDismiss }: PickerProps): ReactNode {
  const { t } = useTranslator();
  const [pattern, print] = mode === 'date' ? ['YYYY-MM-DD', getLocalDay] : ['HH:mm', getLocalTime];
  const [typed, setTyped] = useState(print(value));
  const picked = mode === 'date' ? getInstant(typed) : getInstant(getLocalDay(value), typed);
  const isValid = print(picked) === typed;
  const confirmPick = (): void => (isValid ? onPick(picked) : undefined);

  return (
    <AppDialog
      placement="top"
      title={title}
      onClose={onDismiss}
      confirm={{ label: t('common.ok'), onPress: confirmPick }}
    >
      <DialogContent>
        <TextField
          autoFocus
          label={pattern}
          value={typed}
          invalid={!isValid}
          onChangeText={setTyped}
          onSubmitEditing={confirmPick}
        />
      </DialogContent>
    </AppDialog>
  );
}
