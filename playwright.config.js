const { defineConfig } = require('@playwright/test');
const { getChromiumOptions } = require('./scripts/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);

module.exports = defineConfig({
  timeout: 300_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  webServer: { command: `sirv dev/dist --quiet --etag --host 127.0.0.1 --port ${port}`, port },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getChromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Bangkok',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'scripts/bench', testMatch: '*.bench.ts', timeout: 0 },
  ],
});
