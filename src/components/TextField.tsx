import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import type { FieldError } from '../domain/forms/fields';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { errorMessage } from '../i18n/phrases';
import { radius, space } from '../theme/tokens';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';

export function ErrorText({ error }: { error: FieldError | string | undefined }): ReactNode {
  const words = useWords();
  const { colors } = useAppTheme();
  const message = typeof error === 'object' ? errorMessage(words, error) : error;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" color={colors.error} style={styles.error}>
      {message}
    </Text>
  );
}

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  label: string;
  error?: FieldError | string;
  /** Marks a narrow field whose message stands under its whole row. */
  invalid?: boolean;
}

/** It has no `maxLength`, which would cut a paste short without a word. */
export function TextField({ label, error, invalid, ...input }: Props): ReactNode {
  const { colors, fonts } = useAppTheme();
  const isInvalid = invalid ?? error !== undefined;
  return (
    <View>
      <FieldLabel label={label} invalid={isInvalid} />
      <TextInput
        mode="outlined"
        maxFontSizeMultiplier={2}
        aria-label={label}
        aria-invalid={isInvalid}
        error={isInvalid}
        autoComplete="off"
        outlineStyle={[styles.outline, { backgroundColor: colors.surface }]}
        contentStyle={input.multiline && [styles.tall, { lineHeight: fonts.bodyLarge.lineHeight }]}
        {...input}
      />
      <ErrorText error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.sm },
  tall: { minHeight: 112 },
  error: { paddingTop: space.xs, paddingHorizontal: space.xs },
});
