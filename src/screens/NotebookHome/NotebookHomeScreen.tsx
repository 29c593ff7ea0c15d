import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateRow } from '../../components/DateRow';
import { Notice } from '../../components/Notice';
import { Panel, RowGroup } from '../../components/Panel';
import { Row } from '../../components/Row';
import { ScoreRing } from '../../components/ScoreRing';
import { notebookScreen, type ParamsOf } from '../../components/screen/recordScreens';
import { blocksBody, Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { upcomingOf } from '../../domain/occurrence';
import type { Notebook } from '../../domain/records';
import { isOpen, knowScore } from '../../domain/score';
import { useAnswers, useChildren } from '../../hooks/records';
import { useToday, useWords } from '../../hooks/runtime';
import { space } from '../../theme/tokens';
import { CategoryTiles } from './CategoryTiles';
import { IdeaCard } from './IdeaCard';

const NEXT_DATES_SHOWN = 3;

function ScoreCard({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const answers = useAnswers(notebook.id);
  const count = answers.filter(isOpen).length;
  return (
    <Panel>
      <Row
        chevron
        leading={<ScoreRing notebook={notebook} score={knowScore(answers)} />}
        title={t('home.score', { name: notebook.name })}
        subtitle={count > 0 ? t('home.openQuestions', { count }) : t('home.allAnswered')}
        onPress={() => navigation.navigate('Questions', { notebookId: notebook.id })}
      />
    </Panel>
  );
}

function NextDates({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const upcoming = upcomingOf(useChildren('dates', notebook.id), useToday());
  const addDate = (): void => navigation.navigate('DateEditor', { notebookId: notebook.id });
  return (
    <Section
      title={t('home.nextDates')}
      aside={
        <View style={styles.addDate}>
          <Button label={t('dates.add')} onPress={addDate} />
        </View>
      }
    >
      <RowGroup>
        {upcoming.slice(0, NEXT_DATES_SHOWN).map((occurrence) => (
          <DateRow key={occurrence.date.id} occurrence={occurrence} />
        ))}
        {upcoming.length === 0 && (
          <Row
            chevron
            icon="cake-variant-outline"
            title={t('categoryList.hints.dates', { name: notebook.name })}
            subtitle={t('categoryList.hintBodies.dates')}
            onPress={addDate}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function NotebookHome({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const edit = (): void => navigation.navigate('NotebookSettings', { notebookId: notebook.id });
  return (
    <Screen title={notebook.name} edit={{ label: t('notebookEditor.editTitle'), onPress: edit }}>
      <ScrollView {...blocksBody}>
        {notebook.recovered ? (
          <Notice
            icon="account-question-outline"
            title={t('storage.unnamed')}
            body={t('storage.unnamedBody')}
            actions={[{ label: t('storage.giveName'), onPress: edit }]}
          />
        ) : (
          <IdeaCard notebook={notebook} />
        )}
        <CategoryTiles notebookId={notebook.id} />
        <ScoreCard notebook={notebook} />
        <NextDates notebook={notebook} />
      </ScrollView>
    </Screen>
  );
}

export const NotebookHomeScreen = notebookScreen<ParamsOf<'NotebookHome'>>(NotebookHome);

const styles = StyleSheet.create({ addDate: { marginVertical: -10, marginRight: -space.md } });
