import { isBackupDue } from '../../src/domain/backupPrompt';
import { launchWithData, returnAt } from '../support/phone';
import { buildData, buildDate, buildNote } from '../support/records';

const buildNotes = (count) => Array.from({ length: count }, () => buildNote());

test.each([
  [13, false],
  [14, true],
])('with one person, %i notes and no backup, a backup is due: %s', (noteCount, expected) => {
  expect(isBackupDue(buildData({ notes: buildNotes(noteCount) }), '2027-01-07')).toBe(expected);
});

test.each([
  ['2027-02-05', false],
  ['2027-02-06', true],
])('after Later on 7 January, a backup is due on %s: %s', (today, expected) => {
  const data = buildData({ notes: buildNotes(20), settings: { backupPostponedOn: '2027-01-07' } });
  expect(isBackupDue(data, today)).toBe(expected);
});

test.each([
  ['2027-04-06', true, false],
  ['2027-04-07', true, true],
  ['2027-09-01', false, false],
])(
  'after a backup on 7 January, on %s with changes: %s, a backup is due: %s',
  async (today, hasChanges, expected) => {
    const { phone, app } = await launchWithData({
      notes: buildNotes(20),
      dates: [buildDate({ month: 2, day: 29 })],
    });
    await app.runAction('saveBackup');
    if (hasChanges) await app.runAction('addGift', 'nim', null, { text: 'Scarf', details: '' });
    await returnAt(phone, `${today} 10:00`);
    expect(isBackupDue(app.getData(), today)).toBe(expected);
  },
);
