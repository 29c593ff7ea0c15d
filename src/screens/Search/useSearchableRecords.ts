import { useEffect } from 'react';
import { selectByNotebook } from '../../domain/indexes';
import { getSearchText, type SearchableRecord } from '../../domain/search';
import { useAppState } from '../../hooks/runtime';
import { MOTION_MS } from '../../theme/tokens';

const INDEX_BATCH_SIZE = 250;

/** Dates, then notes and gift ideas from the newest. They are indexed in batches before typing starts. */
export function useSearchableRecords(notebookId: string | undefined): readonly SearchableRecord[] {
  const dates = useAppState((state) => state.data.dates);
  const notes = useAppState((state) => state.data.notes);
  const gifts = useAppState((state) => state.data.gifts);
  const allRecords = [...gifts, ...notes, ...dates].reverse();
  const records = notebookId === undefined ? allRecords : selectByNotebook(allRecords, notebookId);

  useEffect(() => {
    const indexBatch = (start: number): void => {
      const end = start + INDEX_BATCH_SIZE;
      records.slice(start, end).forEach(getSearchText);
      if (end < records.length) timer = setTimeout(() => indexBatch(end), 0);
    };
    let timer = setTimeout(() => indexBatch(0), MOTION_MS);
    return () => clearTimeout(timer);
  }, [records]);

  return records;
}
