import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { Input } from '../../components/controls/Input';
import { Panel } from '../../components/controls/Panel';
import { GroupedList } from '../../components/screen/GroupedList';
import type { ParamsOf, RouteProps } from '../../components/screen/recordScreens';
import { Screen } from '../../components/screen/Screen';
import { selectByNotebook } from '../../domain/indexes';
import type { Notebook } from '../../domain/records';
import { searchRecords } from '../../domain/search';
import { isBlank, TEXT_LIMITS, truncateText } from '../../domain/text';
import { useNotebooks, useRecord } from '../../hooks/records';
import { useTranslator } from '../../hooks/translator';
import { radius, space } from '../../theme/tokens';
import { ResultRow } from './ResultRow';
import { useSearchableRecords } from './useSearchableRecords';

interface ResultsProps {
  query: string;
  /** Limits the search to one person. */
  scope: Notebook | undefined;
  onClearScope: () => void;
}

function SearchResults({ query, scope, onClearScope }: ResultsProps): ReactNode {
  const { t } = useTranslator();
  const notebooks = useNotebooks();
  const records = useSearchableRecords(scope?.id);
  const matches = searchRecords(records, query);
  const groups = notebooks.map(({ id, name }) => ({
    key: id,
    title: name,
    items: selectByNotebook(matches, id),
  }));

  return (
    <GroupedList
      groups={groups}
      getKey={({ id }) => id}
      renderRow={(record) => <ResultRow record={record} query={query} />}

      ListEmptyComponent={
        isBlank(query) ? (
          <EmptyState icon="magnify" title={t('search.start')} body={t('search.startBody')} />
        ) : (
          <EmptyState
            icon="magnify"
            title={t('search.none', { query: truncateText(query.trim(), TEXT_LIMITS.name) })}
            body={t('search.noneBody')}
          >
            {scope && <Button filled label={t('search.everyone')} onPress={onClearScope} />}
          </EmptyState>
        )
      }
    />
  );
}

export function SearchScreen({ route }: RouteProps<ParamsOf<'Search'>>): ReactNode {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const [notebookId, setNotebookId] = useState(route.params.notebookId);
  const scope = useRecord('notebooks', notebookId);

  const searchField = (
    <Panel style={styles.field}>
      <Input
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        label={t('search.title')}
        placeholder={scope ? t('search.inNotebook', { name: scope.name }) : t('search.title')}
        value={query}
        onChangeText={setQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('search.clear')} onPress={() => setQuery('')} />
      )}
    </Panel>
  );

  return (
    <Screen title={searchField}>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.results}>
        <SearchResults
          query={useDeferredValue(query)}
          scope={scope}
          onClearScope={() => setNotebookId(undefined)}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: space.md,
    borderRadius: radius.pill,
  },
  input: { flex: 1, paddingLeft: space.lg },
  results: { flex: 1 },
});
