import type { ReactNode } from 'react';
import { isGiftRuledOut } from '../../domain/giftSuggestions';
import type { GiftIdea } from '../../domain/records';
import { useDeferredNotes, useRecord } from '../../hooks/records';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { Text } from '../controls/Text';

/** Flags a listed gift idea that a warning note rules out. */
export function RuledOutWarning({ gift }: { gift: GiftIdea }): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const personName = useRecord('notebooks', gift.notebookId)?.name ?? '';
  const notes = useDeferredNotes(gift.notebookId);
  return (
    notes.length > 0 &&
    isGiftRuledOut(gift.text, notes, personName) && (
      <Text color={colors.error}>{t('gifts.ruledOut')}</Text>
    )
  );
}
