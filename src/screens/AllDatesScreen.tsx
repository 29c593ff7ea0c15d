import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type Action } from '../components/controls/Button';
import { EmptyState } from '../components/controls/EmptyState';
import { DateRow } from '../components/dates/DateRow';
import { GroupedList } from '../components/screen/GroupedList';
import { Screen } from '../components/screen/Screen';
import { getMonthStart } from '../domain/day';
import { groupByKey } from '../domain/lists';
import { isPast, listOccurrences } from '../domain/occurrence';
import { useAppState, useToday } from '../hooks/runtime';
import { useTranslator } from '../hooks/translator';
import { selectLastNotebook } from '../store/selectors';

const PAST_KEY = 'past';

export function AllDatesScreen(): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useTranslator();
  const dates = useAppState((state) => state.data.dates);
  const notebookId = useAppState(selectLastNotebook)?.id;

  const months = groupByKey(listOccurrences(dates, useToday()), (occurrence) =>
    isPast(occurrence) ? PAST_KEY : getMonthStart(occurrence.day),
  );
  const groups = [...months].map(([key, items]) => ({
    key,
    items,
    title: key === PAST_KEY ? t('countdown.past') : format.dayWithYear(key, 'month'),
  }));
  const add: Action = notebookId
    ? { label: t('dates.add'), onPress: () => navigation.navigate('DateEditor', { notebookId }) }
    : {
        label: t('notebooks.addFirst'),
        onPress: () => navigation.navigate('NotebookSettings', {}),
      };

  return (
    <Screen isTab title={t('tabs.AllDates')} add={dates.length > 0 ? add : undefined}>
      <GroupedList
        groups={groups}
        getKey={({ date }) => date.id}
        renderRow={(occurrence) => <DateRow isAmongOthers occurrence={occurrence} />}
        ListEmptyComponent={
          <EmptyState icon="calendar-heart" title={t('dates.none')} body={t('dates.noneBody')}>
            <Button filled icon="plus" {...add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
