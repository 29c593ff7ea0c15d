import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldError } from '../../domain/forms/fields';
import { useAppTheme } from '../../hooks/theme';
import { radius, space } from '../../theme/tokens';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FrameProps {
  label: string;
  invalid?: boolean;
  outlineColor?: string;
  children: ReactNode;
}

/** A filled box with its label inside. Paper's floating label clips Thai tone marks. */
export function FieldFrame({ label, invalid, outlineColor, children }: FrameProps): ReactNode {
  const { colors } = useAppTheme();
  const borderColor = invalid ? colors.error : (outlineColor ?? colors.outlineVariant);
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
      <Text
        aria-hidden
        variant="caption"
        muted
        color={invalid ? colors.error : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

interface Props extends Omit<InputProps, 'style'> {
  error?: FieldError | string;
  /** Marks a narrow field whose message is rendered under its whole row. */
  invalid?: boolean;
}

export function TextField({ error, invalid, onBlur, ...input }: Props): ReactNode {
  const { colors } = useAppTheme();
  const [isFocused, setFocused] = useState(false);
  const isInvalid = invalid ?? error !== undefined;
  return (
    <View>
      <FieldFrame
        label={input.label}
        invalid={isInvalid}
        outlineColor={isFocused ? colors.primary : undefined}
      >
        <Input
          {...input}
          aria-invalid={isInvalid}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
      </FieldFrame>
      <ErrorText error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field, borderWidth: 1 },
  label: { marginTop: 6, marginBottom: -10, paddingHorizontal: space.lg },
  input: { paddingHorizontal: space.lg },
  multiline: { minHeight: 96, paddingVertical: space.block },
});
