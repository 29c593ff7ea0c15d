import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { getFontStyle, type TextVariant } from '../../theme/fonts';
import { TOUCH_TARGET } from '../../theme/tokens';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** An unframed text input. It has no `maxLength`, which would silently truncate a paste. */
export function Input({ label, variant = 'body', style, ...input }: InputProps): ReactNode {
  const { colors, fontScale } = useAppTheme();
  const { lineHeight, ...font } = getFontStyle(variant, fontScale);
  // On iOS, a single-line input with a `lineHeight` draws its text too low.
  const lineStyle = input.multiline
    ? { lineHeight }
    : { minHeight: Math.max(lineHeight, TOUCH_TARGET) };
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      textAlignVertical={input.multiline ? 'top' : 'center'}
      {...input}
      style={[styles.input, font, lineStyle, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0 } });
