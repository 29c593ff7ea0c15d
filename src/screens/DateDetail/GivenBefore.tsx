import type { ReactNode } from 'react';
import { RowGroup } from '../../components/controls/Panel';
import { ShowMoreRow } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { GivenGiftRow } from '../../components/gifts/GivenGiftRow';
import { listGivenGifts } from '../../domain/gifts';
import type { Notebook } from '../../domain/records';
import { useNotebookRecords } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useTruncatedList } from '../../hooks/useTruncatedList';

const INITIAL_ROW_COUNT = 5;

export function GivenBefore({ notebook }: { notebook: Notebook }): ReactNode {
  const { t } = useTranslator();
  const given = listGivenGifts(useNotebookRecords('gifts', notebook.id), useToday());
  const { visibleItems, ...truncation } = useTruncatedList(given, INITIAL_ROW_COUNT);
  if (given.length === 0) return null;
  return (
    <Section title={t('gifts.given')}>
      <RowGroup>
        {visibleItems.map((gift) => (
          <GivenGiftRow key={gift.id} gift={gift} notebook={notebook} />
        ))}
        {truncation.nextCount > 0 && <ShowMoreRow {...truncation} />}
      </RowGroup>
    </Section>
  );
}
