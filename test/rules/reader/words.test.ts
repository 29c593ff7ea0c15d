import { CONDITION_GROUPS } from '../../../src/domain/reader/words/conditions';
import * as en from '../../../src/domain/reader/words/en';
import { findWord } from '../../../src/domain/reader/words/lexicon';
import { expandList, splitEntries } from '../../../src/domain/reader/words/lists';
import * as th from '../../../src/domain/reader/words/th';
import { getText, tokenize } from '../../../src/domain/reader/words/tokens';
import { getKey } from '../../../src/domain/reader/words/units';

const listSpellings = (list) => expandList(list).map((phrase) => phrase.split(/[=<]/)[0]);

test.each([
  ['ชอบขนมครก', ['ชอบ', 'ขนมครก']],
  ['แพ้นมวัว', ['แพ้', 'นมวัว']],
  ['ชอบยำมากกกก', ['ชอบ', 'ยำ', 'มากกกก']],
  ['Can’t stand ice-creams', ['Can’t stand', 'ice-creams']],
])('tokenize splits "%s" into %j', (text, expected) => {
  expect(tokenize(text).map((token) => getText([token]))).toEqual(expected);
});

test('both ways to type sara am give one key', () => {
  expect(getKey('ย\u0E4Dา')).toBe(getKey('ยำ'));
});

describe.each([
  ['en', en],
  ['th', th],
])('the %s lists', (_language, lists) => {
  test('every cue and grammar word is found with the role of its list', () => {
    const shadowed = Object.entries({ ...lists.cues, ...lists.grammar }).flatMap(([role, list]) =>
      listSpellings(list).filter((spelling) => findWord(getKey(spelling))?.role !== role),
    );
    expect(shadowed).toEqual([]);
  });

  test('every thing is found with the topic of its list', () => {
    const shadowed = [lists.labels, ...lists.things]
      .flatMap(Object.entries)
      .flatMap(([topic, list]) =>
        listSpellings(list).filter((spelling) => {
          const withoutPrefix = spelling.slice(spelling.indexOf(' ') + 1);
          return ![spelling, withoutPrefix].some((text) => findWord(getKey(text))?.topic === topic);
        }),
      );
    expect(shadowed).toEqual([]);
  });

  // Stemming can give a brand the key of a common word, as it does "Crunchie" and "crunchy".
  test('no proper name in a food group is found as a common word', () => {
    const names = lists.edibleGroups
      .flatMap(Object.values)
      .flatMap(listSpellings)
      .map((text) => text.replace(/^a /, ''))
      .filter((text) => /^[A-Z]/.test(text));
    expect(names.filter((name) => !/^[A-Z]/.test(findWord(getKey(name)).spelling))).toEqual([]);
  });

  test('every condition is in the table of conditions', () => {
    expect(Object.keys(CONDITION_GROUPS)).toEqual(
      expect.arrayContaining(Object.keys(lists.conditions)),
    );
  });
});

test('every group that a condition rules out is a listed group or thing', () => {
  const groupNames = [en, th]
    .flatMap((lists) => [...lists.edibleGroups, ...lists.groups])
    .flatMap(Object.keys);
  const ruledOut = Object.values(CONDITION_GROUPS).flatMap(splitEntries);
  expect(
    ruledOut.filter(
      (name) => !groupNames.map(getKey).includes(getKey(name)) && !findWord(getKey(name)),
    ),
  ).toEqual([]);
});
