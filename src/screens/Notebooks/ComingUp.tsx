import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { getDateIcon } from '../../components/dates/dateIcons';
import { listComingUp, type AgendaItem } from '../../domain/agenda';
import { useGiftSummary, useSurprisePlan } from '../../hooks/records';
import { useAppState, useToday } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useTruncatedList } from '../../hooks/useTruncatedList';
import { formatCountdownSentence, formatGiftSummary, joinWithDots } from '../../i18n/phrases';
import { space } from '../../theme/tokens';
import { useOpenAgendaItem } from './useOpenAgendaItem';

/** More than this would push every notebook off the screen. */
const INITIAL_CARD_COUNT = 3;

function ComingUpCard({ item }: { item: AgendaItem }): ReactNode {
  const translator = useTranslator();
  const tone = useAppTheme().tones.soon;
  const [{ date, daysLeft }] = item;
  const { title, names, openItem, sheet } = useOpenAgendaItem(item);
  const gifts = useGiftSummary(date);
  const { done, total } = useSurprisePlan(date);

  return (
    <Panel tone={tone} style={styles.card}>
      <Row
        bold
        chevron
        icon={gifts ? 'gift-outline' : getDateIcon(date)}
        color={tone.ink}
        title={formatCountdownSentence(translator, title, daysLeft)}
        subtitle={
          names ||
          joinWithDots(
            gifts && formatGiftSummary(translator, gifts),
            total > 0 && translator.t('notebooks.plan', { done, total }),
          )
        }
        onPress={openItem}
      />
      {sheet}
    </Panel>
  );
}

/** Repeats what the reminders say, since a phone that is switched off loses them. */
export function ComingUp(): ReactNode {
  const { t } = useTranslator();
  const dates = useAppState((state) => state.data.dates);
  const { visibleItems, nextCount, showMore } = useTruncatedList(
    listComingUp(dates, useToday()),
    INITIAL_CARD_COUNT,
  );

  return (
    <>
      {visibleItems.map((item) => (
        <ComingUpCard key={item[0].date.id} item={item} />
      ))}
      {nextCount > 0 && (
        <Button label={t('notebooks.moreComingUp', { count: nextCount })} onPress={showMore} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
