import { expect } from '@playwright/test';
import { wordsFor } from '../../src/i18n/words';

export const LOCALES = { en: 'en-GB', th: 'th-TH' };
const START = '2027-01-07T10:00:00+07:00';

/** Opens the preview as a fresh install on Thursday 7 January 2027, and gives a user's verbs. */
export async function openPreview(page, language = 'en') {
  const { t, question, format } = wordsFor(
    { language, era: 'device' },
    { languages: [language], region: 'GB', uses24HourClock: true, usesBuddhistEra: false },
  );
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));

  // A dialog comes last in the page, so the last match is the one on top.
  const control = (name, role = 'button') => page.getByRole(role, { name }).last();
  const app = {
    page,
    t,
    question,
    format,
    errors,
    control,
    language,
    /** The English or the Thai of what a user would type. */
    say: (en, th) => (language === 'en' ? en : th),
    text: (text) => page.getByText(text).filter({ visible: true }).first(),
    tap: (name, role) => control(name, role).click(),
    press: (key) =>
      page
        .getByRole('button', { name: t(key), exact: true })
        .last()
        .click(),
    type: (name, text) => control(name, 'textbox').fill(text),
    tab: (name) => app.tap(t(`tabs.${name}`), 'tab'),
    openNotebook: (name) => page.getByText(name, { exact: true }).filter({ visible: true }).click(),
    async back(times = 1) {
      for (let step = 0; step < times; step += 1) await app.press('common.back');
    },
    preview: (command, ...args) =>
      page.evaluate(([name, values]) => window.preview[name](...values), [command, args]),
    stored: (name) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data ?? [], `saijai.${name}`),
    async loadSampleData() {
      await Promise.all([page.waitForEvent('load'), app.preview('loadSampleData')]);
      await expect.poll(() => app.preview('pending')).toHaveLength(18);
    },
    async pickFile(contents) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.tap(t('backup.restore')),
      ]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(contents),
      });
    },
  };

  await page.goto('/');
  await expect(control(t('notebooks.addFirst'))).toBeVisible();
  await app.preview('setClock', START);
  return app;
}
