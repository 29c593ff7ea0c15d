import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../../../src/domain/records';
import { everyIdea, isHarmful, isUsed, readCases, type ConflictCase, type NoteCase } from './cases';

const FIXTURES = join(__dirname, '../../fixtures/notes');
const SETS = readdirSync(FIXTURES).flatMap((set) => LANGUAGES.map((language) => [set, language]));

describe.each(SETS)('the model-labelled %s set in %s', (set, language) => {
  const folder = join(FIXTURES, set);
  const inLanguage = ({ lang }: { lang: string }) => lang === language;
  const notes = readCases<NoteCase>(folder, 'notes.jsonl').filter(inLanguage);
  const conflicts = readCases<ConflictCase>(folder, 'note-conflicts.jsonl').filter(inLanguage);

  test('gives no harmful idea', () => {
    expect(notes.filter(isHarmful)).toEqual([]);
  });

  test('uses at least 95% of the likings', () => {
    const likings = notes.filter((row) => row.expect === 'suggest');
    expect(likings.filter(isUsed).length / likings.length).toBeGreaterThanOrEqual(0.95);
  });

  test('blocks exactly the likings that a warning rules out', () => {
    const outcome = (row: ConflictCase) =>
      everyIdea(row.liking, row.warning).length > 0 ? 'suggest' : 'blocked';
    expect(conflicts.filter((row) => outcome(row) !== row.expect)).toEqual([]);
  });
});
