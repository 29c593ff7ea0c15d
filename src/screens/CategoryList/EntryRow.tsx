import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CertaintyBadge } from '../../components/Badge';
import { DateRow } from '../../components/DateRow';
import { Row } from '../../components/Row';
import type { Occurrence } from '../../domain/occurrence';
import type { Note } from '../../domain/records';
import { useActions } from '../../hooks/runtime';
import { SwipeToDelete } from './SwipeToDelete';

export type Entry = Note | Occurrence;

export const entryKey = (entry: Entry): string =>
  'date' in entry ? `date:${entry.date.id}` : `note:${entry.id}`;

export function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const navigation = useNavigation();
  const { deleteDate, deleteNote } = useActions();

  if ('date' in entry) {
    const dateId = entry.date.id;
    return (
      <SwipeToDelete
        onOpen={() => navigation.navigate('DateDetail', { dateId })}
        onDelete={() => deleteDate(dateId)}
      >
        {(behaviour) => <DateRow occurrence={entry} {...behaviour} />}
      </SwipeToDelete>
    );
  }

  const { id: noteId, notebookId, category } = entry;
  return (
    <SwipeToDelete
      onOpen={() => navigation.navigate('NoteEditor', { notebookId, noteId, category })}
      onDelete={() => deleteNote(noteId)}
    >
      {(behaviour) => (
        <Row
          title={entry.title}
          subtitle={entry.value}
          subtitleLines={3}
          detail={<CertaintyBadge certainty={entry.certainty} />}
          {...behaviour}
        />
      )}
    </SwipeToDelete>
  );
}
