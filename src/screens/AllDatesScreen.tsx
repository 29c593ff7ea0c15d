import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button, type Action } from '../components/Button';
import { DateRow } from '../components/DateRow';
import { EmptyState } from '../components/EmptyState';
import { OptionsSheet } from '../components/OptionsSheet';
import { GroupSlice } from '../components/Panel';
import { listBody, Screen } from '../components/screen/Screen';
import { Section } from '../components/Section';
import { monthOf, yearOf } from '../domain/day';
import { grouped, sortedBy } from '../domain/lists';
import { isPast, occurrencesOf } from '../domain/occurrence';
import { useAppState, useToday, useWords } from '../hooks/runtime';
import { space } from '../theme/tokens';

const PAST = 'past';

export function AllDatesScreen(): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const dates = useAppState((state) => state.data.dates);
  const notebooks = useAppState((state) => state.data.notebooks);
  const [choosingPerson, setChoosingPerson] = useState(false);

  const months = grouped(occurrencesOf(dates, useToday()), (occurrence) =>
    isPast(occurrence) ? PAST : occurrence.day.slice(0, 'YYYY-MM'.length),
  );
  const headingOf = (month: string): string =>
    month === PAST
      ? t('countdown.past')
      : `${format.monthName(monthOf(month))} ${format.year(yearOf(month))}`;

  const people = sortedBy(notebooks, (notebook) => notebook.sortIndex).map(
    ({ id, name }): Action => ({
      label: name,
      onPress: () => navigation.navigate('DateEditor', { notebookId: id }),
    }),
  );
  const [first, second] = people;
  const add: Action = first
    ? { label: t('dates.add'), onPress: second ? () => setChoosingPerson(true) : first.onPress }
    : {
        label: t('notebooks.addFirst'),
        onPress: () => navigation.navigate('NotebookSettings', {}),
      };

  return (
    <Screen isTab title={t('tabs.AllDates')} add={dates.length > 0 ? add : undefined}>
      <SectionList
        {...listBody}
        initialNumToRender={14}
        stickySectionHeadersEnabled={false}
        sections={[...months].map(([key, data]) => ({ key, data }))}
        keyExtractor={({ date }) => date.id}
        renderSectionHeader={({ section }) => (
          <Section title={headingOf(section.key)}>
            <View />
          </Section>
        )}
        renderSectionFooter={() => <View style={styles.sectionEnd} />}
        renderItem={({ item, index, section }) => (
          <GroupSlice index={index} count={section.data.length}>
            <DateRow amongOthers occurrence={item} />
          </GroupSlice>
        )}
        ListEmptyComponent={
          <EmptyState icon="calendar-heart" title={t('dates.none')} body={t('dates.noneBody')}>
            <Button filled icon="plus" {...add} />
          </EmptyState>
        }
      />
      {choosingPerson && (
        <OptionsSheet
          title={t('dates.whose')}
          options={people}
          onClose={() => setChoosingPerson(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionEnd: { height: space.md } });
