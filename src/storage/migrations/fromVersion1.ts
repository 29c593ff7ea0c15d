import { getYear, makeDay, type Day } from '../../domain/day';
import { selectByNotebook } from '../../domain/indexes';
import { indexById } from '../../domain/lists';
import { getDayInYear } from '../../domain/occurrence';
import { findBlockers } from '../../domain/reader/blocking';
import type { ImportantDate, Note } from '../../domain/records';
import type { Fields } from '../json';
import { normalizeEnumValue, parseList } from '../parseRecords';
import type { Migration } from './index';

function indexDates(records: readonly Fields[]): Map<unknown, ImportantDate> {
  return indexById(parseList('dates', records).value);
}

/** Version 1 stored only the year. Without the date, its first day preserves that year. */
function convertTick(
  isTicked: unknown,
  tickedFor: unknown,
  date: ImportantDate | undefined,
): Day | null {
  if (isTicked !== true || typeof tickedFor !== 'number') return null;
  return date ? getDayInYear(date, tickedFor) : makeDay(tickedFor, 1, 1);
}

const readIdeaUse = ({ ideaUse }: Fields): string =>
  ideaUse === 'auto' ? ideaUse : normalizeEnumValue(String(ideaUse));

function convertIdeaUse(record: Fields): Fields {
  const ideaUse = readIdeaUse(record);
  if (ideaUse === 'always') return { ...record, meaning: 'like' };
  return ideaUse === 'never' ? { ...record, givesIdeas: false } : record;
}

/** `always` overrode the warnings that existed, which version 2 stores as unticks on them. */
function findUnticks(
  forcedIds: ReadonlySet<unknown>,
  records: readonly Fields[],
  notebooks: readonly Fields[],
): Map<unknown, Note['rulings']> {
  const unticks = new Map<unknown, Note['rulings']>();
  if (forcedIds.size === 0) return unticks;
  const notes = parseList('notes', records).value;
  const personNames = new Map(notebooks.map(({ id, name }) => [id, String(name)]));
  for (const note of notes.filter(({ id }) => forcedIds.has(id))) {
    const personName = personNames.get(note.notebookId) ?? '';
    for (const { id } of findBlockers(note, selectByNotebook(notes, note.notebookId), personName)) {
      unticks.set(id, { ...unticks.get(id), [note.id]: false });
    }
  }
  return unticks;
}

export const FROM_VERSION_1: Migration = {
  // Version 1 filled in the year of a one-off date, which for a birthday is no year of birth.
  dates(records, getRecords) {
    const createdYears = new Map(
      getRecords('notebooks').map(({ id, createdAt }) => [id, getYear(String(createdAt))]),
    );
    return records.map((date) => {
      const isYearImplied =
        date.kind === 'birthday' &&
        date.repeatsYearly === false &&
        Number(date.year) >= (createdYears.get(date.notebookId) ?? Infinity);
      return isYearImplied ? { countsYears: false, ...date } : date;
    });
  },

  notes(records, getRecords) {
    const forcedIds = new Set(
      records.filter((record) => readIdeaUse(record) === 'always').map(({ id }) => id),
    );
    const notes = records.map(convertIdeaUse);
    const unticks = findUnticks(forcedIds, notes, getRecords('notebooks'));
    return notes.map((note) =>
      unticks.has(note.id) ? { ...note, rulings: unticks.get(note.id) } : note,
    );
  },

  gifts(records, getRecords) {
    const datesById = indexDates(getRecords('dates'));
    return records.map((gift) => {
      const date = datesById.get(gift.dateId);
      return {
        notebookId: date?.notebookId,
        boughtFor: convertTick(gift.bought, gift.tickedFor, date),
        ...gift,
      };
    });
  },

  steps(records, getRecords) {
    const datesById = indexDates(getRecords('dates'));
    return records.map((step) => ({
      doneFor: convertTick(step.done, step.tickedFor, datesById.get(step.dateId)),
      ...step,
    }));
  },
};
