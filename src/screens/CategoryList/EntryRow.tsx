import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Row } from '../../components/controls/Row';
import { DateRow } from '../../components/dates/DateRow';
import { CertaintyLabel } from '../../components/notes/CertaintyLabel';
import { MEANING_LOOKS } from '../../components/notes/meaningLooks';
import type { Occurrence } from '../../domain/occurrence';
import { resolveMeaning } from '../../domain/reader/readNote';
import type { Note } from '../../domain/records';
import { useActions } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { SwipeToDelete } from './SwipeToDelete';

export type Entry = Note | Occurrence;

export const getEntryKey = (entry: Entry): string =>
  'date' in entry ? `date:${entry.date.id}` : `note:${entry.id}`;

function MeaningIcon({ note, personName }: { note: Note; personName: string }): ReactNode {
  const { t } = useTranslator();
  const { tones } = useAppTheme();
  const meaning = resolveMeaning(note, personName) ?? 'unsorted';
  const { icon, tone } = MEANING_LOOKS[meaning];
  return (
    <View role="img" aria-label={t(`meanings.${meaning}`)}>
      <Icon name={icon} color={tones[tone].ink} />
    </View>
  );
}

export function EntryRow({ entry, personName }: { entry: Entry; personName: string }): ReactNode {
  const navigation = useNavigation();
  const { deleteDate, deleteNote } = useActions();

  if ('date' in entry) {
    const dateId = entry.date.id;
    return (
      <SwipeToDelete onDelete={() => deleteDate(dateId)}>
        {(behavior) => <DateRow occurrence={entry} {...behavior} />}
      </SwipeToDelete>
    );
  }

  const { id: noteId, notebookId } = entry;
  return (
    <SwipeToDelete onDelete={() => deleteNote(noteId)}>
      {(behavior) => (
        <Row
          leading={<MeaningIcon note={entry} personName={personName} />}
          title={entry.title}
          subtitle={entry.value}
          subtitleLines={3}
          detail={<CertaintyLabel certainty={entry.certainty} />}
          onPress={() => navigation.navigate('NoteEditor', { notebookId, noteId })}
          {...behavior}
        />
      )}
    </SwipeToDelete>
  );
}
