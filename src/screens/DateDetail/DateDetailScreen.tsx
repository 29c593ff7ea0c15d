import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { ReminderNotice } from '../../components/ReminderNotice';
import { dateScreen, type ParamsOf } from '../../components/screen/recordScreens';
import { blocksBody, Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { giftListOf } from '../../domain/gifts';
import { nameToAdd } from '../../domain/names';
import { occurrenceOf } from '../../domain/occurrence';
import type { DateKind, ImportantDate } from '../../domain/records';
import { useChildren, useRecord } from '../../hooks/records';
import { useAppState, useToday, useWords } from '../../hooks/runtime';
import { useNotebookTone } from '../../hooks/theme';
import { countdown, countdownSentence, dotted, withName, yearsReached } from '../../i18n/phrases';
import { space } from '../../theme/tokens';
import { GiftIdeas } from './GiftIdeas';
import { GivenBefore } from './GivenBefore';
import { PlanCard } from './PlanCard';
import { ScheduledReminders } from './ScheduledReminders';
import { Sizes } from './Sizes';
import { useFollowGrowth } from './useFollowGrowth';

const KIND_ICONS: Record<DateKind, IconName> = {
  birthday: 'cake-variant-outline',
  anniversary: 'heart-multiple-outline',
  first_meeting: 'hand-wave-outline',
  other: 'calendar-star',
};

function Countdown({ date }: { date: ImportantDate }): ReactNode {
  const words = useWords();
  const tone = useNotebookTone(useRecord('notebooks', date.notebookId)?.color ?? '');
  const occurrence = occurrenceOf(date, useToday());
  const { day, daysLeft } = occurrence;

  return (
    <Panel tone={tone} style={styles.countdown}>
      <View style={styles.texts}>
        <Text
          variant="displaySmall"
          color={tone.ink}
          role="heading"
          aria-level={2}
          aria-label={countdownSentence(words, date.title, daysLeft)}
          allowFontScaling={false}
        >
          {countdown(words, daysLeft)}
        </Text>
        <Text variant="labelLarge" color={tone.ink}>
          {dotted(words.format.dayWithYear(day, 'long'), yearsReached(words, occurrence))}
        </Text>
      </View>
      <Icon name={KIND_ICONS[date.kind]} size={52} color={tone.ink} />
    </Panel>
  );
}

function DateDetail({ date }: { date: ImportantDate }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const name = useAppState((state) => nameToAdd(date, state.data.notebooks));
  const [scroller, followGrowth] = useFollowGrowth();
  const { given } = giftListOf(useChildren('gifts', date.id), date, useToday());
  const edit = (): void =>
    navigation.navigate('DateEditor', { notebookId: date.notebookId, dateId: date.id });

  return (
    <Screen
      title={withName(name, date.title)}
      edit={{ label: t('dateEditor.editTitle'), onPress: edit }}
    >
      <ScrollView {...blocksBody} {...scroller}>
        <Countdown date={date} />
        <ReminderNotice />
        <GiftIdeas date={date} onAdded={followGrowth} />
        <Sizes notebookId={date.notebookId} />
        <PlanCard date={date} />
        <ScheduledReminders date={date} />
        {given.length > 0 && <GivenBefore gifts={given} />}
      </ScrollView>
    </Screen>
  );
}

export const DateDetailScreen = dateScreen<ParamsOf<'DateDetail'>>(DateDetail);

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.screen },
  texts: { flex: 1 },
});
