import type { ReactNode } from 'react';
import { Text as PaperText, type TextProps } from 'react-native-paper';
import { useAppTheme } from '../hooks/theme';

interface Props extends TextProps<never> {
  color?: string;
  muted?: boolean;
}

export function Text({ variant = 'bodyMedium', color, muted, style, ...rest }: Props): ReactNode {
  const { colors } = useAppTheme();
  const ink = color ?? (muted ? colors.onSurfaceVariant : colors.onSurface);
  // Without the minimum, a browser lets one long word push its neighbours off the screen.
  return <PaperText variant={variant} style={[{ color: ink, minWidth: 0 }, style]} {...rest} />;
}
