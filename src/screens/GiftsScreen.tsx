import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { DiscardDialog } from '../components/controls/DiscardDialog';
import { EmptyState } from '../components/controls/EmptyState';
import { InlineInput } from '../components/controls/InlineInput';
import { GiftRow } from '../components/gifts/GiftRow';
import { GivenGiftRow } from '../components/gifts/GivenGiftRow';
import { FormScrollView } from '../components/screen/FormScrollView';
import { GroupedList, type ListGroup } from '../components/screen/GroupedList';
import { withNotebook, type ParamsOf } from '../components/screen/recordScreens';
import { Screen } from '../components/screen/Screen';
import { parseGiftLine } from '../domain/forms/giftForm';
import { isGiven, listAnyOccasionGifts, listGivenGifts } from '../domain/gifts';
import { selectByDate } from '../domain/indexes';
import { findById } from '../domain/lists';
import { listOccurrences } from '../domain/occurrence';
import type { GiftIdea, Notebook } from '../domain/records';
import { isBlank } from '../domain/text';
import { useNotebookRecords } from '../hooks/records';
import { useActions, useToday } from '../hooks/runtime';
import { useTranslator } from '../hooks/translator';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { formatShortTitle } from '../i18n/dateTitles';
import { formatCountdownSentence, joinWithDots } from '../i18n/phrases';

const ADD_ROW = 'add';

const renderFormScrollView = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <FormScrollView {...props} />
);

function Gifts({ notebook }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const translator = useTranslator();
  const today = useToday();
  const { addGift } = useActions();
  const gifts = useNotebookRecords('gifts', notebook.id);
  const dates = useNotebookRecords('dates', notebook.id);
  const [newText, setNewText] = useState('');
  const { discardPrompt } = useLeaveGuard(!isBlank(newText));

  const { t } = translator;
  const current = gifts.filter((gift) => !isGiven(gift, today));
  const groups: ListGroup<GiftIdea | typeof ADD_ROW>[] = [
    {
      key: 'any',
      title: t('gifts.anyOccasion'),
      items: [...listAnyOccasionGifts(current, dates), ADD_ROW],
    },
    ...listOccurrences(dates, today).map(({ date, daysLeft }) => ({
      key: date.id,
      title: formatCountdownSentence(
        translator,
        formatShortTitle(translator, date, notebook),
        daysLeft,
      ),
      action: {
        label: t('common.open'),
        onPress: () => navigation.navigate('DateDetail', { dateId: date.id }),
      },
      items: selectByDate(current, date.id),
    })),
    { key: 'given', title: t('gifts.given'), items: listGivenGifts(gifts, today) },
  ];

  const renderRow = (item: GiftIdea | typeof ADD_ROW): ReactNode => {
    if (item === ADD_ROW) {
      return (
        <InlineInput
          label={t('gifts.add')}
          value={newText}
          onChangeText={setNewText}
          parse={parseGiftLine}
          onAdd={(values) => addGift(notebook.id, null, values)}
        />
      );
    }
    if (isGiven(item, today)) return <GivenGiftRow gift={item} notebook={notebook} />;
    return <GiftRow gift={item} date={findById(dates, item.dateId) ?? null} />;
  };

  return (
    <Screen title={joinWithDots(notebook.name, t('gifts.heading'))}>
      <GroupedList
        groups={groups}
        getKey={(item) => (item === ADD_ROW ? item : item.id)}
        renderRow={renderRow}
        renderScrollComponent={renderFormScrollView}
        ListFooterComponent={
          gifts.length === 0 ? (
            <EmptyState
              icon="gift-outline"
              title={t('notebooks.noGifts')}
              body={t('gifts.noneBody', { name: notebook.name })}
            />
          ) : null
        }
      />
      <DiscardDialog discardPrompt={discardPrompt} />
    </Screen>
  );
}

export const GiftsScreen = withNotebook<ParamsOf<'Gifts'>>(Gifts);
