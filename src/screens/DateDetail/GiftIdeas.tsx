import { useState, type ReactNode } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { RowGroup } from '../../components/Panel';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Day } from '../../domain/day';
import { giftListOf } from '../../domain/gifts';
import type { GiftIdea, ImportantDate } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useChildren } from '../../hooks/records';
import { useActions, useToday, useWords } from '../../hooks/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { GiftInput } from './GiftInput';

type ByGift<Value> = Partial<Record<string, Value>>;

export function GiftIdeas({
  date,
  onAdded,
}: {
  date: ImportantDate;
  onAdded: () => void;
}): ReactNode {
  const { t } = useWords();
  const today = useToday();
  const { addGift, renameGift, setGiftBought, deleteGift } = useActions();
  const gifts = useChildren('gifts', date.id);
  const { given } = giftListOf(gifts, date, today);
  const [newText, setNewText] = useState('');
  const [edits, setEdits] = useState<ByGift<string>>({});
  const [tickedOn, setTickedOn] = useState<ByGift<Day>>({});
  const hasEdits = gifts.some(({ id, text }) => (edits[id] ?? text) !== text);
  const guard = useLeaveGuard(hasEdits || !isBlank(newText));

  // A late tick makes a gift given at once. Its row stays, or the next would slide under his finger.
  const listed = gifts.filter((gift) => !given.includes(gift) || tickedOn[gift.id] === today);

  const add = (text: string): void => {
    if (!addGift(date.id, text)) return;
    setNewText('');
    onAdded();
  };

  const rowOf = (gift: GiftIdea): ReactNode => {
    const edit = edits[gift.id];
    const setEdit = (typed?: string): void => setEdits({ ...edits, [gift.id]: typed });
    return edit === undefined ? (
      <CheckRow
        key={gift.id}
        text={gift.text}
        checked={gift.bought}
        onChange={(bought) => {
          setTickedOn({ ...tickedOn, [gift.id]: today });
          setGiftBought(gift, bought);
        }}
        onEdit={() => setEdit(gift.text)}
        onDelete={() => deleteGift(gift.id)}
      >
        {given.includes(gift) && <Text muted>{t('gifts.countedAsGiven')}</Text>}
      </CheckRow>
    ) : (
      <GiftInput
        key={gift.id}
        value={edit}
        onChangeText={setEdit}
        onSubmit={(text) => renameGift(gift.id, text) && setEdit()}
        onCancel={() => setEdit()}
      />
    );
  };

  return (
    <Section title={t('gifts.heading')}>
      <RowGroup>
        {listed.map(rowOf)}
        <GiftInput value={newText} onChangeText={setNewText} onSubmit={add} />
      </RowGroup>
      <DiscardDialog question={guard.question} />
    </Section>
  );
}
