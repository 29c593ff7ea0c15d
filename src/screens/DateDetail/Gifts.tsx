import { useState, type ReactNode } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { IconLine } from '../../components/IconLine';
import { RowGroup } from '../../components/Panel';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { giftListOf } from '../../domain/gifts';
import type { GiftIdea, ImportantDate } from '../../domain/records';
import { isBlank, oneLine } from '../../domain/text';
import { useChildren } from '../../hooks/records';
import { useActions, useToday, useWords } from '../../hooks/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { dotted } from '../../i18n/phrases';
import { GiftInput } from './GiftInput';

function Sizes({ notebookId }: { notebookId: string }): ReactNode {
  const sizes = useChildren('notes', notebookId)
    .filter((note) => note.category === 'sizes')
    .map(({ title, value, certainty }) =>
      oneLine(`${title} ${value}${certainty === 'ask_again' ? ' (?)' : ''}`),
    );
  if (sizes.length === 0) return null;
  return (
    <IconLine icon="ruler" lines={4}>
      {dotted(...sizes)}
    </IconLine>
  );
}

export function Gifts({ date }: { date: ImportantDate }): ReactNode {
  const { t, format } = useWords();
  const { addGift, renameGift, setGiftBought, deleteGift } = useActions();
  const gifts = useChildren('gifts', date.id);
  const { current, given } = giftListOf(gifts, date, useToday());
  const [newText, setNewText] = useState('');
  const [edits, setEdits] = useState<Partial<Record<string, string>>>({});
  const hasEdits = gifts.some(({ id, text }) => (edits[id] ?? text) !== text);
  const guard = useLeaveGuard(hasEdits || !isBlank(newText));

  const rowOf = (gift: GiftIdea, year: number | null): ReactNode => {
    const edit = edits[gift.id];
    const setEdit = (typed?: string): void => setEdits({ ...edits, [gift.id]: typed });
    return edit === undefined ? (
      <CheckRow
        key={gift.id}
        text={gift.text}
        checked={gift.bought}
        onChange={(bought) => setGiftBought(gift, bought)}
        onEdit={() => setEdit(gift.text)}
        onDelete={() => deleteGift(gift.id)}
      >
        {year !== null && <Text muted>{format.year(year)}</Text>}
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
    <>
      <Section title={t('gifts.heading')}>
        <RowGroup>
          {current.map((gift) => rowOf(gift, null))}
          <GiftInput
            value={newText}
            onChangeText={setNewText}
            onSubmit={(text) => addGift(date.id, text) && setNewText('')}
          />
        </RowGroup>
      </Section>
      <Sizes notebookId={date.notebookId} />
      {given.length > 0 && (
        <Section title={t('gifts.given')}>
          <RowGroup>{given.map((gift) => rowOf(gift, gift.tickedFor))}</RowGroup>
        </Section>
      )}
      <DiscardDialog question={guard.question} />
    </>
  );
}
