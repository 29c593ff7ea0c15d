// Draws every icon and splash image from assets/icon.svg.
const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { getChromiumOptions } = require('./chromium');

const MOSS = '#2E6A4E';
const CREAM = '#F6F1E8';

// `share` is how much of the image the mark takes. Android crops adaptive icons to a circle.
const IMAGES = {
  icon: { size: 1024, share: 60, background: MOSS },
  'adaptive-icon': { size: 1024, share: 46 },
  'notification-icon': { size: 96, share: 96, color: '#FFFFFF' },
  'splash-light': { size: 512, share: 70, color: MOSS },
  'splash-dark': { size: 512, share: 70, color: '#86C9A3' },
  favicon: { size: 64, share: 72, background: MOSS, corners: 22 },
};

async function drawImages() {
  const mark = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  for (const [name, image] of Object.entries(IMAGES)) {
    const { size, share, color = CREAM, background = 'none', corners = 0 } = image;
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center;
              background: ${background}; border-radius: ${corners}% }
        svg { width: ${share}%; color: ${color} }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

drawImages();
