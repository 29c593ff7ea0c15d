import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, type Action } from '../../components/controls/Button';
import { Choices } from '../../components/controls/Choices';
import { EmptyState } from '../../components/controls/EmptyState';
import { GroupSlice } from '../../components/controls/Panel';
import { CATEGORY_ICONS } from '../../components/notes/categoryIcons';
import { withNotebook, type ParamsOf } from '../../components/screen/recordScreens';
import { Screen } from '../../components/screen/Screen';
import { LIST_PROPS } from '../../components/screen/scrolling';
import { listOccurrences } from '../../domain/occurrence';
import { CERTAINTIES, type Certainty, type Notebook } from '../../domain/records';
import { useNotebookRecords } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { joinWithDots } from '../../i18n/phrases';
import { space } from '../../theme/tokens';
import { EntryRow, getEntryKey } from './EntryRow';

type Params = ParamsOf<'CategoryList'>;

const FILTERS = ['all', ...CERTAINTIES] as const;

function CategoryList({
  notebook,
  notebookId,
  category,
}: Params & { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const today = useToday();
  const [filter, setFilter] = useState<Certainty | 'all'>('all');
  const dates = useNotebookRecords('dates', notebookId);
  const notes = useNotebookRecords('notes', notebookId).filter(
    (note) => note.category === category,
  );

  const isDates = category === 'dates';
  // Newest first, so that a note that was just saved is visible.
  const shownNotes = notes
    .filter((note) => filter === 'all' || note.certainty === filter)
    .reverse();
  const entries = [...(isDates ? listOccurrences(dates, today) : []), ...shownNotes];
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
      label={t('categoryList.filter')}
      options={FILTERS}
      value={filter}
      getLabel={(option) => t(option === 'all' ? 'categoryList.all' : `certainties.${option}`)}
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
      title={joinWithDots(notebook.name, t(`categories.${category}`))}
      add={isEmpty ? undefined : add}
    >
      <GestureHandlerRootView>
        <FlatList
          {...LIST_PROPS}
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={({ item, index }) => (
            <GroupSlice index={index} count={entries.length}>
              <EntryRow entry={item} personName={notebook.name} />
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

export const CategoryListScreen = withNotebook<Params>(CategoryList);

const styles = StyleSheet.create({ filters: { marginBottom: space.sm } });
