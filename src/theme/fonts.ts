import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_500Medium } from '@expo-google-fonts/anuphan/500Medium';
import { Anuphan_700Bold } from '@expo-google-fonts/anuphan/700Bold';
import type { MD3Theme } from 'react-native-paper';

export const FONT_FILES = { Anuphan_400Regular, Anuphan_500Medium, Anuphan_700Bold };

type TextStyle = MD3Theme['fonts']['bodyLarge'];

const style =
  (fontFamily: keyof typeof FONT_FILES) =>
  (fontSize: number): TextStyle => ({
    fontFamily,
    fontSize,
    // Any less clips Thai tone marks.
    lineHeight: fontSize * 1.5,
    letterSpacing: 0,
    // Each file is one weight. Asking for another makes Android fall back to the system font.
    fontWeight: '400',
  });

const regular = style('Anuphan_400Regular');
const medium = style('Anuphan_500Medium');
const bold = style('Anuphan_700Bold');

export const TYPE_SCALE: MD3Theme['fonts'] = {
  displayLarge: bold(56),
  displayMedium: bold(46),
  displaySmall: bold(38),
  headlineLarge: bold(32),
  headlineMedium: bold(26),
  headlineSmall: bold(24),
  titleLarge: bold(20),
  titleMedium: bold(18),
  titleSmall: bold(16),
  labelLarge: medium(16),
  labelMedium: medium(14),
  labelSmall: medium(12),
  bodyLarge: regular(16),
  bodyMedium: regular(14),
  bodySmall: regular(12),
  default: regular(16),
};
