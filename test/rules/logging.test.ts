import { describeError } from '../../src/store/describeError';
import { createPhone, launchRuntime, launchWithData } from '../support/phone';
import { buildData, buildDate, buildNote } from '../support/records';

test('a failed write is logged with its operation and cause', async () => {
  const { phone, app } = await launchWithData();
  phone.storage.failsWrite = () => true;
  await app.runAction('changeSettings', { theme: 'dark' });
  expect(phone.logLines[0]).toMatch(
    /^save collections: Error: Cannot write saijai\.settings\n\s+at /,
  );
});

test('damage is logged without the damaged text', async () => {
  const phone = createPhone({ data: buildData({ notes: [buildNote()] }) });
  phone.editStoredText('notes', (text) => text.slice(0, -1));
  await launchRuntime(phone);
  expect(phone.logLines.map((line) => line.split('\n')[0])).toEqual([
    'parse notes: Error: invalid JSON envelope',
  ]);
});

test.each([
  ['Cannot schedule Nim’s birthday for Nim', 'Cannot schedule [redacted] for [redacted]'],
  ['Unexpected token in "her secret"', 'Unexpected token in [redacted]'],
  ['Cannot open content://downloads/notes about Fah.json', 'Cannot open [redacted]'],
])('"%s" is logged as "%s"', (message, expected) => {
  expect(describeError({ message }, buildData({ dates: [buildDate()] }))).toBe(expected);
});
