import * as fc from 'fast-check';
import { encodeBackup } from '../../../src/storage/backupFile';
import { wholeData } from '../../support/arbitraries';
import { createPhone, launchRuntime } from '../../support/phone';

const LISTS = ['notebooks', 'dates', 'notes', 'gifts', 'steps'];
const DEEP = `${'['.repeat(20_000)}${']'.repeat(20_000)}`;

const damage = fc.record({
  list: fc.constantFrom(...LISTS),
  kind: fc.constantFrom('cut', 'wrongType', 'notAList', 'duplicateId', 'missingParent'),
  position: fc.nat(),
  junk: fc.constantFrom(null, -1.5, 1e300, '', true, {}, [], 'DEEP'),
});

/** The damaged list, and the records of it that must survive. */
function applyDamage(records, { kind, position, junk }) {
  const [first, ...rest] = records;
  const fields = Object.keys(first);
  return {
    cut: [records, []],
    notAList: [junk, []],
    wrongType: [[{ ...first, [fields[position % fields.length]]: junk }, junk, ...rest], rest],
    duplicateId: [[...rest, { ...first, id: rest[0].id }], records],
    missingParent: [rest, rest],
  }[kind];
}

function toText(json, { kind, position }) {
  const text = JSON.stringify(json).replaceAll('"DEEP"', DEEP);
  return kind === 'cut' ? text.slice(0, 1 + (position % (text.length - 1))) : text;
}

async function expectRecordsKept(phone, app, good) {
  app.close();
  const data = (await launchRuntime(phone)).getData();
  for (const name of LISTS) {
    // The app may renumber a record.
    for (const { id, scheduledIds, ...content } of good[name]) {
      expect(data[name]).toContainEqual(expect.objectContaining(content));
    }
  }
  const notebookIds = data.notebooks.map(({ id }) => id);
  expect(
    [...data.notes, ...data.dates].filter(({ notebookId }) => !notebookIds.includes(notebookId)),
  ).toEqual([]);
}

test('damage to a stored value never stops the app or costs a good record', () =>
  fc.assert(
    fc.asyncProperty(wholeData, damage, async (data, fault) => {
      const [damaged, good] = applyDamage(data[fault.list], fault);
      const phone = createPhone({ data });
      phone.storage.values.set(
        `saijai.${fault.list}`,
        toText({ version: 2, data: damaged }, fault),
      );
      await expectRecordsKept(phone, await launchRuntime(phone), { ...data, [fault.list]: good });
    }),
    { seed: 11, numRuns: 200 },
  ));

test('damage to a backup file never stops the app or costs a good record', () =>
  fc.assert(
    fc.asyncProperty(wholeData, damage, async (data, fault) => {
      const [damaged, good] = applyDamage(data[fault.list], fault);
      const file = { ...JSON.parse(encodeBackup(data, new Date(0))), [fault.list]: damaged };
      const phone = createPhone();
      const app = await launchRuntime(phone);
      const picked = await app.restoreFile(toText(file, fault));
      if (fault.kind === 'cut') expect(picked).toBe('cutOff');
      else await expectRecordsKept(phone, app, { ...data, [fault.list]: good });
    }),
    { seed: 12, numRuns: 200 },
  ));
