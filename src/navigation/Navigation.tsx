import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SortingSheet } from '../components/notes/SortingSheet';
import { DeliveryGuideOffer } from '../components/reminders/DeliveryGuide';
import { useAppTheme } from '../hooks/theme';
import { RestoreDialog } from '../screens/Restore/RestoreDialog';
import { useDeletedRouteCleanup } from './deletedRoutes';
import { RootStack } from './RootStack';
import type { StackRoutes } from './routes';
import { useReminderTap } from './useReminderTap';

/** A component of its own, so that a data change does not render the navigator again. */
function NavigationEffects({
  navigation,
}: {
  navigation: NavigationContainerRef<StackRoutes>;
}): ReactNode {
  useDeletedRouteCleanup(navigation);
  useReminderTap(navigation);
  return null;
}

export function Navigation(): ReactNode {
  const theme = useAppTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setReady] = useState(false);

  return (
    <NavigationContainer ref={navigation} theme={theme.navigation} onReady={() => setReady(true)}>
      <RootStack />
      {isReady && <NavigationEffects navigation={navigation} />}
      <SortingSheet />
      <RestoreDialog />
      <DeliveryGuideOffer />
    </NavigationContainer>
  );
}
