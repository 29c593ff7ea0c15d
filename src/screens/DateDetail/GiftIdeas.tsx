import { useState, type ReactNode } from 'react';
import { DiscardDialog } from '../../components/controls/DiscardDialog';
import { InlineInput } from '../../components/controls/InlineInput';
import { RowGroup } from '../../components/controls/Panel';
import { ShowMoreRow } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { GiftRow } from '../../components/gifts/GiftRow';
import type { Day } from '../../domain/day';
import { parseGiftLine } from '../../domain/forms/giftForm';
import { isBought, isGiven, listGiftsForDate } from '../../domain/gifts';
import { findById } from '../../domain/lists';
import type { ImportantDate } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useNotebookRecords } from '../../hooks/records';
import { useActions, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTruncatedList } from '../../hooks/useTruncatedList';

const INITIAL_ANY_OCCASION_COUNT = 5;

export function GiftIdeas({ date }: { date: ImportantDate }): ReactNode {
  const { t } = useTranslator();
  const today = useToday();
  const { addGift } = useActions();
  const gifts = useNotebookRecords('gifts', date.notebookId);
  const dates = useNotebookRecords('dates', date.notebookId);
  const [newText, setNewText] = useState('');
  const { discardPrompt } = useLeaveGuard(!isBlank(newText));

  // A tick can assign a gift or make it given. The rows then keep their order for the rest of the
  // day, so that another row does not move under the finger.
  const [lastTick, setLastTick] = useState<{ day: Day; rowIds: string[] }>();
  const pinnedIds = lastTick?.day === today ? lastTick.rowIds : [];
  const related = listGiftsForDate(date, { gifts, dates });
  const own = related.filter((gift) => gift.dateId === date.id && !isGiven(gift, today));
  const { visibleItems: anyOccasion, ...truncation } = useTruncatedList(
    related.filter((gift) => gift.dateId !== date.id),
    INITIAL_ANY_OCCASION_COUNT,
  );
  const pinned = pinnedIds.flatMap((id) => findById(related, id) ?? []);
  const listed = [
    ...new Set([...pinned, ...own.filter((gift) => !isBought(gift)), ...anyOccasion, ...own]),
  ];
  const pinRows = (): void => setLastTick({ day: today, rowIds: listed.map(({ id }) => id) });

  return (
    <Section title={t('gifts.heading')}>
      <RowGroup>
        {listed.map((gift) => (
          <GiftRow key={gift.id} gift={gift} date={date} onTick={pinRows} />
        ))}
        {truncation.nextCount > 0 && <ShowMoreRow {...truncation} />}
        <InlineInput
          label={t('gifts.add')}
          value={newText}
          onChangeText={setNewText}
          parse={parseGiftLine}
          onAdd={(values) => addGift(date.notebookId, date.id, values)}
        />
      </RowGroup>
      <DiscardDialog discardPrompt={discardPrompt} />
    </Section>
  );
}
