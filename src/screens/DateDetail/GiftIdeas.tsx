import { useState, type ReactNode } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { RowGroup } from '../../components/Panel';
import { Section } from '../../components/Section';
import type { GiftIdea } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useActions, useWords } from '../../hooks/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { GiftInput } from './GiftInput';

export function GiftIdeas({ dateId, gifts }: { dateId: string; gifts: GiftIdea[] }): ReactNode {
  const { t } = useWords();
  const { addGift, renameGift, setGiftBought, deleteGift } = useActions();
  const [newText, setNewText] = useState('');
  const [edits, setEdits] = useState<Partial<Record<string, string>>>({});
  const hasEdits = gifts.some(({ id, text }) => (edits[id] ?? text) !== text);
  const guard = useLeaveGuard(hasEdits || !isBlank(newText));

  const rowOf = (gift: GiftIdea): ReactNode => {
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
      />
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
        {gifts.map(rowOf)}
        <GiftInput
          value={newText}
          onChangeText={setNewText}
          onSubmit={(text) => addGift(dateId, text) && setNewText('')}
        />
      </RowGroup>
      <DiscardDialog question={guard.question} />
    </Section>
  );
}
