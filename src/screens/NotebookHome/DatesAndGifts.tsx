import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { Countdown } from '../../components/dates/Countdown';
import { isGiven } from '../../domain/gifts';
import { listUpcoming, type Occurrence } from '../../domain/occurrence';
import type { Notebook } from '../../domain/records';
import { useNotebookRecords } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatShortTitle } from '../../i18n/dateTitles';
import { isolateText } from '../../i18n/isolate';
import { joinList } from '../../i18n/phrases';

const MAX_DATE_COUNT = 3;
const GIFT_PREVIEW_COUNT = 4;

function NextDateRow({
  occurrence,
  notebook,
}: {
  occurrence: Occurrence;
  notebook: Notebook;
}): ReactNode {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { date, day } = occurrence;
  return (
    <Row
      title={
        <>
          {isolateText(formatShortTitle(translator, date, notebook))}{' '}
          <Text muted>{translator.format.day(day, 'dayAndMonth')}</Text>
        </>
      }
      detail={<Countdown occurrence={occurrence} />}
      onPress={() => navigation.navigate('DateDetail', { dateId: date.id })}
    />
  );
}

function GiftsRow({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const translator = useTranslator();
  const today = useToday();
  const { ink } = useNotebookTone(notebook.color);
  const gifts = useNotebookRecords('gifts', notebook.id).filter((gift) => !isGiven(gift, today));
  const preview = joinList(
    translator,
    gifts.slice(0, GIFT_PREVIEW_COUNT).map(({ text }) => text),
  );
  return (
    <Row
      chevron
      icon="gift-outline"
      iconColor={ink}
      title={translator.t('gifts.heading')}
      subtitle={preview || translator.t('home.emptyTile')}
      subtitleLines={1}
      detail={gifts.length > 0 && <Text muted>{gifts.length}</Text>}
      onPress={() => navigation.navigate('Gifts', { notebookId: notebook.id })}
    />
  );
}

export function DatesAndGifts({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const upcoming = listUpcoming(useNotebookRecords('dates', notebook.id), useToday());
  return (
    <RowGroup>
      {upcoming.slice(0, MAX_DATE_COUNT).map((occurrence) => (
        <NextDateRow key={occurrence.date.id} occurrence={occurrence} notebook={notebook} />
      ))}
      {upcoming.length < MAX_DATE_COUNT && (
        <Row
          icon="plus"
          color={colors.primary}
          title={t('dates.add')}
          onPress={() => navigation.navigate('DateEditor', { notebookId: notebook.id })}
        />
      )}
      <GiftsRow notebook={notebook} />
    </RowGroup>
  );
}
