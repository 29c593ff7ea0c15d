import type { ReactNode } from 'react';
import { View } from 'react-native';
import { quoteNote } from '../../domain/notes';
import type { MeaningChoice } from '../../domain/reader/types';
import type { Note } from '../../domain/records';
import { useRecord } from '../../hooks/records';
import { useActions, useAppState } from '../../hooks/runtime';
import { useTapGuard } from '../../hooks/tapGuard';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppDialog, DialogContent } from '../controls/AppDialog';
import { Disc } from '../controls/Disc';
import { RowGroup } from '../controls/Panel';
import { Quote } from '../controls/Quote';
import { Row } from '../controls/Row';
import { MessageBar } from '../screen/MessageBar';
import { MEANING_CHOICES, MEANING_LOOKS } from './meaningLooks';

function MeaningOptions({ note, personName }: { note: Note; personName: string }): ReactNode {
  const { t } = useTranslator();
  const { tones } = useAppTheme();
  const { sortNote } = useActions();
  const blockTaps = useTapGuard();
  const chooseMeaning = (meaning: MeaningChoice): void => {
    blockTaps();
    sortNote(note.id, meaning);
  };

  return (
    <RowGroup>
      {MEANING_CHOICES.map((meaning) => (
        <Row
          key={meaning}
          bold
          leading={
            <Disc
              size={44}
              tone={tones[MEANING_LOOKS[meaning].tone]}
              icon={MEANING_LOOKS[meaning].icon}
            />
          }
          title={t(`meanings.${meaning}`)}
          subtitle={t(`sorting.hints.${meaning}`, { name: personName })}
          onPress={() => chooseMeaning(meaning)}
        />
      ))}
    </RowGroup>
  );
}

/** Asks for the meaning of each note in `state.sorting`, over whichever screen is open. */
export function SortingSheet(): ReactNode {
  const { t } = useTranslator();
  const { stopSorting } = useActions();
  const sorting = useAppState((state) => state.sorting);
  const note = useRecord('notes', sorting?.noteIds[sorting.index]);
  const name = useRecord('notebooks', note?.notebookId)?.name ?? '';
  useAnnouncement(note && quoteNote(note));
  if (!sorting || !note) return null;

  const total = sorting.noteIds.length;
  return (
    <AppDialog
      placement="bottom"
      overline={total > 1 ? t('sorting.progress', { number: sorting.index + 1, total }) : undefined}
      title={t('sorting.title', { name })}
      closeLabel={t('common.later')}
      onClose={stopSorting}
      banner={sorting.index > 0 && <MessageBar />}
    >
      <DialogContent>
        <View aria-live="polite">
          <Quote>{quoteNote(note)}</Quote>
        </View>
      </DialogContent>
      <MeaningOptions note={note} personName={name} />
    </AppDialog>
  );
}
