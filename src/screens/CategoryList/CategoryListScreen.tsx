import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, type Action } from '../../components/Button';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { GroupSlice } from '../../components/Panel';
import { notebookScreen, type ParamsOf } from '../../components/screen/recordScreens';
import { listBody, Screen } from '../../components/screen/Screen';
import { occurrencesOf } from '../../domain/occurrence';
import { CERTAINTIES, type Certainty, type Notebook } from '../../domain/records';
import { useChildren } from '../../hooks/records';
import { useToday, useWords } from '../../hooks/runtime';
import { space } from '../../theme/tokens';
import { entryKey, EntryRow } from './EntryRow';

type Params = ParamsOf<'CategoryList'>;

const FILTERS = ['all', ...CERTAINTIES] as const;

function CategoryList({
  notebook,
  notebookId,
  category,
}: Params & { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const today = useToday();
  const [filter, setFilter] = useState<Certainty | 'all'>('all');
  const dates = useChildren('dates', notebookId);
  const notes = useChildren('notes', notebookId).filter((note) => note.category === category);

  const isDates = category === 'dates';
  // Newest first, so that a note he has just saved is in sight.
  const shownNotes = notes
    .filter((note) => filter === 'all' || note.certainty === filter)
    .reverse();
  const entries = [...(isDates ? occurrencesOf(dates, today) : []), ...shownNotes];
  const isEmpty = entries.length === 0 && notes.length === 0;

  const add: Action = {
    label: t(isDates ? 'dates.add' : 'categoryList.add'),
    onPress() {
      setFilter('all');
      if (isDates) navigation.navigate('DateEditor', { notebookId });
      else navigation.navigate('NoteEditor', { notebookId, category });
    },
  };

  const filters = (
    <Choices
      look="chips"
      label={t('categoryList.filter')}
      options={FILTERS}
      value={filter}
      labelOf={(option) => t(option === 'all' ? 'categoryList.all' : `certainties.${option}`)}
      onChange={setFilter}
    />
  );

  const emptyState =
    isEmpty || filter === 'all' ? (
      <EmptyState
        icon={CATEGORY_ICONS[category]}
        title={t(`categoryList.hints.${category}`, { name: notebook.name })}
        body={t(`categoryList.hintBodies.${category}`, { name: notebook.name })}
      >
        <Button filled icon="plus" {...add} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="filter-variant"
        title={t('categoryList.noMatch', { label: t(`certainties.${filter}`) })}
        body={t('categoryList.noMatchBody')}
      >
        <Button label={t('categoryList.showAll')} onPress={() => setFilter('all')} />
      </EmptyState>
    );

  return (
    <Screen
      title={t(isDates ? 'categoryList.datesTitle' : `categories.${category}`)}
      add={isEmpty ? undefined : add}
    >
      <GestureHandlerRootView>
        <FlatList
          {...listBody}
          data={entries}
          keyExtractor={entryKey}
          renderItem={({ item, index }) => (
            <GroupSlice index={index} count={entries.length}>
              <EntryRow entry={item} />
            </GroupSlice>
          )}
          ListHeaderComponent={notes.length > 0 ? filters : null}
          ListHeaderComponentStyle={styles.filters}
          ListEmptyComponent={emptyState}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

export const CategoryListScreen = notebookScreen<Params>(CategoryList);

const styles = StyleSheet.create({ filters: { marginBottom: space.md } });
