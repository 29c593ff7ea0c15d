import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { LOCALES, openPreview } from './previewApp';
import { tourScreens } from './tour';
import { tourStorageFaults } from './tour/data';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test('12. Airplane mode', async ({ page, context, baseURL }) => {
  const unexpectedUrls = [];
  page.on(
    'request',
    (request) => !request.url().includes(baseURL) && unexpectedUrls.push(request.url()),
  );
  page.on('requestfailed', (request) => unexpectedUrls.push(request.url()));
  const app = await openPreview(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  const visited = [];
  await tourScreens(app, (name) => visited.push(name));
  expect(visited.at(-1)).toBe('backup-prompt');
  expect([...unexpectedUrls, ...app.errors]).toEqual([]);
});

for (const [colorScheme, language] of [
  ['light', 'en'],
  ['dark', 'th'],
]) {
  test.describe(() => {
    test.use({ colorScheme, locale: LOCALES[language], reducedMotion: 'reduce' });
    test(`no screen breaks WCAG 2.2 AA in the ${colorScheme} theme`, async ({ page }) => {
      await page.addInitScript(axe.source);
      const app = await openPreview(page, language);
      const found = [];
      const checkScreen = async (screen) => {
        // Contrast cannot be judged in the middle of a fade.
        await page.waitForTimeout(400);
        const { violations } = await page.evaluate(
          (runOnly) => window.axe.run({ runOnly }),
          WCAG_AA,
        );
        for (const { id, nodes } of violations) found.push(`${screen}: ${id}: ${nodes[0].html}`);
      };
      await tourScreens(app, checkScreen);
      await tourStorageFaults(app, checkScreen);
      expect(found).toEqual([]);
    });
  });
}
