import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { ListName, Lists } from '../domain/collections';
import { useAppState } from '../hooks/runtime';
import type { StackRoutes } from './routes';

const LIST_BY_PARAM: Record<string, ListName> = {
  notebookId: 'notebooks',
  dateId: 'dates',
  noteId: 'notes',
  giftId: 'gifts',
  stepId: 'steps',
};

function hasAllRecords(params: object | undefined, lists: Lists): boolean {
  return Object.entries(params ?? {}).every(([param, id]) => {
    const listName = LIST_BY_PARAM[param];
    return !listName || id === undefined || lists[listName].some((record) => record.id === id);
  });
}

/** Unmounts a screen, and with it its leave guard, as soon as a record in `params` is deleted. */
export function WhileRecordsExist({
  params,
  children,
}: {
  params: object | undefined;
  children: ReactNode;
}): ReactNode {
  return useAppState((state) => hasAllRecords(params, state.data)) && children;
}

/** Removes every route whose record has been deleted, wherever it is in the stack. */
export function useDeletedRouteCleanup(navigation: NavigationContainerRef<StackRoutes>): void {
  const data = useAppState((state) => state.data);

  useEffect(() => {
    const state = navigation.getRootState();
    if (!state) return;
    const routes = state.routes.filter(({ params }) => hasAllRecords(params, data));
    if (routes.length === state.routes.length) return;
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [navigation, data]);
}
