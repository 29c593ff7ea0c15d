import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ReducedMotionContext, useSystemReducedMotion } from '../hooks/motion';
import { useSetting } from '../hooks/records';
import { APP_THEMES } from '../theme/themes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const reducedMotion = useSystemReducedMotion();
  const theme = APP_THEMES[choice === 'system' ? systemScheme : choice];

  useEffect(() => {
    // The keyboard, pickers and share sheet follow his choice too. A browser has no such call.
    Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  return (
    <ReducedMotionContext value={reducedMotion}>
      {/* Paper also provides the safe-area insets. */}
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <View style={[styles.ground, { backgroundColor: theme.colors.background }]}>
          {children}
        </View>
      </PaperProvider>
    </ReducedMotionContext>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
