import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './components/AppProviders';
import { ICON_FONT } from './components/controls/Icon';
import { RuntimeContext, useAppState, useRuntime } from './hooks/runtime';
import { Navigation } from './navigation/Navigation';
import { StoppedScreen } from './screens/StoppedScreen';
import type { Services } from './services';
import { createRuntime } from './store/runtime';
import { TEXT_FONTS } from './theme/fonts';

// The splash stays until the first screen is drawn, so nothing blank shows between them.
void SplashScreen.preventAutoHideAsync();

function FirstScreen(): ReactNode {
  const { refresh, logError } = useRuntime();
  const status = useAppState((state) => state.status);
  const [fontsLoaded, fontError] = useFonts({ ...TEXT_FONTS, ...ICON_FONT });
  const canDraw = status !== 'loading' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (fontError) logError('load fonts', fontError);
  }, [fontError, logError]);

  useEffect(() => {
    if (!canDraw) return;
    let afterPaint: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      SplashScreen.hide();
      afterPaint = setTimeout(refresh, 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(afterPaint);
    };
  }, [canDraw, refresh]);

  if (!canDraw) return null;
  return (
    <AppProviders>
      <ErrorBoundary
        onError={(error) => logError('render screen', error)}
        fallbackRender={({ resetErrorBoundary }) => (
          <StoppedScreen cause="crashed" onRetry={resetErrorBoundary} />
        )}
      >
        {status === 'ready' ? <Navigation /> : <StoppedScreen cause={status} />}
      </ErrorBoundary>
    </AppProviders>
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
