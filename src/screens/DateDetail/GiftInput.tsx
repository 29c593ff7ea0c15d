import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ErrorText } from '../../components/TextField';
import { parseGiftText } from '../../domain/forms/giftForm';
import { useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';

interface Props {
  value: string;
  onChangeText: (typed: string) => void;
  onSubmit: (text: string) => void;
  /** Given when an existing gift is being renamed. */
  onCancel?: () => void;
}

export function GiftInput({ value, onChangeText, onSubmit, onCancel }: Props): ReactNode {
  const { t } = useWords();
  const { colors, fonts } = useAppTheme();
  const [refused, setRefused] = useState(false);
  const parsed = parseGiftText(value);
  const error = refused || parsed.error?.code === 'tooLong' ? parsed.error : undefined;
  const label = t(onCancel ? 'gifts.field' : 'gifts.add');

  const submit = (): void => (parsed.error ? setRefused(true) : onSubmit(parsed.value));

  return (
    <View style={[styles.frame, error && styles.withError]}>
      <View style={styles.row}>
        <Icon name={onCancel ? 'pencil-outline' : 'plus'} color={colors.primary} />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          value={value}
          onChangeText={(typed) => {
            setRefused(false);
            onChangeText(typed);
          }}
          // The keyboard stays, so that he can list one idea after another.
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={submit}
          onBlur={() => setRefused(false)}
          enterKeyHint="done"
          autoComplete="off"
          autoFocus={onCancel !== undefined}
          style={[styles.input, fonts.bodyLarge, { color: colors.onSurface }]}
        />
        {value !== '' && (
          <Button label={t(onCancel ? 'common.save' : 'gifts.confirmAdd')} onPress={submit} />
        )}
        {onCancel && <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />}
      </View>
      <ErrorText error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: space.screen, paddingRight: space.xs },
  withError: { paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
