import { useDeferredValue, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Section } from '../../components/controls/Section';
import type { DateProps } from '../../components/screen/recordScreens';
import { suggestGifts, type GiftSuggestion } from '../../domain/giftSuggestions';
import { convertNoteToGift } from '../../domain/notes';
import type { GiftIdea } from '../../domain/records';
import { useNotebookRecords } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { joinForSpeech } from '../../i18n/phrases';

export function GiftSuggestions({ date, notebook }: DateProps): ReactNode {
  const { t } = useTranslator();
  const { addGift, moveGift } = useActions();
  const dates = useNotebookRecords('dates', notebook.id);
  const notes = useNotebookRecords('notes', notebook.id);
  const currentGifts = useNotebookRecords('gifts', notebook.id);
  // Deferred, so that reading the notes delays neither the first frame nor a tick.
  const gifts = useDeferredValue<readonly GiftIdea[] | null>(currentGifts, null);
  const suggestions = gifts
    ? suggestGifts(date, dates, { notes, gifts, personName: notebook.name })
    : [];
  if (suggestions.length === 0) return null;

  const addSuggestion = (suggestion: GiftSuggestion): void => {
    if (gifts !== currentGifts) return;
    if ('gift' in suggestion) moveGift(suggestion.gift, date);
    else addGift(notebook.id, date.id, convertNoteToGift(suggestion.note, suggestion.text));
  };

  return (
    <Section title={t('gifts.fromNotes')}>
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.text}
            icon="plus"
            label={suggestion.text}
            aria-label={joinForSpeech(t('common.add'), suggestion.text)}
            onPress={() => addSuggestion(suggestion)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
