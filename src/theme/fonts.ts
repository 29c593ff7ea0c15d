import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_500Medium } from '@expo-google-fonts/anuphan/500Medium';
import { Maitree_500Medium } from '@expo-google-fonts/maitree/500Medium';
import type { MD3Theme } from 'react-native-paper';

export const TEXT_FONTS = { Anuphan_400Regular, Anuphan_500Medium, Maitree_500Medium };

// A smaller `lineRatio` clips Thai tone marks. Large serif text grows less, so that words still fit.
const SERIF = { fontFamily: 'Maitree_500Medium', lineRatio: 1.65, maxScale: 1.5 } as const;
const REGULAR = { fontFamily: 'Anuphan_400Regular', lineRatio: 1.5, maxScale: 2 } as const;
const MEDIUM = { ...REGULAR, fontFamily: 'Anuphan_500Medium' } as const;

const TYPE_SCALE = {
  display: { ...SERIF, fontSize: 38, maxScale: 1.1 },
  title: { ...SERIF, fontSize: 26, maxScale: 1.25 },
  heading: { ...SERIF, fontSize: 20 },
  body: { ...REGULAR, fontSize: 16 },
  bodySmall: { ...REGULAR, fontSize: 14 },
  caption: { ...REGULAR, fontSize: 12 },
  label: { ...MEDIUM, fontSize: 16 },
  labelSmall: { ...MEDIUM, fontSize: 14 },
  /** For labels that share one row in equal columns. */
  tab: { ...MEDIUM, fontSize: 13, maxScale: 1.3 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
type FontStyle = MD3Theme['fonts']['bodyLarge'];

/**
 * Scales the size and the line height by one factor. Android 14 scales them separately, so text
 * that uses this style must set `allowFontScaling` to false.
 */
export function getFontStyle(variant: TextVariant, fontScale = 1): FontStyle {
  const { fontFamily, fontSize, lineRatio, maxScale } = TYPE_SCALE[variant];
  const scaledSize = fontSize * Math.min(fontScale, maxScale);
  return {
    fontFamily,
    fontSize: scaledSize,
    lineHeight: Math.ceil(scaledSize * lineRatio),
    letterSpacing: 0,
    // Each file is one weight. Asking for another makes Android fall back to the system font.
    fontWeight: '400',
  };
}

export const PAPER_FONTS: MD3Theme['fonts'] = {
  displayLarge: getFontStyle('display'),
  displayMedium: getFontStyle('display'),
  displaySmall: getFontStyle('display'),
  headlineLarge: getFontStyle('title'),
  headlineMedium: getFontStyle('title'),
  headlineSmall: getFontStyle('title'),
  titleLarge: getFontStyle('heading'),
  titleMedium: getFontStyle('label'),
  titleSmall: getFontStyle('labelSmall'),
  labelLarge: getFontStyle('label'),
  labelMedium: getFontStyle('labelSmall'),
  labelSmall: getFontStyle('tab'),
  bodyLarge: getFontStyle('body'),
  bodyMedium: getFontStyle('bodySmall'),
  bodySmall: getFontStyle('caption'),
  default: getFontStyle('body'),
};
