import { expect } from '@playwright/test';
import { getTranslator } from '../../src/i18n/translator';

export const LOCALES = { en: 'en-GB', th: 'th-TH' };
const START = '2027-01-07T10:00:00+07:00';

/** Opens the preview as a fresh install on Thursday 7 January 2027, and returns its page object. */
export async function openPreview(page, language = 'en') {
  const { t, getQuestion, format } = getTranslator(
    { language, era: 'device' },
    { languages: [language], region: 'GB', uses24HourClock: true, usesBuddhistEra: false },
  );
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));

  // A dialog comes last in the page, so the last match is the one on top.
  const getControl = (name, role = 'button') => page.getByRole(role, { name }).last();
  const app = {
    page,
    t,
    getQuestion,
    format,
    errors,
    getControl,
    language,
    /** The English or the Thai of what a user would type. */
    pickText: (en, th) => (language === 'en' ? en : th),
    getText: (text) => page.getByText(text).filter({ visible: true }).first(),
    tap: (name, role) => getControl(name, role).click(),
    press: (key) =>
      page
        .getByRole('button', { name: t(key), exact: true })
        .last()
        .click(),
    type: (name, text) => getControl(name, 'textbox').fill(text),
    openTab: (name) => app.tap(t(`tabs.${name}`), 'tab'),
    openNotebook: (name) => page.getByText(name, { exact: true }).filter({ visible: true }).click(),
    async goBack(times = 1) {
      for (let step = 0; step < times; step += 1) await app.press('common.back');
    },
    runCommand: (command, ...args) =>
      page.evaluate(([name, values]) => window.preview[name](...values), [command, args]),
    /** For a preview command that reloads the page. */
    restartWith: (...command) =>
      Promise.all([page.waitForEvent('load'), app.runCommand(...command)]),
    readStored: (name) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data ?? [], `saijai.${name}`),
    async loadSampleData() {
      await app.restartWith('loadSampleData');
      await expect.poll(() => app.runCommand('pending')).not.toHaveLength(0);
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
  await expect(getControl(t('notebooks.addFirst'))).toBeVisible();
  await app.runCommand('setClock', START);
  return app;
}
