const LIGHT = {
  background: '#F1ECE6',
  surface: '#FFFCF7',
  text: '#221C2E',
  divider: '#DDD5CB',
  outline: '#7C7589',
  primary: '#2E6A4E',
  onPrimary: '#FFFFFF',
  inverseSurface: '#2A2343',
  inverseText: '#F6F1E8',
  inversePrimary: '#86C9A3',
  backdrop: 'rgba(34, 28, 46, 0.4)',
  tones: {
    accent: { tint: '#DCEADF', ink: '#1E4A35' },
    soon: { tint: '#F5E3C3', ink: '#7A4700' },
    neutral: { tint: '#E7E0D7', ink: '#5F5870' },
    error: { tint: '#F9DEDC', ink: '#B3261E' },
  },
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  background: '#1B1630',
  surface: '#2A2343',
  text: '#F6F1E8',
  divider: '#40385F',
  outline: '#8F89A8',
  primary: '#86C9A3',
  onPrimary: '#14251C',
  inverseSurface: '#F6F1E8',
  inverseText: '#221C2E',
  inversePrimary: '#2E6A4E',
  backdrop: 'rgba(9, 6, 20, 0.7)',
  tones: {
    accent: { tint: '#2B4A46', ink: '#BFE3CD' },
    soon: { tint: '#463A3C', ink: '#F0B85A' },
    neutral: { tint: '#383058', ink: '#B3AEC6' },
    error: { tint: '#522B3F', ink: '#F2B8B5' },
  },
};

export const PALETTES = { light: LIGHT, dark: DARK };
