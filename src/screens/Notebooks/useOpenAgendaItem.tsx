import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { OptionsSheet, type Option } from '../../components/controls/OptionsSheet';
import type { AgendaItem } from '../../domain/agenda';
import { summarizeGifts } from '../../domain/gifts';
import { findById } from '../../domain/lists';
import { getNamePrefix } from '../../domain/names';
import type { Occurrence } from '../../domain/occurrence';
import type { ImportantDate } from '../../domain/records';
import { useAppState, useRuntime, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { formatGiftSummary, joinList, prefixName } from '../../i18n/phrases';

/** Opens the date of `item`. For a shared occasion it first asks whose, in `sheet`. */
export function useOpenAgendaItem(item: AgendaItem): {
  title: string;
  names: string;
  openItem: () => void;
  sheet: ReactNode;
} {
  const navigation = useNavigation();
  const translator = useTranslator();
  const today = useToday();
  const { store } = useRuntime();
  const notebooks = useAppState((state) => state.data.notebooks);
  const [options, setOptions] = useState<Option[] | null>(null);

  const [{ date: firstDate }] = item;
  const isShared = item.length > 1;
  const getName = ({ date }: Occurrence): string =>
    findById(notebooks, date.notebookId)?.name ?? '';
  const openDate = ({ id }: ImportantDate): void =>
    navigation.navigate('DateDetail', { dateId: id });
  const createOption = (occurrence: Occurrence): Option => {
    const gifts = summarizeGifts(occurrence.date, store.getState().data, today);
    return {
      label: getName(occurrence),
      hint: gifts ? formatGiftSummary(translator, gifts) : undefined,
      onPress: () => openDate(occurrence.date),
    };
  };

  return {
    title: prefixName(isShared ? null : getNamePrefix(firstDate, notebooks), firstDate.title),
    names: isShared ? joinList(translator, item.map(getName)) : '',
    openItem: () => (isShared ? setOptions(item.map(createOption)) : openDate(firstDate)),
    sheet: options && (
      <OptionsSheet title={firstDate.title} options={options} onClose={() => setOptions(null)} />
    ),
  };
}
