import { useNavigation } from '@react-navigation/native';
import type { ComponentType, FunctionComponent, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ImportantDate, Notebook } from '../../domain/records';
import { useRecord } from '../../hooks/records';
import { useWords } from '../../hooks/runtime';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { blocksBody, Screen } from './Screen';

export type ParamsOf<Name extends keyof ReactNavigation.RootParamList> =
  ReactNavigation.RootParamList[Name];

export interface RouteProps<Params> {
  route: { params: Params };
}

function GoneScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <Screen title={t('common.gone')}>
      <ScrollView {...blocksBody}>
        <EmptyState icon="trash-can-outline" title={t('common.gone')} body={t('common.goneHint')}>
          <Button filled label={t('common.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

/** Routes carry ids only. This looks the notebook up, and says so if it has been deleted. */
export function notebookScreen<Params extends { notebookId: string }>(
  Content: ComponentType<Params & { notebook: Notebook }>,
): FunctionComponent<RouteProps<Params>> {
  return function NotebookScreen({ route: { params } }) {
    const notebook = useRecord('notebooks', params.notebookId);
    return notebook ? <Content {...params} notebook={notebook} /> : <GoneScreen />;
  };
}

/** The same for a screen about a date. */
export function dateScreen<Params extends { dateId: string }>(
  Content: ComponentType<Params & { date: ImportantDate }>,
): FunctionComponent<RouteProps<Params>> {
  return function DateScreen({ route: { params } }) {
    const date = useRecord('dates', params.dateId);
    return date ? <Content {...params} date={date} /> : <GoneScreen />;
  };
}
