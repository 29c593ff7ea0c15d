import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { DialogHost } from './components/DialogHost';
import { ThemeProvider } from './components/ThemeProvider';
import { RuntimeContext, useAppState, useRuntime } from './hooks/runtime';
import { Navigation } from './navigation/Navigation';
import { StoppedScreen } from './screens/StoppedScreen';
import type { Services } from './services';
import { createRuntime } from './store/runtime';
import { FONT_FILES } from './theme/fonts';

// The splash stays until the first screen is drawn, so nothing blank shows between them.
void SplashScreen.preventAutoHideAsync();

function FirstScreen(): ReactNode {
  const { catchUp } = useRuntime();
  const status = useAppState((state) => state.status);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const canDraw = status !== 'loading' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (!canDraw) return;
    let afterPaint: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      SplashScreen.hide();
      afterPaint = setTimeout(catchUp, 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(afterPaint);
    };
  }, [canDraw, catchUp]);

  if (!canDraw) return null;
  return (
    <ThemeProvider>
      <DialogHost>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <StoppedScreen cause="crashed" onRetry={resetErrorBoundary} />
          )}
        >
          {status === 'ready' ? <Navigation /> : <StoppedScreen cause={status} />}
        </ErrorBoundary>
      </DialogHost>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <FirstScreen />
    </RuntimeContext>
  );
}
