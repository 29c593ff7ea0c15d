import type { ReactNode } from 'react';
import { IconButton } from '../../components/controls/Button';
import { Panel } from '../../components/controls/Panel';
import { Row, RowWithControl } from '../../components/controls/Row';
import { getOccurrenceKey, listRecentlyPassed, type AgendaItem } from '../../domain/agenda';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState, useToday } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useOpenAgendaItem } from './useOpenAgendaItem';

const MAX_CARD_COUNT = 2;

function PassedCard({ item }: { item: AgendaItem }): ReactNode {
  const { t } = useTranslator();
  const tone = useAppTheme().tones.neutral;
  const { dismissOccurrences } = useActions();
  const { title, names, openItem, sheet } = useOpenAgendaItem(item);
  const count = -item[0].daysLeft;

  return (
    <Panel tone={tone}>
      <RowWithControl
        control={
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={() => dismissOccurrences(item)}
          />
        }
      >
        <Row
          icon="history"
          title={t(count === 1 ? 'countdown.titleYesterday' : 'countdown.titleDaysAgo', {
            title,
            count,
          })}
          subtitle={names}
          onPress={openItem}
        />
      </RowWithControl>
      {sheet}
    </Panel>
  );
}

export function RecentlyPassed(): ReactNode {
  const dates = useAppState((state) => state.data.dates);
  const dismissedKeys = useSetting('dismissedOccurrences');
  return listRecentlyPassed(dates, useToday())
    .filter(([occurrence]) => !dismissedKeys.includes(getOccurrenceKey(occurrence)))
    .slice(0, MAX_CARD_COUNT)
    .map((item) => <PassedCard key={item[0].date.id} item={item} />);
}
