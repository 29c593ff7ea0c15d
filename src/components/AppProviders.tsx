import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { ReducedMotionContext, useSystemReducedMotion } from '../hooks/motion';
import { useSetting } from '../hooks/records';
import { useAppState, useRuntime } from '../hooks/runtime';
import { TranslatorContext } from '../hooks/translator';
import { createTheme } from '../theme/themes';
import { DialogHost } from './controls/DialogHost';
import { TapGuard } from './controls/TapGuard';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { setSystemTheme } = useRuntime().services;
  const translator = useAppState((state) => state.translator);
  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const reducedMotion = useSystemReducedMotion();
  const theme = createTheme(themeSetting === 'system' ? systemScheme : themeSetting, fontScale);

  useEffect(() => setSystemTheme(themeSetting), [setSystemTheme, themeSetting]);

  return (
    <TranslatorContext value={translator}>
      <ReducedMotionContext value={reducedMotion}>
        <KeyboardProvider>
          <TapGuard>
            {/* Paper also provides the safe-area insets. */}
            <PaperProvider theme={theme}>
              <StatusBar style={theme.dark ? 'light' : 'dark'} />
              <DialogHost>{children}</DialogHost>
            </PaperProvider>
          </TapGuard>
        </KeyboardProvider>
      </ReducedMotionContext>
    </TranslatorContext>
  );
}
