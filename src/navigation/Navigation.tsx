import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { DeliveryGuide } from '../components/DeliveryGuide';
import { useActions, useAppState, useRuntime } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { RestoreDialog } from '../screens/RestoreDialog';
import { RootStack } from './RootStack';
import type { StackRoutes } from './routes';

/** Shown once, as soon as there is a reminder that the system could hold back. */
function DeliveryGuideOffer(): ReactNode {
  const { reminders } = useRuntime().services;
  const { changeSettings } = useActions();
  const isDue = useAppState(
    ({ data, permission }) =>
      permission === 'granted' && data.dates.length > 0 && !data.settings.deliveryGuideOffered,
  );
  if (!isDue || !reminders.needsDeliveryGuide()) return null;
  return <DeliveryGuide onClose={() => changeSettings({ deliveryGuideOffered: true })} />;
}

export function Navigation(): ReactNode {
  const theme = useAppTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const { takeTappedDate } = useActions();
  const tapped = useAppState((state) => state.tapped);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || !tapped) return;
    const dateId = takeTappedDate();
    const current = navigation.getCurrentRoute();
    if (dateId === null) {
      navigation.navigate('Tabs', { screen: 'Notebooks' }, { pop: true });
    } else if (current?.name !== 'DateDetail' || current.params.dateId !== dateId) {
      // On top of whatever is open, so that a half-written note is still there when he goes back.
      navigation.dispatch(StackActions.push('DateDetail', { dateId }));
    }
  }, [ready, tapped, navigation, takeTappedDate]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme.navigation}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <RootStack />
      <RestoreDialog />
      <DeliveryGuideOffer />
    </NavigationContainer>
  );
}
