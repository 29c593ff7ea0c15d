// Writes every screen, in each of these configurations, into screenshots/.
import { test } from '@playwright/test';
import { TEXT_LIMITS } from '../src/domain/text';
import { LOCALES, openPreview } from '../test/e2e/previewApp';
import { tourScreens } from '../test/e2e/tour';
import { tourStorageFaults } from '../test/e2e/tour/data';
import { encodeEntries } from '../test/fakes/storedEntries';
import {
  buildData,
  buildDate,
  buildGift,
  buildNote,
  buildNotebook,
  buildStep,
} from '../test/support/records';

const CONFIGURATIONS = [
  { language: 'en', colorScheme: 'light', width: 390, height: 844 },
  { language: 'th', colorScheme: 'dark', width: 390, height: 844 },
  { language: 'en', colorScheme: 'dark', width: 320, height: 640 },
  { language: 'th', colorScheme: 'light', width: 320, height: 640 },
  { language: 'en', colorScheme: 'light', width: 820, height: 1100 },
  { language: 'en', colorScheme: 'light', width: 390, height: 844, largeText: true },
  { language: 'th', colorScheme: 'light', width: 390, height: 844, largeText: true },
];

async function tourLongestTexts(app, visit) {
  const { page, t, tap } = app;
  const filler = app.pickText('Wonderfully long-winded words ', 'ข้อความที่ยาวมากจนเต็มบรรทัด');
  const fillField = (field) => filler.repeat(30).slice(0, TEXT_LIMITS[field]).trim();
  const data = buildData({
    notebooks: [buildNotebook({ name: fillField('name') })],
    notes: [
      buildNote({ title: fillField('noteTitle'), value: fillField('noteValue'), meaning: 'like' }),
    ],
    dates: [buildDate({ title: fillField('dateTitle'), month: 4, day: 17 })],
    gifts: [buildGift({ text: fillField('gift'), details: fillField('giftDetails') })],
    steps: [buildStep({ text: fillField('step'), daysBefore: 365 })],
  });
  await page.evaluate(
    (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
    encodeEntries(data),
  );
  await page.reload();
  await app.press('common.dismiss');
  await visit('long-notebooks');
  await app.openNotebook(fillField('name'));
  await visit('long-notebook');
  await tap(t('categories.small'));
  await visit('long-category');
  await tap(fillField('noteTitle'));
  await visit('long-note');
  await app.goBack(3);
  await tap(t('notebooks.giftsToBuy', { count: 1 }));
  await visit('long-date');
  await tap(t('plan.title'));
  await visit('long-plan');
}

for (const { language, colorScheme, width, height, largeText } of CONFIGURATIONS) {
  const directory = `${language}-${colorScheme}-${width}${largeText ? '-large-text' : ''}`;
  test.describe(() => {
    test.use({ locale: LOCALES[language], colorScheme, viewport: { width, height } });
    test(directory, async ({ page }) => {
      const app = await openPreview(page, language);
      if (largeText) await app.restartWith('setFontScale', 2);
      const captureScreen = async (name) => {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(500);
        await page.screenshot({
          path: `screenshots/${directory}/${name}.png`,
          style: '.fold { display: none }',
        });
      };
      await tourScreens(app, captureScreen);
      await tourStorageFaults(app, captureScreen);
      await tourLongestTexts(app, captureScreen);
    });
  });
}
