import { YUSUF } from './support/fanoos';
import { expect, test } from './support/fixtures';

/** Plays real audio at 16×, and pauses it once this much of it has sounded. */
async function listenToRain(app, minutes) {
  await app.tap(/^Rain(, Playing)?$/);
  await expect.poll(async () => (await app.sounds())[0]?.src).toMatch(/^blob:/);
  await app.expectSound();
  await app.page.evaluate(async (ms) => {
    fanoosDev.set({ speed: 16 });
    const { clock } = fanoosDev.services;
    const playing = () => window.audioElements.find((sound) => !sound.paused);
    for (let heard = 0; heard < ms;) {
      const before = clock.monotonic();
      await new Promise((resolve) => setTimeout(resolve, 30));
      if (playing()) heard += clock.monotonic() - before;
    }
    playing().pause();
    fanoosDev.set({ speed: 1 });
  }, minutes * 60_000);
  await expect(app.button('Play')).toBeVisible();
}

test('check 8: 20 minutes on Monday and 15 on Wednesday make a week of 35', async ({ app }) => {
  test.setTimeout(300_000);
  await app.start();
  await app.role('tab', 'Soundscapes').click();
  await app.setClock('2027-01-11T17:00:00Z');
  await listenToRain(app, 20);
  await app.setClock('2027-01-13T17:00:00Z');
  await listenToRain(app, 15);

  await app.openParentZone();
  await app.tap(/^Weekly report/);
  await expect(app.role('img', /day, /)).toHaveText([
    '20Mon',
    '0Tue',
    '15Wed',
    '0Thu',
    '0Fri',
    '0Sat',
    '0Sun',
  ]);
  await expect(app.text(/^35 min$/)).toBeVisible();
  await app.tap('Earlier week');
  await expect(app.text('No listening this week')).toBeVisible();
});

test('check 4: a 10-minute limit fades the audio, and only the right PIN leaves Limit Reached', async ({
  app,
  page,
}) => {
  test.setTimeout(180_000);
  const limitReached = app.heading('Time to rest, Amina');
  await app.start({ children: [{ dailyLimitMin: 10 }, YUSUF] });
  await app.role('tab', 'Soundscapes').click();
  await app.tap('Rain', 'Open Rain');
  await expect.poll(async () => (await app.sounds())[0]?.src).toMatch(/^blob:/);

  const volumes = await page.evaluate(async () => {
    const sound = window.audioElements.find((element) => !element.paused);
    const heard = [sound.volume];
    fanoosDev.set({ speed: 16 });
    const checkpoint = () =>
      Object.entries(localStorage).find(([key]) => key.endsWith('open-sessions'))?.[1];
    while (!(JSON.parse(checkpoint() ?? '{}').data?.[0]?.seconds > 575)) {
      await new Promise((resolve) => setTimeout(resolve, 30));
    }
    fanoosDev.set({ speed: 1 });
    sound.addEventListener('volumechange', () => heard.push(sound.volume));
    await new Promise((resolve) => sound.addEventListener('pause', resolve));
    return heard;
  });
  expect(volumes.length).toBeGreaterThan(10);
  expect(volumes).toEqual([...volumes].sort((a, b) => b - a));
  expect(volumes.at(-1)).toBe(0);
  await expect(limitReached).toBeVisible();

  await page.goBack();
  await expect(limitReached).toBeVisible();
  for (const link of ['/home', '/profiles', '/player', '/story/nuh-ship']) {
    await page.goto(link);
    await expect(limitReached).toBeVisible();
  }
  await app.tap('Parent Zone');
  await app.enterPin('0000');
  await app.tap('Back');
  await expect(limitReached).toBeVisible();
  await app.expectSilence();

  await app.openParentZone();
  await expect(app.text('10 of 10 min today')).toBeVisible();
  await app.tap('Ten more minutes today');
  await app.playStory('Sulayman and the Little Ant');
});

