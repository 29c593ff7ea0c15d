import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import type { Tone } from '../domain/colors';
import { PAPER_FONTS } from './fonts';
import { PALETTES, type Palette } from './palettes';

export type Scheme = keyof typeof PALETTES;
export type ToneName = keyof Palette['tones'];

export interface AppTheme extends MD3Theme {
  scheme: Scheme;
  /** The system's text size factor. */
  fontScale: number;
  tones: Record<ToneName, Tone>;
  navigation: NavigationTheme;
}

/** Spelled out in full, since importing Paper's own theme would bundle every Paper component. */
export function createTheme(scheme: Scheme, fontScale: number): AppTheme {
  const palette = PALETTES[scheme];
  const { background, surface, text, primary, onPrimary, divider, tones } = palette;
  const dark = scheme === 'dark';
  return {
    version: 3,
    isV3: true,
    roundness: 4,
    fontScale,
    animation: { scale: 1 },
    scheme,
    dark,
    tones,
    fonts: PAPER_FONTS,
    colors: {
      primary,
      onPrimary,
      primaryContainer: tones.accent.tint,
      onPrimaryContainer: tones.accent.ink,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: tones.accent.tint,
      onSecondaryContainer: tones.accent.ink,
      tertiary: tones.soon.ink,
      onTertiary: tones.soon.tint,
      tertiaryContainer: tones.soon.tint,
      onTertiaryContainer: tones.soon.ink,
      error: tones.error.ink,
      onError: tones.error.tint,
      errorContainer: tones.error.tint,
      onErrorContainer: tones.error.ink,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: tones.neutral.tint,
      onSurfaceVariant: tones.neutral.ink,
      surfaceDisabled: tones.neutral.tint,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: divider,
      inverseSurface: palette.inverseSurface,
      inverseOnSurface: palette.inverseText,
      inversePrimary: palette.inversePrimary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    navigation: {
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary,
        background,
        text,
        border: divider,
        card: background,
        notification: tones.error.ink,
      },
    },
  };
}
