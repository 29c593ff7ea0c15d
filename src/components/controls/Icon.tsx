import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import glyphs from '../../../assets/icon-glyphs.json';
import { useAppTheme } from '../../hooks/theme';

const Glyph = createIconSet(glyphs, 'saijai-icons', require('../../../assets/icon-font.ttf'));

/** scripts/iconFont.js says how to add one. */
export type IconName = keyof typeof glyphs;

/** Loaded with the text fonts, since an icon draws nothing until its font is ready. */
export const ICON_FONT = Glyph.font;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 24, color }: Props): ReactNode {
  const { colors } = useAppTheme();
  return <Glyph aria-hidden name={name} size={size} color={color ?? colors.onSurfaceVariant} />;
}
