import { createPhone } from '../../support/phone';
import { buildData, buildNote } from '../../support/records';

/** Launches a fresh copy of the app's modules, and reports whether that read a note. */
async function isReaderUsedAtLaunch(phone) {
  jest.resetModules();
  const tokenizer = jest.requireActual('../../../src/domain/reader/words/tokens');
  const tokenize = jest.spyOn(tokenizer, 'tokenize');
  (await jest.requireActual('../../support/phone').launchRuntime(phone)).close();
  return tokenize.mock.calls.length > 0;
}

test.each([
  ['has an idea', 'sunflowers'],
  ['has no usable note', 'allergic to prawns'],
])('only the first launch of a week reads a notebook that %s', async (_name, title) => {
  const phone = createPhone({ data: buildData({ notes: [buildNote({ title })] }) });
  expect([await isReaderUsedAtLaunch(phone), await isReaderUsedAtLaunch(phone)]).toEqual([
    true,
    false,
  ]);
});
