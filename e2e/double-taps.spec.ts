import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test('a child who taps everything twice gets each thing once', async ({ app, page }) => {
  const devtools = await page.context().newCDPSession(page);
  async function twice(name) {
    await app.button(name).scrollIntoViewIfNeeded();
    const { x, y, width, height } = await app.button(name).boundingBox();
    const finger = [{ x: x + width / 2, y: y + height / 2 }];
    // Stamped 120 ms apart, however busy the machine is.
    for (const timestamp of [Date.now() / 1000, Date.now() / 1000 + 0.12]) {
      await devtools.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: finger,
        timestamp,
      });
      await devtools.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
      await page.waitForTimeout(300);
    }
  }

  await app.start();
  await twice('Prophets');
  await expect(app.role('radio', 'Prophets')).toBeChecked();
  await twice(/^Sulayman/);
  await twice('Play');
  await app.expectSound();
  await twice(/^Sleep timer/);
  await expect(app.role('radio', 'Off')).toBeChecked();
  await twice('Close');
  await twice('Pause');
  await app.expectSilence();
  await twice('Close player');
  await expect(app.heading('Sulayman and the Little Ant')).toBeVisible();
  await twice('Back');
  await expect(app.heading('Stories')).toBeVisible();
});
