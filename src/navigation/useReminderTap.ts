import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCloseAllDialogs } from '../components/controls/DialogHost';
import { useActions, useAppState } from '../hooks/runtime';
import type { StackRoutes } from './routes';

/** Opens the date of a tapped reminder. */
export function useReminderTap(navigation: NavigationContainerRef<StackRoutes>): void {
  const { takeTappedDate } = useActions();
  const closeAllDialogs = useCloseAllDialogs();
  const tapped = useAppState((state) => state.tapped);

  useEffect(() => {
    if (!tapped) return;
    closeAllDialogs();
    const dateId = takeTappedDate();
    const current = navigation.getCurrentRoute();
    if (dateId === null) {
      navigation.navigate('Tabs', { screen: 'Notebooks' }, { pop: true });
    } else if (current?.name !== 'DateDetail' || current.params.dateId !== dateId) {
      // Pushed onto the stack, so that an open editor keeps its draft.
      navigation.dispatch(StackActions.push('DateDetail', { dateId }));
    }
  }, [tapped, navigation, takeTappedDate, closeAllDialogs]);
}
