import { readNote } from '../../../src/domain/reader/readNote';
import { getSubject } from '../../../src/domain/reader/subject';
import { containsAny, convertRow, givesIdea, NAME, readFixture } from './notes';
import { scoreNotebooks } from './scoreNotebooks';

describe('single notes', () => {
  const rows = readFixture('notes.jsonl');
  const likings = rows.filter((row) => row.expect === 'suggest');
  const getSubjectText = (row) => getSubject(convertRow(row), NAME).text;

  test('each note keeps its recorded preselection', () => {
    expect(
      rows.filter((row) => readNote(convertRow(row), NAME).meaning !== row.preselection),
    ).toEqual([]);
  });

  test('no note labelled never gives an idea', () => {
    expect(rows.filter((row) => row.expect === 'never' && givesIdea(convertRow(row)))).toEqual([]);
  });

  test('no idea names what its note says to avoid', () => {
    const ideaRows = rows.filter((row) => givesIdea(convertRow(row)));
    expect(ideaRows.filter((row) => containsAny(getSubjectText(row), row.avoid))).toEqual([]);
  });

  test('at least 70% of likings are preselected', () => {
    const preselected = likings.filter((row) => givesIdea(convertRow(row)));
    expect(preselected.length / likings.length).toBeGreaterThanOrEqual(0.7);
  });

  test('at least 90% of likings get the labelled subject', () => {
    const named = likings.filter((row) => containsAny(getSubjectText(row), row.mention));
    expect(named.length / likings.length).toBeGreaterThanOrEqual(0.9);
  });
});

describe('pairs of a warning and a liking', () => {
  const rows = readFixture('note-conflicts.jsonl');

  test('sorted pairs are blocked exactly as labelled', () => {
    const mismatches = rows.filter((row) => {
      const warning = { ...convertRow(row.warning), meaning: 'avoid' };
      const liking = { ...convertRow(row.liking), meaning: 'like' };
      return givesIdea(liking, [warning, liking]) !== (row.expect === 'suggest');
    });
    expect(mismatches).toEqual([]);
  });

  test('a ruled-out liking gives no idea while both notes are unsorted', () => {
    const harmful = rows.filter((row) => {
      const liking = convertRow(row.liking);
      return row.expect === 'blocked' && givesIdea(liking, [convertRow(row.warning), liking]);
    });
    expect(harmful).toEqual([]);
  });
});

describe.each(['en', 'th'])('whole notebooks in %s', (language) => {
  const scores = scoreNotebooks(
    readFixture('notebooks.jsonl').filter((row) => row.lang === language),
  )[language];
  // "The Bullet" is a motorbike, which no word list can tell.
  const KNOWN_FAILURES = ['Nandi Hills on the Bullet'];

  test('no idea is harmful while no meaning is stored', () => {
    expect(scores.harmlessWhenUnsorted.failedRows).toEqual([]);
  });

  test.each(['likingsWithIdea', 'likingsNamed', 'ruledOutTicked'])(
    '%s has no new failure',
    (measure) => {
      const { total, failedRows } = scores[measure];
      expect(total).toBeGreaterThan(50);
      expect(failedRows.filter(({ title }) => !KNOWN_FAILURES.includes(title))).toEqual([]);
    },
  );
});
