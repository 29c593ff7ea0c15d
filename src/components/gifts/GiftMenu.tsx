import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { isBought, isGiven } from '../../domain/gifts';
import { getComingDay, getPreviousDay, listUpcoming } from '../../domain/occurrence';
import type { GiftIdea } from '../../domain/records';
import { useNotebookRecords, useRecord } from '../../hooks/records';
import { useActions, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { OptionsSheet, type Option } from '../controls/OptionsSheet';
import { RowMenu } from '../controls/RowMenu';

function MoveSheet({ gift, onClose }: { gift: GiftIdea; onClose: () => void }): ReactNode {
  const { t, format } = useTranslator();
  const { moveGift } = useActions();
  const upcoming = listUpcoming(useNotebookRecords('dates', gift.notebookId), useToday());
  const options: Option[] = [
    {
      label: t('gifts.anyOccasion'),
      selected: gift.dateId === null,
      onPress: () => moveGift(gift, null),
    },
    ...upcoming
      .filter(({ date }) => date.isGiftDay)
      .map(({ date, day }) => ({
        label: date.title,
        hint: format.fullDay(day),
        selected: gift.dateId === date.id,
        onPress: () => moveGift(gift, date),
      })),
  ];
  return <OptionsSheet title={t('gifts.whichDate')} options={options} onClose={onClose} />;
}

export function GiftMenu({ gift }: { gift: GiftIdea }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useTranslator();
  const today = useToday();
  const { setGiftDay, deleteGift } = useActions();
  const date = useRecord('dates', gift.dateId);
  const [isMoving, setMoving] = useState(false);

  const wasGiven = isGiven(gift, today);
  const options: Option[] = [
    {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('GiftEditor', { giftId: gift.id }, { pop: true }),
    },
    { label: t('gifts.move'), icon: 'calendar-arrow-right', onPress: () => setMoving(true) },
  ];
  if (wasGiven) {
    options.push({
      label: t('gifts.putBack'),
      icon: 'undo',
      onPress: () => setGiftDay(gift, null),
    });
  }
  const otherDay =
    date && isBought(gift) && (wasGiven ? getComingDay(date, today) : getPreviousDay(date, today));
  if (otherDay && otherDay !== gift.boughtFor) {
    options.push({
      label: t('gifts.countFor', { day: format.fullDay(otherDay) }),
      icon: 'calendar-sync-outline',
      onPress: () => setGiftDay(gift, otherDay),
    });
  }

  return (
    <>
      <RowMenu text={gift.text} options={options} onDelete={() => deleteGift(gift.id)} />
      {isMoving && <MoveSheet gift={gift} onClose={() => setMoving(false)} />}
    </>
  );
}
