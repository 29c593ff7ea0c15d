import type { ComponentType, FunctionComponent } from 'react';
import type { ImportantDate, Notebook } from '../../domain/records';
import { useRecord } from '../../hooks/records';

export type ParamsOf<Name extends keyof ReactNavigation.RootParamList> =
  ReactNavigation.RootParamList[Name];

export interface RouteProps<Params> {
  route: { params: Params };
}

/** Routes carry ids only. `useDeletedRouteCleanup` removes a route whose record is deleted. */
export function withNotebook<Params extends { notebookId: string }>(
  Content: ComponentType<Params & { notebook: Notebook }>,
): FunctionComponent<RouteProps<Params>> {
  return function NotebookScreen({ route: { params } }) {
    const notebook = useRecord('notebooks', params.notebookId);
    return notebook && <Content {...params} notebook={notebook} />;
  };
}

export interface DateProps {
  date: ImportantDate;
  notebook: Notebook;
}

export function withDate<Params extends { dateId: string }>(
  Content: ComponentType<Params & DateProps>,
): FunctionComponent<RouteProps<Params>> {
  return function DateScreen({ route: { params } }) {
    const date = useRecord('dates', params.dateId);
    const notebook = useRecord('notebooks', date?.notebookId);
    return date && notebook && <Content {...params} date={date} notebook={notebook} />;
  };
}
