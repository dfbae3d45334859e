import { expect, test } from './support/fixtures';
import { makeTake } from './support/voice-tours';

test('a parent’s du’a and goodnight play in the routine offline, each phrase lit on time', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openParentZone();
  await app.tap(/^Family voices/, /^For Amina/);
  await makeTake(app, ['Stop']);
  await app.tap('Save', 'Add to Amina’s bedtime', /^Du’as/, /^When I lie down/);

  // The page's own clock says when Next was tapped, whatever the app makes of it.
  await page.evaluate(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      this.addEventListener('start', () => {
        const startedAt = performance.now();
        const note = () => Object.assign(window, { nextAtMs: performance.now() - startedAt });
        addEventListener('click', note, { once: true, capture: true });
      });
      start.call(this);
    };
  });
  await makeTake(app, ['Next line', 'Finish']);
  await app.tap('Save');
  await expect(app.button(/^When I lie down.*Mama/)).toBeVisible();
  const nextAtMs = await page.evaluate(() => window.nextAtMs);

  await app.set({ host: 'offline' });
  await app.setClock('2027-01-06T20:00:00Z');
  await app.breakHost();
  await page.goto('/');
  await expect(app.button('Play bedtime')).toBeVisible();
  await app.setOffline(true);
  await page.evaluate(() => {
    window.litAt = {};
    window.sounded = new Set();
    setInterval(() => {
      for (const { src, paused, volume, currentTime } of window.audioElements) {
        if (!paused && volume > 0 && currentTime > 1) window.sounded.add(src);
      }
    }, 100);
    new MutationObserver(() => {
      const phrase = document.querySelector('[aria-current="true"]')?.lastChild.textContent;
      const sound = window.audioElements.find((element) => !element.paused);
      if (phrase && sound) window.litAt[phrase] ??= sound.currentTime * 1000;
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });

  await app.tap('Play bedtime');
  await expect(app.text('Mama').first()).toBeVisible();
  await expect(app.heading('Goodnight, Amina')).toBeVisible({ timeout: 30_000 });
  await expect.poll(() => page.evaluate(() => window.sounded.size)).toBe(2);

  const litAt = await page.evaluate(() => window.litAt);
  expect(Object.keys(litAt)).toEqual([
    expect.stringMatching(/^Bismika/),
    expect.stringMatching(/^amūtu/),
  ]);
  expect(Math.abs(Object.values(litAt)[1] - nextAtMs)).toBeLessThan(300);
});
