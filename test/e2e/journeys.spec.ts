import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { LOCALES, openPreview } from './previewApp';

async function addPerson(app, name) {
  await app.press('notebooks.addFirst');
  await app.type(app.t('notebookEditor.name'), name);
  await app.press('common.save');
  await app.openNotebook(name);
}

test('from a fresh install to a tapped reminder with the unbought gift ideas', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  const app = await openPreview(page);
  await addPerson(app, 'Nim');
  await app.tap('Add Nim’s birthday');
  await page.keyboard.type('17');
  await app.press('dateEditor.month');
  await app.tap('January', 'radio');
  await app.press('common.save');
  await app.tap(/^Allow$/);
  await app.tap('Nim’s birthday');
  await app.tap('Add a gift idea', 'textbox');
  await page.keyboard.type('Earrings\nScarf\nPottery class\nFilm\n');
  await app.tap('Scarf', 'checkbox');
  await expect(app.getText('Earrings · Pottery class · Film')).toBeVisible();

  await page.reload();
  await app.tap('Jump to the next reminder');
  await app.tap('Nim’s birthday in 7 days Earrings · Pottery class · Film');
  await expect(app.getControl('Gift ideas', 'heading')).toBeVisible();
  await expect(app.getControl('Scarf', 'checkbox')).toBeChecked();
  expect(app.errors).toEqual([]);
});

for (const language of ['en', 'th']) {
  test.describe(() => {
    test.use({ locale: LOCALES[language] });
    test(`a note becomes the week’s idea in ${language}`, async ({ page }) => {
      const app = await openPreview(page, language);
      const [name, flower] = app.pickText(['Nim', 'sunflowers'], ['นิ่ม', 'ดอกทานตะวัน']);
      await addPerson(app, name);
      await app.press('categoryList.add');
      await page.keyboard.type(flower);
      await expect(app.getControl(app.t('meanings.like'), 'radio')).toBeChecked();
      await app.press('common.save');
      await app.getControl(app.t('idea.another')).waitFor();
      const first = await app.getText(flower).innerText();
      await app.press('idea.another');
      await expect(app.getText(flower)).not.toHaveText(first);
      await expect(app.getText(flower)).toContainText(name);
    });
  });
}

test('a double tap on Done leaves the idea done', async ({ page }) => {
  const app = await openPreview(page);
  await app.loadSampleData();
  await app.openNotebook('Nim');
  await app.getControl(/^Done$/).dblclick();
  await expect(app.getText('Nicely done')).toBeVisible();
  await expect(app.getControl('Nudge me')).toBeVisible();
});

test('a double tap on Save does not answer the sorting sheet that follows', async ({ page }) => {
  const app = await openPreview(page);
  await addPerson(app, 'Nim');
  await app.press('categoryList.add');
  await page.keyboard.type('that thing from Tuesday');
  await app.getControl('Save').dblclick();
  await app.tap('Only kept here');
  await expect.poll(() => app.readStored('notes')).toMatchObject([{ meaning: 'fact' }]);
});

test('a double tap on a gift leaves it ticked', async ({ page }) => {
  const app = await openPreview(page);
  await app.loadSampleData();
  await app.tap('plan 2/3');
  await app.getControl('Silver moon earrings', 'checkbox').dblclick();
  await expect(app.getControl('Silver moon earrings', 'checkbox')).toBeChecked();
});

test('the meaning row and Save fit above a 336-point keyboard', async ({ page }) => {
  const app = await openPreview(page);
  await addPerson(app, 'Nim');
  await app.press('categoryList.add');
  await page.setViewportSize({ width: 390, height: 844 - 47 - 336 });
  await app.type('Details', 'A long note. '.repeat(35));
  await expect(app.getControl('Avoid', 'radio')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Save')).toBeInViewport({ ratio: 1 });
});

test('backup, delete all and restore give the same notebooks and reminders', async ({ page }) => {
  const app = await openPreview(page);
  await app.loadSampleData();
  const takeSnapshot = () =>
    Promise.all([
      ...['notebooks', 'notes', 'dates', 'gifts', 'steps', 'ideas'].map(app.readStored),
      app.runCommand('pending'),
    ]);
  await app.openTab('Settings');
  const before = await takeSnapshot();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save a backup')]);
  expect(download.suggestedFilename()).toBe('saijai-backup-2027-01-07.json');

  await app.press('erase.action');
  await page.keyboard.type('delete\n');
  await expect.poll(async () => (await takeSnapshot()).flat()).toEqual([]);
  await app.openTab('Notebooks');
  await app.pickFile(readFileSync(await download.path()));
  await app.press('backup.confirm');
  await expect.poll(takeSnapshot).toEqual(before);
});
