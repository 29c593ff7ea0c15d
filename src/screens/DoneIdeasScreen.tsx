import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/controls/EmptyState';
import { Row } from '../components/controls/Row';
import { GroupedList } from '../components/screen/GroupedList';
import { withNotebook, type ParamsOf } from '../components/screen/recordScreens';
import { Screen } from '../components/screen/Screen';
import { getMonthStart } from '../domain/day';
import { getDoneDay, listDoneIdeas } from '../domain/ideas/history';
import { groupByKey } from '../domain/lists';
import type { Notebook } from '../domain/records';
import { useNotebookRecords } from '../hooks/records';
import { useAppTheme } from '../hooks/theme';
import { useTranslator } from '../hooks/translator';

function DoneIdeas({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useTranslator();
  const { colors } = useAppTheme();
  const ideas = listDoneIdeas(useNotebookRecords('ideas', notebook.id));
  const months = groupByKey(ideas, (idea) => getMonthStart(getDoneDay(idea)));

  return (
    <Screen title={t('doneIdeas.title')}>
      <GroupedList
        groups={[...months].map(([key, items]) => ({
          key,
          items,
          title: format.dayWithYear(key, 'month'),
        }))}
        getKey={({ id }) => id}
        renderRow={(idea) => (
          <Row
            icon="check-circle"
            iconColor={colors.primary}
            title={idea.text}
            subtitle={format.day(getDoneDay(idea), 'short')}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('doneIdeas.none')}
            body={t('doneIdeas.noneBody', { name: notebook.name })}
          >
            <Button filled label={t('doneIdeas.seeIdea')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export const DoneIdeasScreen = withNotebook<ParamsOf<'DoneIdeas'>>(DoneIdeas);
