import { useTheme } from 'react-native-paper';
import { findPaletteColor, type Tone } from '../domain/colors';
import type { AppTheme } from '../theme/themes';

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();

export function useNotebookTone(color: string): Tone {
  const { scheme } = useAppTheme();
  return findPaletteColor(color)[scheme];
}
