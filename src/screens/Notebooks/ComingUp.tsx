import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { giftListOf } from '../../domain/gifts';
import { nameToAdd } from '../../domain/names';
import { upcomingOf, type Occurrence } from '../../domain/occurrence';
import type { GiftIdea } from '../../domain/records';
import { isComingUp } from '../../domain/reminders/firings';
import { useChildren, useSurprisePlan } from '../../hooks/records';
import { useAppState, useToday, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { countdownSentence, dotted, withName } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';
import { space } from '../../theme/tokens';

/** More than this would push every notebook off the screen. */
const SHOWN_AT_FIRST = 3;

function giftState({ t }: Words, gifts: readonly GiftIdea[]): string {
  const toBuy = gifts.filter((gift) => !gift.bought).length;
  if (toBuy > 0) return t('notebooks.giftsToBuy', { count: toBuy });
  return t(gifts.length > 0 ? 'notebooks.giftsReady' : 'notebooks.noGifts', {
    count: gifts.length,
  });
}

function ComingUpCard({ date, daysLeft }: Occurrence): ReactNode {
  const navigation = useNavigation();
  const words = useWords();
  const tone = useAppTheme().tones.soon;
  const name = useAppState((state) => nameToAdd(date, state.data.notebooks));
  const { current } = giftListOf(useChildren('gifts', date.id), date, useToday());
  const { done, total } = useSurprisePlan(date);

  return (
    <Panel tone={tone} style={styles.card}>
      <Row
        bold
        chevron
        icon="gift-outline"
        color={tone.ink}
        title={withName(name, countdownSentence(words, date.title, daysLeft))}
        subtitle={dotted(
          giftState(words, current),
          total > 0 && words.t('notebooks.plan', { done, total }),
        )}
        onPress={() => navigation.navigate('DateDetail', { dateId: date.id })}
      />
    </Panel>
  );
}

/** Repeats what the reminders say, since a phone that is switched off loses them. */
export function ComingUp(): ReactNode {
  const { t } = useWords();
  const dates = useAppState((state) => state.data.dates);
  const comingUp = upcomingOf(dates, useToday()).filter(isComingUp);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const hidden = comingUp.length - limit;

  return (
    <>
      {comingUp.slice(0, limit).map((occurrence) => (
        <ComingUpCard key={occurrence.date.id} {...occurrence} />
      ))}
      {hidden > 0 && (
        <Button
          label={t('notebooks.moreComingUp', { count: hidden })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
