import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useAppTheme } from '../../hooks/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Loaded with the text fonts, since an icon draws nothing until its font is ready. */
export const ICON_FONT = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 24, color }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}
