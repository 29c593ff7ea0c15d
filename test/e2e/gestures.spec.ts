import { expect, test } from '@playwright/test';
import { openPreview } from './previewApp';

async function createPointer(page, hasTouch) {
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { mouse } = page;
  return hasTouch
    ? {
        down: (x, y) => dispatchTouch('touchStart', { x, y }),
        move: (x, y) => dispatchTouch('touchMove', { x, y }),
        up: () => dispatchTouch('touchEnd'),
      }
    : {
        down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
        move: (x, y) => mouse.move(x, y),
        up: () => mouse.up(),
      };
}

for (const hasTouch of [false, true]) {
  test.describe(hasTouch ? 'with touch' : 'with a mouse', () => {
    test.use({ hasTouch });
    let app;
    test.beforeEach(async ({ page }) => {
      app = await openPreview(page);
      await app.loadSampleData();
    });

    async function dragElement(target, right, down) {
      const { page } = app;
      const pointer = await createPointer(page, hasTouch);
      // Rows measure themselves before they can move, and a finger rests at both ends of a drag.
      await page.waitForTimeout(500);
      const box = await target.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await pointer.down(x, y);
      await page.waitForTimeout(300);
      for (let step = 1; step <= 15; step += 1) {
        await pointer.move(x + (right * step) / 15, y + (down * step) / 15);
        await page.waitForTimeout(25);
      }
      await page.waitForTimeout(200);
      await pointer.up();
    }

    test('a swipe deletes a note, and Undo puts it back', async () => {
      await app.openNotebook('Nim');
      await app.tap('Food, ');
      await dragElement(app.getControl('Prawns'), -160, 0);
      await expect(app.getText('mild rash')).toBeHidden();
      await app.tap('Undo');
      await app.tap('Prawns');
      await expect(app.getControl('Details', 'textbox')).toHaveValue('mild rash');
    });

    test('a swipe deletes a date and its reminders', async () => {
      await app.openNotebook('Nim');
      await app.tap('Dates, ');
      await dragElement(app.getControl('Anniversary'), -160, 0);
      await expect(app.getText('Date deleted')).toBeVisible();
      await expect(app.getControl('Nim · Dates', 'heading')).toBeVisible();
      await expect
        .poll(async () => JSON.stringify(await app.runCommand('pending')))
        .not.toContain('Anniversary');
    });

    test('a drag reorders the plan, and a long plan still scrolls', async ({ page }) => {
      await app.tap('plan 2/3');
      await app.tap('Surprise plan');
      await dragElement(page.getByTestId('drag-handle').first(), 0, 160);
      await expect(page.getByRole('checkbox')).toContainText(['Invite', 'Collect', 'Book']);
      expect((await app.readStored('steps')).map(({ order }) => order)).toEqual([2, 0, 1]);

      await page.setViewportSize({ width: 390, height: 330 });
      await expect(app.getControl('Add a step', 'textbox')).not.toBeInViewport();
      if (hasTouch) await dragElement(app.getControl('Collect', 'checkbox'), 0, -180);
      else
        await app
          .getControl('Invite', 'checkbox')
          .hover()
          .then(() => page.mouse.wheel(0, 300));
      await expect(app.getControl('Add a step', 'textbox')).toBeInViewport();
    });
  });
}