test('a limit below today’s use takes effect on leaving the Parent Zone, and so does lifting it', async ({
  app,
}) => {
  await app.start({ hasHistory: true });
  await app.openParentZone();
  await app.tap(/^Amina, 5/, 'More time', 'Save', 'Done');
  await expect(app.heading('Time to rest, Amina')).toBeVisible();
  await app.openParentZone();
  await app.tap('Change the limit', 'Less time', 'Save', 'Done');
  await expect(app.heading('Continue')).toBeVisible();
});

test('check 9: deleting a profile takes its learned du’as, and no one else’s', async ({
  app,
  page,
}) => {
  const learned = app.role('switch', 'Learned');
  const learnedRecords = async () =>
    Object.keys(await app.stored()).filter((key) => key.endsWith('/learned'));
  await app.start({ children: [{}, YUSUF] });
  for (const name of ['Yusuf', 'Amina']) {
    await app.tap('Switch child', name);
    await app.role('tab', 'Du’as').click();
    await app.tap('When I lie down');
    await expect(learned).not.toBeChecked();
    await learned.click();
    await app.tap('Back');
  }
  expect(await learnedRecords()).toHaveLength(2);
  const { activeProfileId: aminasId } = JSON.parse((await app.stored())['fanoos/family']).data;

  await app.openParentZone();
  await expect(app.text('1 du’a learned')).toBeVisible();
  await app.tap(/^Amina, 5/, 'Delete profile', 'Delete', 'Done');
  await expect(app.heading('Who’s listening?')).toBeVisible();
  await expect(app.button('Amina')).toHaveCount(0);
  expect(JSON.stringify(await app.stored())).not.toContain(aminasId);

  await page.reload();
  await app.tap('Yusuf');
  await app.role('tab', 'Du’as').click();
  await app.tap('When I lie down, Learned');
  await learned.click();
  await expect(learned).not.toBeChecked();
});

test('deleting the last child returns to the first-profile step, which leads to the Parent Zone', async ({
  app,
}) => {
  await app.start();
  await app.openParentZone();
  await app.tap(/^Amina, 5/, 'Delete profile', 'Delete');
  await expect(app.heading('Add your child')).toBeVisible();
  await app.tap('Parent Zone');
  await expect(app.button(/^Delete all data/)).toBeVisible();
  await app.tap(/^Subscription/, 'Back', 'Done');
  await app.role('textbox', 'Name').fill('Zayd');
  await app.tap('Save', 'Zayd', 'Parent Zone');
  await expect(app.heading('For grown-ups')).toBeVisible();
});

test('every tap beside a wheel counts, and the wheel itself turns', async ({ app, page }) => {
  const wheel = app.role('slider', 'Daily limit');
  await app.start({ children: [{ dailyLimitMin: 30 }] });
  await app.openParentZone();
  await app.tap(/^Amina, 5/);
  for (let taps = 0; taps < 4; taps++) {
    await app.tap('Less time');
    await page.waitForTimeout(300);
  }
  await expect(wheel).toHaveAttribute('aria-valuetext', '10 min');
  await wheel.hover();
  await page.mouse.wheel(0, 5000);
  await expect(wheel).toHaveAttribute('aria-valuetext', '240 min');
});

test('the form shows errors at the field, and asks before losing what was typed', async ({
  app,
}) => {
  await app.start();
  await app.openParentZone();
  await app.tap('Add a child');
  await app.role('textbox', 'Name').fill('A name that is far too long');
  await app.tap('Later', 'Later', 'Save');
  await expect(app.role('alert')).toHaveText('Use 20 characters or fewer');
  await expect(app.role('alert')).toBeInViewport();
  await app.tap('Back', 'Keep editing');
  await app.role('textbox', 'Name').fill(' Zayd ');
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await app.enterPin();
  await app.tap('Save');
  await expect(app.button(/^Zayd, 5.*8:00 pm/)).toBeVisible();
});
