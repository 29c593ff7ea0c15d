import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../domain/day';
import { isBought, isGiven } from '../../domain/gifts';
import { getTimestampDay, type GiftIdea, type ImportantDate } from '../../domain/records';
import { capitalize, splitLinks } from '../../domain/text';
import { useActions, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { formatBoughtDay, formatRecentMonth, joinWithDots } from '../../i18n/phrases';
import type { Translator } from '../../i18n/translator';
import { space } from '../../theme/tokens';
import { CheckRow } from '../controls/CheckRow';
import { Text } from '../controls/Text';
import { GiftMenu } from './GiftMenu';
import { RuledOutWarning } from './RuledOutWarning';

interface Props {
  gift: GiftIdea;
  /** The date that the row is listed under, which a tick counts for. */
  date: ImportantDate | null;
  onTick?: () => void;
}

function formatStatus(translator: Translator, { gift, date }: Props, today: Day): string {
  const { t } = translator;
  const details = splitLinks(gift.details).prose;
  if (gift.boughtFor !== null) {
    return joinWithDots(formatBoughtDay(translator, gift.boughtFor, date !== null), details);
  }
  if (gift.dateId === date?.id) return details;
  const notedDay = getTimestampDay(gift.createdAt);
  const noted =
    notedDay && t('gifts.notedIn', { month: formatRecentMonth(translator, notedDay, today) });
  return date
    ? joinWithDots(t('gifts.anyOccasion'), details || noted)
    : details || capitalize(noted ?? '');
}

export function GiftRow(props: Props): ReactNode {
  const { gift, date, onTick } = props;
  const { setGiftBought } = useActions();
  const today = useToday();
  const status = formatStatus(useTranslator(), props, today);
  const links = splitLinks(gift.details).links.join('\n');

  return (
    <View>
      <CheckRow
        text={gift.text}
        checked={isBought(gift)}
        isMuted={isGiven(gift, today)}
        onChange={(bought) => {
          onTick?.();
          setGiftBought(gift, bought, date);
        }}
        trailing={<GiftMenu gift={gift} />}
      >
        {status !== '' && (
          <Text muted numberOfLines={3}>
            {status}
          </Text>
        )}
        <RuledOutWarning gift={gift} />
      </CheckRow>
      {/* Outside the checkbox, so that a long press selects the link instead of ticking the gift. */}
      {links !== '' && (
        <Text selectable numberOfLines={2} variant="caption" muted style={styles.links}>
          {links}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginLeft: 52, marginRight: space.lg, marginBottom: space.md },
});
