import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { IconName } from '../../components/controls/Icon';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { getDateIcon } from '../../components/dates/dateIcons';
import { CATEGORY_ICONS } from '../../components/notes/categoryIcons';
import { getComingDay } from '../../domain/occurrence';
import { getTimestampDay } from '../../domain/records';
import {
  getSearchFields,
  splitAtMatch,
  type MatchParts,
  type SearchableRecord,
} from '../../domain/search';
import { useRecord } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import type { TextVariant } from '../../theme/fonts';

/** Enough context before a match to leave the match itself within two lines. */
const MAX_CONTEXT_LENGTH = 24;

function Highlighted({
  before,
  match,
  after,
  variant,
}: MatchParts & { variant: TextVariant }): ReactNode {
  const { ink, tint } = useAppTheme().tones.soon;
  return (
    <>
      {before}
      {match !== '' && (
        <Text variant={variant} color={ink} style={{ backgroundColor: tint }}>
          {match}
        </Text>
      )}
      {after}
    </>
  );
}

interface ResultDescription {
  icon: IconName;
  /** Shown when the record has no details. */
  kindLabel: string;
  dayLabel: string | null;
  openRecord: () => void;
}

function useResultDescription(record: SearchableRecord): ResultDescription {
  const navigation = useNavigation();
  const { t, format } = useTranslator();
  const today = useToday();
  const formatMonth = (timestamp: string): string | null => {
    const day = getTimestampDay(timestamp);
    return day && format.dayWithYear(day, 'shortMonth');
  };

  if ('text' in record) {
    const openRecord = (): void =>
      navigation.navigate('GiftEditor', { giftId: record.id }, { pop: true });
    return {
      icon: 'gift-outline',
      kindLabel: t('gifts.field'),
      dayLabel: formatMonth(record.createdAt),
      openRecord,
    };
  }
  if ('value' in record) {
    const { id, notebookId, category, updatedAt } = record;
    const openRecord = (): void => navigation.navigate('NoteEditor', { notebookId, noteId: id });
    return {
      icon: CATEGORY_ICONS[category],
      kindLabel: t(`categories.${category}`),
      dayLabel: formatMonth(updatedAt),
      openRecord,
    };
  }
  const openRecord = (): void => navigation.navigate('DateDetail', { dateId: record.id });
  return {
    icon: getDateIcon(record),
    kindLabel: format.dayWithYear(getComingDay(record, today), 'long'),
    dayLabel: null,
    openRecord,
  };
}

export function ResultRow({
  record,
  query,
}: {
  record: SearchableRecord;
  query: string;
}): ReactNode {
  const { icon, kindLabel, dayLabel, openRecord } = useResultDescription(record);
  const { ink } = useNotebookTone(useRecord('notebooks', record.notebookId)?.color ?? '');
  const { title, details } = getSearchFields(record);
  return (
    <Row
      icon={icon}
      iconColor={ink}
      title={<Highlighted variant="label" {...splitAtMatch(title, query)} />}
      subtitle={
        details === '' ? (
          kindLabel
        ) : (
          <Highlighted variant="labelSmall" {...splitAtMatch(details, query, MAX_CONTEXT_LENGTH)} />
        )
      }
      subtitleLines={2}
      detail={dayLabel !== null && <Text muted>{dayLabel}</Text>}
      onPress={openRecord}
    />
  );
}
