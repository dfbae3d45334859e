import { expect } from '@playwright/test';
import sharp from 'sharp';
import { type Fanoos, YUSUF } from './fanoos';

export const EVENING = '2027-01-06T20:00:00Z';

export async function holdTheLantern(app: Fanoos) {
  await app.button('Wake the screen').hover();
  await app.page.mouse.down();
  await expect(app.button('Wake the screen')).toBeHidden();
  await app.page.mouse.up();
}

export async function meanGrey({ page }: Fanoos) {
  const pixels = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.reduce((sum, grey) => sum + grey, 0) / pixels.length;
}

export const bedtimeTours = {
  async 'a night'(app: Fanoos, see) {
    await app.start({ subscription: 'yearly' });
    await app.setClock('2027-01-06T19:00:00Z');
    await expect(app.heading('Nearly bedtime')).toBeVisible();
    await see('home-nearly-bedtime');
    await app.setClock(EVENING);
    await expect(app.heading('It’s bedtime')).toBeVisible();
    await see('home-bedtime');
    await app.tap('Another story');
    await see('swap-story');
    await app.tap('Close', 'Play bedtime');
    await app.expectSound();
    await see('routine-dua');
    await app.tap(/^Step 2/);
    await app.expectSound();
    await see('routine-story');
    await app.tap('Pause', 'Lights out');
    await expect(app.button('Close player')).toBeHidden();
    await see('lights-out');
    await app.setClock('2027-01-07T02:00:00Z');
    await holdTheLantern(app);
    await expect(app.heading('Back to sleep')).toBeVisible();
    await see('home-still-night');
    await app.setClock('2027-01-07T07:00:00Z');
    await expect(app.role('group', 'Last night')).toBeVisible();
    await see('home-morning');
    await app.tap('Hear it again');
    await app.expectSound();
    await app.scrubTo(0.98);
    await expect(app.button('Again')).toBeVisible();
    await see('story-ending');
  },

  async 'routine editor'(app: Fanoos, see) {
    await app.start({
      children: [{ dailyLimitMin: 30 }, { ...YUSUF, dailyLimitMin: 10 }],
      hasHistory: true,
    });
    await app.openParentZone();
    await app.tap(/^Amina’s bedtime/);
    await app.choose('With du’as');
    await app.tap('Add a step');
    await see('routine-add-step');
    await app.role('dialog').getByRole('button', { name: 'A story' }).click();
    await see('routine-story-step');
    await app
      .role('radio', /min · Locked$/)
      .first()
      .click();
    await app.tap('Done', /then fades$/);
    await see('routine-soundscape-step');
    await app.tap('Done');
    await see('routine-editor');
    await app.tap('Save', 'Done');
    await app.setClock(EVENING);
    await expect(app.text(/^6 steps/)).toBeVisible();
    await see('home-bedtime-six-steps');
    await app.tap('Switch child');
    await see('profile-picker-resting');
    await app.tap('Yusuf, resting');
    await see('resting-child');
    await app.tap('Ask a grown-up');
    await app.enterPin();
    await see('limit-choices');
    await app.tap(/^Play bedtime once · adds \d+ min$/);
    await expect(app.button(/^Step 1 of 3/)).toBeVisible();
    await app.expectSound();
  },

  async 'the limit in the dark'(app: Fanoos, see) {
    await app.start({ children: [{ dailyLimitMin: 16 }], hasHistory: true });
    await app.setClock(EVENING);
    await app.tap('Play bedtime', /^Step 3/, 'Lights out');
    await app.set({ speed: 16 });
    await expect(app.heading('Time to rest, Amina')).toBeVisible({ timeout: 70_000 });
    await expect.poll(() => meanGrey(app)).toBeLessThan(30);
    await see('limit-reached-dimmed');
  },

  async 'bedtime without the host'(app: Fanoos, see) {
    await app.start();
    await app.setClock(EVENING);
    await expect(app.button('Another story')).toBeVisible();
    await app.tap('Rain');
    await expect.poll(async () => (await app.sounds())[0]?.src).toMatch(/^blob:/);
    await app.set({ host: 'offline' });
    await expect(app.text('The story needs internet')).toBeVisible();
    await app.heading('It’s bedtime').scrollIntoViewIfNeeded();
    await see('home-bedtime-offline');
    await app.tap('Play bedtime');
    await expect(app.heading('Rain')).toBeVisible();
    await see('routine-missed-story');
    await app.set({ host: 'healthy' });
    await app.tap('Try it now');
    await app.expectChapter('/micro');
  },
};
