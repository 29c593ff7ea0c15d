import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/controls/Notice';
import { Panel } from '../../components/controls/Panel';
import { Text } from '../../components/controls/Text';
import { AddBirthdayButton } from '../../components/dates/AddBirthdayButton';
import { withNotebook, type ParamsOf } from '../../components/screen/recordScreens';
import { Screen } from '../../components/screen/Screen';
import { SCROLL_PROPS } from '../../components/screen/scrolling';
import { selectByNotebook } from '../../domain/indexes';
import type { ImportantDate, Note, Notebook } from '../../domain/records';
import { useAppState } from '../../hooks/runtime';
import { useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import { CategoryTiles } from './CategoryTiles';
import { DatesAndGifts } from './DatesAndGifts';
import { IdeaCard } from './IdeaCard';
import { ProgressRows } from './ProgressRows';
import { SortPrompt } from './SortPrompt';

function BirthdayPrompt({ notebook }: { notebook: Notebook }): ReactNode {
  const { t } = useTranslator();
  const tone = useNotebookTone(notebook.color);
  return (
    <Panel tone={tone} style={styles.birthday}>
      <Text variant="heading" color={tone.ink}>
        {t('home.startHere')}
      </Text>
      <Text color={tone.ink}>{t('categoryList.hintBodies.dates')}</Text>
      <AddBirthdayButton filled notebook={notebook} style={styles.birthdayButton} />
    </Panel>
  );
}

function NotebookHome({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const params = { notebookId: notebook.id };
  const isEmpty = useAppState(({ data }) =>
    [data.notes, data.dates].every(
      (list) => selectByNotebook<Note | ImportantDate>(list, notebook.id).length === 0,
    ),
  );
  const editNotebook = (): void => navigation.navigate('NotebookSettings', params);

  return (
    <Screen
      title={notebook.name}
      actions={[
        {
          icon: 'magnify',
          label: t('search.title'),
          onPress: () => navigation.navigate('Search', params),
        },
        { icon: 'pencil-outline', label: t('notebookEditor.editTitle'), onPress: editNotebook },
      ]}
      add={{
        label: t('categoryList.add'),
        onPress: () => navigation.navigate('NoteEditor', params),
      }}
    >
      <ScrollView {...SCROLL_PROPS}>
        {isEmpty && !notebook.recovered && <BirthdayPrompt notebook={notebook} />}
        {notebook.recovered ? (
          <Notice
            icon="account-question-outline"
            title={t('storage.unnamed')}
            body={t('storage.unnamedBody')}
            actions={[{ label: t('storage.giveName'), onPress: editNotebook }]}
          />
        ) : (
          <IdeaCard notebook={notebook} />
        )}
        <SortPrompt notebook={notebook} />
        <DatesAndGifts notebook={notebook} />
        <CategoryTiles notebook={notebook} />
        <ProgressRows notebook={notebook} />
      </ScrollView>
    </Screen>
  );
}

export const NotebookHomeScreen = withNotebook<ParamsOf<'NotebookHome'>>(NotebookHome);

const styles = StyleSheet.create({
  birthday: { padding: space.lg, paddingTop: space.md },
  birthdayButton: { alignSelf: 'flex-start', marginTop: space.md },
});
