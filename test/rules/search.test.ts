import { searchRecords, splitAtMatch } from '../../src/domain/search';
import { buildDate, buildGift, buildNote } from '../support/records';

const RECORDS = [
  buildNote({ id: 'cafe', title: 'Café order', value: 'Crème brûlée (large)' }),
  buildNote({ id: 'shoes', title: 'ไซซ์รองเท้าผ้าใบ', value: '39' }),
  buildNote({ id: 'water', title: 'น้ำส้ม' }),
  buildGift({ id: 'gift', text: 'Scarf', details: 'from the café by the station' }),
  buildDate(),
];

test.each([
  ['  CAFE ', ['cafe', 'gift']],
  ['creme brulee', ['cafe']],
  ['รองเท้า', ['shoes']],
  ['๓๙', ['shoes']],
  ['น\u0E4D\u0E49\u0E32', ['water']],
  ["nim's", ['birthday']],
  ['nims birthday', ['birthday']],
  ['station scarf', ['gift']],
  ['ผาใบ', ['shoes']],
  ['(large', ['cafe']],
  ['.*', []],
  [' ', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchRecords(RECORDS, query).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['Crème brûlée', 'BRULEE', { before: 'Crème ', match: 'brûlée', after: '' }],
  ['ชอบน้ำส้ม', 'น้ำส', { before: 'ชอบ', match: 'น้ำส้', after: 'ม' }],
  ['a very long way before tea', 'tea', { before: '…ay before ', match: 'tea', after: '' }],
  ['Scarf', 'tea', { before: 'Scarf', match: '', after: '' }],
])('"%s" is split around "%s"', (text, query, expected) => {
  expect(splitAtMatch(text, query, 10)).toEqual(expected);
});
