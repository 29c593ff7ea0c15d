import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppDialog } from '../components/controls/AppDialog';
import { useDialogRegistration } from '../components/controls/DialogHost';
import { useAppTheme } from '../hooks/theme';
import { useTranslator } from '../hooks/translator';
import type { PickerProps } from '../services';

/** The imperative call opens once. The component would reopen on every render. */
function AndroidPicker({ mode, value, onPick, onDismiss }: PickerProps): ReactNode {
  const { uses24HourClock } = useTranslator();
  useDialogRegistration(onDismiss);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, pickedValue) => onPick(pickedValue),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** The spinner emits every intermediate value, so `onPick` waits for confirmation. */
function IosPicker({ mode, title, value, onPick, onDismiss }: PickerProps): ReactNode {
  const { t } = useTranslator();
  const { scheme } = useAppTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <AppDialog
      placement="bottom"
      title={title}
      onClose={onDismiss}
      confirm={{ label: t('common.ok'), onPress: () => onPick(draftValue) }}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={scheme}
        value={draftValue}
        onValueChange={(_event, nextValue) => setDraftValue(nextValue)}
        style={styles.spinner}
      />
    </AppDialog>
  );
}

export const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
