import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { getFontStyle, type TextVariant } from '../../theme/fonts';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  muted?: boolean;
}

export function Text({ variant = 'bodySmall', color, muted, style, ...rest }: Props): ReactNode {
  const { colors, fontScale } = useAppTheme();
  const ink = color ?? (muted ? colors.onSurfaceVariant : colors.onSurface);
  return (
    <NativeText
      allowFontScaling={false}
      style={[{ ...getFontStyle(variant, fontScale), color: ink }, style]}
      {...rest}
    />
  );
}
