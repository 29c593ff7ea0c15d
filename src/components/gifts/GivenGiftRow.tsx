import type { ReactNode } from 'react';
import { getYear } from '../../domain/day';
import type { GiftIdea, Notebook } from '../../domain/records';
import { useRecord } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { formatShortTitle } from '../../i18n/dateTitles';
import { joinWithDots } from '../../i18n/phrases';
import { Row, RowWithControl } from '../controls/Row';
import { GiftMenu } from './GiftMenu';

export function GivenGiftRow({
  gift,
  notebook,
}: {
  gift: GiftIdea;
  notebook: Notebook;
}): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const date = useRecord('dates', gift.dateId);
  const { t, format } = translator;
  const day = gift.boughtFor ?? today;
  const subtitle = date
    ? `${formatShortTitle(translator, date, notebook)} ${format.yearDigits(getYear(day))}`
    : joinWithDots(t('gifts.noOccasion'), format.dayWithYear(day, 'month'));

  return (
    <RowWithControl control={<GiftMenu gift={gift} />}>
      <Row title={gift.text} subtitle={subtitle} />
    </RowWithControl>
  );
}
