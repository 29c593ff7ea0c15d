// The fixtures are frozen: they are what the first release wrote. Never regenerate them.
import { readFileSync } from 'node:fs';
import { LIST_NAMES } from '../../../src/domain/data';
import { launchRuntime, createPhone } from '../../support/phone';

const fixture = (name) =>
  readFileSync(require.resolve(`../../fixtures/version1/${name}.json`), 'utf8');

test('a version 1 store opens whole', async () => {
  const store = JSON.parse(fixture('store'));
  const phone = createPhone();
  phone.reminders.permission = 'granted';
  Object.entries(store).forEach(([key, value]) =>
    phone.storage.values.set(key, JSON.stringify(value)),
  );
  const app = await launchRuntime(phone);

  expect(LIST_NAMES.map((name) => app.getData()[name].length)).toEqual([3, 5, 19, 5, 3, 2]);
  for (const name of LIST_NAMES)
    expect(app.getData()[name]).toMatchObject(store[`saijai.${name}`].data.map(unworded(name)));
  const { lastRescheduleAt, ...settings } = store['saijai.settings'].data;
  expect(app.getData().settings).toMatchObject(settings);
  expect(app.getState().keptKeys).toEqual([]);
});

test('a version 1 backup restores whole', async () => {
  const file = JSON.parse(fixture('backup'));
  const phone = createPhone();
  const app = await launchRuntime(phone);

  expect((await app.restoreFile(fixture('backup'))).lost).toBe(0);
  for (const name of LIST_NAMES)
    expect(app.getData()[name]).toMatchObject(file[name].map(unworded(name)));
  expect(app.getData().settings).toMatchObject(file.settings);
  expect(new Set(phone.reminders.pending.map(({ dateId }) => dateId)).size).toBe(6);
});

/** A later release may word this week's idea differently. */
function unworded(name) {
  return name === 'ideas'
    ? ({ id, sourceNoteId, done }) => ({ id, sourceNoteId, done })
    : (record) => record;
}
