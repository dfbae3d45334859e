import { YUSUF } from './support/fanoos';
import { expect, test } from './support/fixtures';

test('check 5: a 5-minute timer ramps the real volume down, pauses, and the place resumes', async ({
  app,
  page,
}) => {
  await app.start();
  await app.playStory('Nuh and the Great Ship');
  await app.tap('Pause', /^Sleep timer/);
  await app.choose('5 min');
  await app.tap('Play');

  // In the page, so that a busy test runner can't be late for the fade.
  const samples = await page.evaluate(async () => {
    const taken = [];
    const pause = () => new Promise((resolve) => setTimeout(resolve, 50));
    const chip = () =>
      [...document.querySelectorAll('[aria-label^="Sleep timer"]')].at(-1).ariaLabel;
    fanoosDev.set({ speed: 16 });
    while (!(Number(/(\d+) s$/.exec(chip())?.[1]) < 26)) await pause();
    fanoosDev.set({ speed: 1 });
    while (!chip().endsWith('off')) {
      const sound = window.audioElements.find((element) => !element.paused);
      if (sound) taken.push({ src: sound.src, seconds: sound.currentTime, volume: sound.volume });
      await pause();
    }
    return taken;
  });
  await app.expectSilence();

  const last = samples.at(-1);
  const volumes = samples.map(({ volume }) => volume);
  expect(volumes[0]).toBe(1);
  expect(volumes).toEqual([...volumes].sort((a, b) => b - a));
  expect(new Set(volumes).size).toBeGreaterThan(20);
  for (const { seconds, volume } of samples.filter(({ src }) => src === last.src)) {
    expect(Math.abs(volume - Math.min(1, (last.seconds - seconds) / 10))).toBeLessThan(0.12);
  }

  const chapter = await app.pathOf(last.src);
  await page.reload();
  await app.role('group', 'Continue').getByRole('button').click();
  await app.expectSound();
  const [resumed] = await app.sounds();
  await app.expectChapter(chapter);
  expect(resumed.currentTime - last.seconds).toBeGreaterThan(-0.5);
  expect(resumed.currentTime - last.seconds).toBeLessThan(8);
});

test('check 7: each child has their own Continue row', async ({ app }) => {
  const row = app.role('group', 'Continue');
  await app.start({ children: [{}, YUSUF] });
  await app.page.goto('/story/nuh-ship');
  await app.tap('Play');
  await app.expectSound();
  await app.tap('Pause');
  await app.scrubTo(0.48);
  await app.tap('Play');
  await app.page.waitForFunction(() => {
    const sound = window.audioElements.find(
      (element) => element.currentTime / element.duration >= 0.5,
    );
    // As the lock screen's Pause would.
    sound?.pause();
    return sound;
  });
  await app.tap('Close player', 'Back', 'Switch child', 'Yusuf');
  await expect(app.heading('Yusuf')).toBeVisible();
  await expect(row.getByRole('button')).toHaveCount(0);
  await app.tap('Switch child', 'Amina');
  await expect(row.getByRole('button')).toContainText('50%');
});

test('the text follows the voice, yields to a scroll and comes back, and a tap plays from there', async ({
  app,
  page,
}) => {
  await app.start({ children: [YUSUF] });
  await app.playStory('Nuh and the Great Ship');
  const text = app.role('region', 'Story text');
  const current = text.locator('[aria-current="true"]');
  await expect(text).toContainText('نُوح');

  await app.scrubTo(0.6);
  await expect(text.getByRole('button').first()).not.toBeInViewport();
  await expect(current).toBeInViewport();
  await app.tap('Pause');
  await page.waitForTimeout(1500);
  await text.hover();
  await page.mouse.wheel(0, -20_000);
  await expect(current).not.toBeInViewport();
  await expect(current).toBeInViewport();

  await text.getByRole('button').nth(1).click();
  await expect(text.getByRole('button').nth(1)).toHaveAttribute('aria-current', 'true');
  await app.expectSound();
  expect((await app.sounds())[0].currentTime).toBeLessThan(25);
});

test('rain plays under the story at its own volume, and pauses with it', async ({ app, page }) => {
  await app.start();
  await app.playStory('Sulayman and the Little Ant');
  await app.tap(/^Sounds/);
  await app.choose('Rain');
  await app.role('slider', 'Soundscape volume').focus();
  await page.keyboard.press('ArrowLeft');
  const volumes = async () => (await app.sounds()).map(({ volume }) => volume).sort();
  await expect.poll(volumes).toEqual([0.3, 1]);
  await app.tap('Close', 'Pause');
  await app.expectSilence();
  await app.tap('Next chapter');
  await expect(app.text('Chapter 2 of 2')).toBeVisible();
  await expect.poll(volumes).toEqual([0.3, 1]);
});

test('a missing transcript never stops the audio, and comes back by itself', async ({ app }) => {
  await app.start({ children: [YUSUF] });
  await app.breakHost('media/**/*.json', 404);
  await app.playStory('Nuh and the Great Ship');
  await expect(app.heading('The words can’t load')).toBeVisible();
  await app.page.unrouteAll();
  await expect(app.role('region', 'Story text')).toBeVisible();
});

test('the screen stays awake only while text shows and sound plays', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks += 1;
      return { release: () => window.wakeLocks-- };
    };
  });
  const expectLocks = (count) =>
    expect.poll(() => page.evaluate(() => window.wakeLocks)).toBe(count);
  await app.start();
  await app.playStory('Sulayman and the Little Ant');
  await expectLocks(0);
  await app.role('switch', 'Read along').click();
  await expectLocks(1);
  await app.tap('Pause');
  await expectLocks(0);
  await app.tap('Play');
  await expectLocks(1);
  await app.tap('Close player');
  await expectLocks(0);
});

test('a scrubber held through the chapter’s end lands in that chapter', async ({ app, page }) => {
  await app.start();
  await app.playStory('Sulayman and the Little Ant');
  await app.scrubTo(0.94);
  const { x, y, width, height } = await app.role('slider', 'Position').boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.5, y + height / 2, { steps: 4 });
  await app.expectSilence();
  await page.mouse.up();
  await app.expectSound();
  await expect(app.text('Chapter 1 of 2')).toBeVisible();
  expect((await app.sounds())[0].currentTime).toBeGreaterThan(60);
});
