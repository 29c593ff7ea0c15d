import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import type { Tone } from '../domain/colors';
import { TYPE_SCALE } from './fonts';

export type Scheme = 'light' | 'dark';

export interface AppTheme extends MD3Theme {
  scheme: Scheme;
  tones: Record<'accent' | 'soon' | 'quiet' | 'error', Tone>;
  navigation: NavigationTheme;
}

const LIGHT = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  text: '#0F172A',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#64748B',
  inverseSurface: '#1E293B',
  inverseText: '#F1F5F9',
  inversePrimary: '#5EEAD4',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  tones: {
    accent: { tint: '#CCFBF1', ink: '#115E59' },
    soon: { tint: '#FEF3C7', ink: '#78350F' },
    quiet: { tint: '#F1F5F9', ink: '#475569' },
    error: { tint: '#FEE2E2', ink: '#B00020' },
  },
};

const DARK: typeof LIGHT = {
  background: '#0F172A',
  surface: '#1E293B',
  text: '#F1F5F9',
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  border: '#334155',
  outline: '#94A3B8',
  inverseSurface: '#F1F5F9',
  inverseText: '#0F172A',
  inversePrimary: '#0F766E',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  tones: {
    accent: { tint: '#134E4A', ink: '#99F6E4' },
    soon: { tint: '#422006', ink: '#FDE68A' },
    quiet: { tint: '#334155', ink: '#CBD5E1' },
    error: { tint: '#450A0A', ink: '#FCA5A5' },
  },
};

/** Spelled out in full, since importing Paper's own theme would bundle every Paper component. */
function createTheme(scheme: Scheme, palette: typeof LIGHT): AppTheme {
  const { background, surface, text, primary, onPrimary, border, tones } = palette;
  const dark = scheme === 'dark';
  return {
    version: 3,
    isV3: true,
    // Paper multiplies it: by 4 for the floating button.
    roundness: 4,
    animation: { scale: 1 },
    scheme,
    dark,
    tones,
    fonts: TYPE_SCALE,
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
      surfaceVariant: tones.quiet.tint,
      onSurfaceVariant: tones.quiet.ink,
      surfaceDisabled: tones.quiet.tint,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: border,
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
      colors: { primary, background, text, border, card: surface, notification: tones.error.ink },
    },
  };
}

export const APP_THEMES: Record<Scheme, AppTheme> = {
  light: createTheme('light', LIGHT),
  dark: createTheme('dark', DARK),
};
