import { EMPTY_DATA } from '../../../src/domain/collections';
import { isLiking } from '../../../src/domain/notes';
import { decodeEnvelope } from '../../../src/storage/envelope';
import { encodeCollection, toStoredRecord } from '../../../src/storage/format';
import { parseData } from '../../../src/storage/parseData';
import { parseList } from '../../../src/storage/parseRecords';
import { buildNote } from '../../support/records';

const NOTES = [
  { title: 'sunflowers', meaning: 'like' },
  { title: 'peanuts', value: 'a "bad" night, {twice}', meaning: 'avoid', rulings: { other: true } },
  { title: 'แพ้กุ้ง', value: 'ผื่นขึ้น\nทั้งตัว [มาก]', questionKey: 'allergies' },
  { title: '{"id":', value: '},{"id":"x"}', meaning: 'fact' },
].map(buildNote);
const STORED_TEXT = encodeCollection(NOTES);
const RECORD_RANGES = NOTES.map((note) => {
  const json = JSON.stringify(toStoredRecord(note));
  return { note, start: STORED_TEXT.indexOf(json), end: STORED_TEXT.indexOf(json) + json.length };
});
const OFFSETS = [...STORED_TEXT].map((_, offset) => offset);

const recoverNotes = (text) => parseData({ notes: decodeEnvelope('notes', text) }).data.notes;

test('text cut at any offset gives exactly the records before the cut', () => {
  for (const offset of OFFSETS) {
    const intact = RECORD_RANGES.filter(({ end }) => end <= offset).map(({ note }) => note);
    expect({ offset, notes: recoverNotes(STORED_TEXT.slice(0, offset)) }).toEqual({
      offset,
      notes: intact,
    });
  }
});

describe('with any one punctuation mark removed', () => {
  const cases = OFFSETS.filter((offset) => /["{}[\],:]/.test(STORED_TEXT[offset])).map(
    (offset) => ({
      offset,
      notes: recoverNotes(STORED_TEXT.slice(0, offset) + STORED_TEXT.slice(offset + 1)),
    }),
  );

  test('every other record loads', () => {
    for (const { offset, notes } of cases) {
      const intact = RECORD_RANGES.filter(({ start, end }) => offset < start || offset >= end).map(
        ({ note }) => note,
      );
      expect({ offset, notes }).toEqual({ offset, notes: expect.arrayContaining(intact) });
    }
  });

  test('a warning never loads as a liking', () => {
    const isMisread = (note) => note.title === 'peanuts' && isLiking(note, 'Nim');
    expect(cases.filter(({ notes }) => notes.some(isMisread))).toEqual([]);
  });
});

test.each([
  ['updatedAt', 'yesterday'],
  ['updatedAt', undefined],
  ['id', null],
])('a note whose %s is %s still loads', (field, value) => {
  expect(parseList('notes', [{ ...NOTES[0], [field]: value }])).toMatchObject({
    value: [{ title: 'sunflowers' }],
    invalidCount: 0,
  });
});

describe('settings cut at any offset', () => {
  function readDiscreetValues(discreet) {
    const text = encodeCollection({ ...EMPTY_DATA.settings, discreet });
    return [...text].map(
      (_, offset) =>
        parseData({ settings: decodeEnvelope('settings', text.slice(0, offset)) }).data.settings
          .discreet,
    );
  }

  test('never turn Discreet off', () => {
    expect(readDiscreetValues(true)).not.toContain(false);
  });

  test('leave Discreet off once its value is readable', () => {
    expect(readDiscreetValues(false).slice(100)).not.toContain(true);
  });
});
