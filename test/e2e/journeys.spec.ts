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
  await app.press('dates.add');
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
      await app.press('idea.addNote');
      await app.type(app.t('common.title'), flower);
      await expect(app.getControl(app.t('noteEditor.useForIdeas'), 'switch')).toContainText(
        app.pickText('Pick up sunflowers for Nim on your way home', 'ขากลับแวะซื้อดอกทานตะวันไปฝากนิ่ม'),
      );
      await app.press('common.save');
      await app.getControl(app.t('idea.another')).waitFor();
      const first = await app.getText(flower).innerText();
      await app.press('idea.another');
      await expect(app.getText(flower)).not.toHaveText(first);
      await expect(app.getText(flower)).toContainText(name);
    });
  });
}

test('backup, delete all and restore give the same notebooks and reminders', async ({ page }) => {
  const app = await openPreview(page);
  await app.loadSampleData();
  const everything = () =>
    Promise.all([
      ...['notebooks', 'notes', 'dates', 'gifts', 'steps', 'ideas'].map(app.readStored),
      app.runCommand('pending'),
    ]);
  await app.openTab('Settings');
  const before = await everything();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save a backup')]);
  expect(download.suggestedFilename()).toBe('saijai-backup-2027-01-07.json');

  await app.press('erase.action');
  await page.keyboard.type('delete\n');
  await expect.poll(async () => (await everything()).flat()).toEqual([]);
  await app.openTab('Notebooks');
  await app.pickFile(readFileSync(await download.path()));
  await app.press('backup.confirm');
  await expect.poll(everything).toEqual(before);
});
