import { useState, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Section } from '../../components/controls/Section';
import type { Note } from '../../domain/records';
import { useTranslator } from '../../hooks/translator';
import { useTruncatedList } from '../../hooks/useTruncatedList';

const MIN_CHIP_COUNT = 5;
const MAX_INITIAL_CHIP_COUNT = 12;

interface Props {
  title: string;
  items: readonly { note: Note; isRuledOut: boolean }[];
  getLabel: (note: Note) => string;
  onChange: (noteId: string, isRuledOut: boolean) => void;
}

/** One checkbox for each pairing of the edited note with another. Ticked ones come first. */
export function RulingChips({ title, items, getLabel, onChange }: Props): ReactNode {
  const { t } = useTranslator();
  // A chip is sorted by its state before the first tap, so that tapping does not move it.
  const [initialStates, setInitialStates] = useState<Record<string, boolean>>({});
  const leading = items.filter(({ note, isRuledOut }) => initialStates[note.id] ?? isRuledOut);
  const initialCount = Math.min(
    Math.max(leading.length + 2, MIN_CHIP_COUNT),
    MAX_INITIAL_CHIP_COUNT,
  );
  const { visibleItems, nextCount, showMore } = useTruncatedList(
    [...new Set([...leading, ...items])],
    initialCount,
  );
  if (items.length === 0) return null;

  return (
    <Section title={title}>
      <ChipGroup role="group" aria-label={title}>
        {visibleItems.map(({ note, isRuledOut }) => (
          <Chip
            key={note.id}
            role="checkbox"
            aria-checked={isRuledOut}
            selected={isRuledOut}
            label={getLabel(note)}
            onPress={() => {
              setInitialStates({ [note.id]: isRuledOut, ...initialStates });
              onChange(note.id, !isRuledOut);
            }}
          />
        ))}
        {nextCount > 0 && (
          <Chip label={t('common.showMore', { count: nextCount })} onPress={showMore} />
        )}
      </ChipGroup>
    </Section>
  );
}
