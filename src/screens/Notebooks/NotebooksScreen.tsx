import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ReminderNotice } from '../../components/ReminderNotice';
import { listBody, Screen } from '../../components/screen/Screen';
import { sortedBy } from '../../domain/lists';
import { useAppState, useWords } from '../../hooks/runtime';
import { space } from '../../theme/tokens';
import { ComingUp } from './ComingUp';
import { DamageNotice } from './DamageNotice';
import { NotebookCard } from './NotebookCard';
import { Welcome } from './Welcome';

function Alerts(): ReactNode {
  const hasDates = useAppState((state) => state.data.dates.length > 0);
  return (
    <View style={styles.alerts}>
      <DamageNotice />
      {hasDates && <ReminderNotice />}
      <ComingUp />
      {/* Earns a gap above the first card only when something stands here. */}
      <View />
    </View>
  );
}

const Gap = (): ReactNode => <View style={styles.gap} />;

export function NotebooksScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const notebooks = useAppState((state) => state.data.notebooks);
  const addPerson = (): void => navigation.navigate('NotebookSettings', {});

  return (
    <Screen
      isTab
      title={t('tabs.Notebooks')}
      add={notebooks.length > 0 ? { label: t('notebooks.add'), onPress: addPerson } : undefined}
    >
      <FlatList
        // The first cards must not inherit how far the welcome was scrolled.
        key={String(notebooks.length === 0)}
        {...listBody}
        initialNumToRender={4}
        data={sortedBy(notebooks, (notebook) => notebook.sortIndex)}
        renderItem={({ item }) => <NotebookCard notebook={item} />}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={Alerts}
        ListEmptyComponent={<Welcome onAddPerson={addPerson} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ alerts: { gap: space.md }, gap: { height: space.md } });
