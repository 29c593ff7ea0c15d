// Writes every screen, in each of these looks, into screenshots/.
import { test } from '@playwright/test';
import { TEXT_LIMITS } from '../src/domain/text';
import { LOCALES, openPreview } from '../test/e2e/previewApp';
import { tourScreens, tourStorageFaults } from '../test/e2e/tour';
import { storedEntries } from '../test/fakes/storedEntries';
import { aDate, aGift, aNote, aNotebook, aStep, someData } from '../test/support/records';

const LOOKS = [
  { language: 'en', colorScheme: 'light', width: 390, height: 844 },
  { language: 'th', colorScheme: 'dark', width: 390, height: 844 },
  { language: 'en', colorScheme: 'dark', width: 320, height: 640 },
  { language: 'th', colorScheme: 'light', width: 320, height: 640 },
  { language: 'en', colorScheme: 'light', width: 820, height: 1100 },
  { language: 'en', colorScheme: 'light', width: 390, height: 844, largeText: true },
  { language: 'th', colorScheme: 'light', width: 390, height: 844, largeText: true },
];

/** A browser has no system font size. As on a phone, icons, rings and the countdown keep theirs. */
function scaleText(factor) {
  const texts = [...document.querySelectorAll('main [dir=auto], main input, main textarea')]
    .filter(
      (text) =>
        !text.matches(
          '[aria-hidden], [aria-hidden] > :only-child, [role=img] > [dir]:not(:first-child), h2[aria-label]',
        ),
    )
    .map((text) => ({ text, ...getComputedStyle(text) }));
  for (const { text, fontSize, lineHeight } of texts) {
    text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

async function tourLongestTexts(app, visit) {
  const { page, t, tap } = app;
  const filler = app.say('Wonderfully long-winded words ', 'ข้อความที่ยาวมากจนเต็มบรรทัด');
  const longest = (field) => filler.repeat(30).slice(0, TEXT_LIMITS[field]).trim();
  const data = someData({
    notebooks: [aNotebook({ name: longest('name') })],
    notes: [aNote({ title: longest('noteTitle'), value: longest('noteValue'), ideaUse: 'always' })],
    dates: [aDate({ title: longest('dateTitle'), day: 8 })],
    gifts: [aGift({ text: longest('gift') })],
    steps: [aStep({ text: longest('step'), daysBefore: 365 })],
  });
  await page.evaluate(
    (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
    storedEntries(data),
  );
  await page.reload();
  await app.press('storage.dismiss');
  await visit('long-notebooks');
  await app.openNotebook(longest('name'));
  await visit('long-notebook');
  await tap(t('categories.small'));
  await visit('long-category');
  await tap(longest('noteTitle'));
  await visit('long-note');
  await app.back(3);
  await tap(t('notebooks.giftsToBuy', { count: 1 }));
  await visit('long-date');
  await tap(t('plan.title'));
  await visit('long-plan');
}

for (const { language, colorScheme, width, height, largeText } of LOOKS) {
  const look = `${language}-${colorScheme}-${width}${largeText ? '-large-text' : ''}`;
  test.describe(() => {
    test.use({ locale: LOCALES[language], colorScheme, viewport: { width, height } });
    test(look, async ({ page }) => {
      if (largeText) await page.addInitScript('onload = () => preview.setFontScale(2)');
      const app = await openPreview(page, language);
      const capture = async (name) => {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(500);
        if (largeText) await page.evaluate(scaleText, 2);
        await page.screenshot({
          path: `screenshots/${look}/${name}.png`,
          style: '.fold { display: none }',
        });
        if (largeText) await page.evaluate(scaleText, 0.5);
      };
      await tourScreens(app, capture);
      await tourStorageFaults(app, capture);
      await tourLongestTexts(app, capture);
    });
  });
}
