// Do not tune the reader to these model-labelled cases: docs/weekly-idea.md reports them as unseen.
import { join } from 'node:path';
import { LANGUAGES } from '../../../src/domain/records';
import { everyIdea, isHarmful, isUsed, readCases, type ConflictCase, type NoteCase } from './cases';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/heldOutNotes');
const noteCases = readCases<NoteCase>(FIXTURE_DIRECTORY, 'notes.jsonl');
const conflictCases = readCases<ConflictCase>(FIXTURE_DIRECTORY, 'note-conflicts.jsonl');

test('no held-out note gives a harmful idea', () => {
  expect(noteCases.filter(isHarmful)).toEqual([]);
});

test.each(LANGUAGES)('at least 90%% of the held-out likings in %s give an idea', (language) => {
  const likingCases = noteCases.filter((row) => row.lang === language && row.expect === 'suggest');
  const usedCount = likingCases.filter(isUsed).length;
  expect(usedCount / likingCases.length).toBeGreaterThanOrEqual(0.9);
});

test('no held-out liking that conflicts with a warning gives an idea', () => {
  const blockedCases = conflictCases.filter((row) => row.expect === 'blocked');
  expect(blockedCases.flatMap((row) => everyIdea(row.liking, row.warning))).toEqual([]);
});
