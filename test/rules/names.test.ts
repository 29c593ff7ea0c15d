import { parseNotebookForm } from '../../src/domain/forms/notebookForm';
import { getTranslator } from '../../src/i18n/translator';
import { BRITISH, launchWithData } from '../support/phone';
import { buildNotebook } from '../support/records';

const parseName = (name) => parseNotebookForm(buildNotebook({ name }), [buildNotebook()]);

test.each(['\u202E', '\u2067\u2069', '\u3164', '\u00AD', '\u2800', '\u{E0041}', '\u0007'])(
  'the name %j has no visible character',
  (name) => {
    expect(parseName(name).errors.name).toEqual({ code: 'nameMissing' });
  },
);

test.each(['\u202ENim', 'N\u2066im', 'Nim\u00AD'])('the name %j duplicates Nim', (name) => {
  expect(parseName(name).errors.name).toEqual({ code: 'nameTaken' });
});

test('a typed name loses its direction controls', () => {
  expect(parseName('\u202EFah').values.name).toBe('Fah');
});

test('stored names become visible, distinct and free of direction controls', async () => {
  const notebooks = ['Nim', '\u202ENim', '\u202E'].map((name, index) =>
    buildNotebook({ id: `p${index}`, name }),
  );
  const { app } = await launchWithData({ notebooks });
  expect(app.getData().notebooks.map(({ name }) => name)).toEqual(['Nim', 'Nim (2)', 'Recovered']);
});

test('a right-to-left name is isolated from the text around it', () => {
  const { t } = getTranslator({ language: 'en', era: 'device' }, BRITISH);
  expect(t('home.scoreSentence', { name: 'שרה', score: 50 })).toBe(
    'Your score for knowing \u2068שרה\u2069 is 50%',
  );
});
