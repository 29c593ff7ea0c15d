import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { Screen } from '../../components/screen/Screen';
import { LIST_PROPS, SCROLL_PROPS } from '../../components/screen/scrolling';
import { useNotebooks } from '../../hooks/records';
import { useAppState } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { selectLastNotebook } from '../../store/selectors';
import { space } from '../../theme/tokens';
import { BackupPrompt } from './BackupPrompt';
import { ComingUp } from './ComingUp';
import { DamageNotice } from './DamageNotice';
import { NotebookCard } from './NotebookCard';
import { RecentlyPassed } from './RecentlyPassed';
import { Welcome } from './Welcome';

function Alerts(): ReactNode {
  const usesReminders = useAppState(
    ({ data, schedulingFailed }) =>
      schedulingFailed || data.dates.length > 0 || data.settings.weeklyNudge,
  );
  return (
    <View style={styles.blocks}>
      <DamageNotice />
      {usesReminders && <ReminderNotice />}
      <ComingUp />
      <RecentlyPassed />
      <BackupPrompt />
      {/* Adds a gap above the first card only when an alert is rendered. */}
      <View />
    </View>
  );
}

const Gap = (): ReactNode => <View style={styles.gap} />;

export function NotebooksScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const notebooks = useNotebooks();
  const notebookId = useAppState(selectLastNotebook)?.id;
  const addPerson = (): void => navigation.navigate('NotebookSettings', {});

  if (!notebookId) {
    return (
      <Screen isTab title={t('tabs.Notebooks')}>
        <ScrollView {...SCROLL_PROPS}>
          <Alerts />
          <Welcome onAddPerson={addPerson} />
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      title={t('tabs.Notebooks')}
      actions={[
        {
          icon: 'magnify',
          label: t('search.title'),
          onPress: () => navigation.navigate('Search', {}),
        },
      ]}
      add={{
        label: t('categoryList.add'),
        onPress: () => navigation.navigate('NoteEditor', { notebookId }),
      }}
    >
      <FlatList
        {...LIST_PROPS}
        initialNumToRender={4}
        data={notebooks}
        renderItem={({ item }) => (
          <NotebookCard notebook={item} isOnlyPerson={notebooks.length === 1} />
        )}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={Alerts}
        ListFooterComponent={
          <Button
            icon="account-plus-outline"
            label={t('notebooks.add')}
            onPress={addPerson}
            style={styles.addPerson}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.block },
  gap: { height: space.block },
  addPerson: { alignSelf: 'flex-start', marginTop: space.block },
});
