import { PREMIUM_STORY } from './support/fanoos';
import { expect, test } from './support/fixtures';

const storedPlan = async (app) => JSON.parse((await app.stored())['fanoos/entitlement']).data.plan;

test('check 2: a locked story asks for the PIN, then lists four plans, and buying lands on it', async ({
  app,
}) => {
  await app.start();
  await app.tap(/^All stories/);
  await app.choose('Prophets');
  await app.tap(/^Adam.*Locked$/);
  await expect(app.heading('For grown-ups')).toBeVisible();
  await expect(app.text('$')).toHaveCount(0);
  await app.enterPin();
  await expect(app.role('radio')).toHaveText([
    /Weekly.*\$/,
    /Monthly.*\$/,
    /Yearly.*\$/,
    /Lifetime.*\$/,
  ]);
  const locked = (await app.manifest()).stories.filter(({ isFree }) => !isFree);
  await expect(app.text(`and ${locked.length - 1} more stories`)).toBeVisible();

  await app.choose(/^Yearly/);
  await app.tap('Buy for $34.99', 'Confirm');
  await expect(app.heading('Adam and the First Salam')).toBeVisible();
  await app.tap('Play');
  await app.expectSound();
  await app.tap('Close player', 'Back', 'Back', 'Parent Zone');
  await expect(app.heading('For grown-ups')).toBeVisible();
});

test('check 10: a cancelled purchase leaves the entitlement at none', async ({ app }) => {
  const padlock = app.button(/Locked$/).first();
  await app.start();
  await padlock.click();
  await app.enterPin();
  await app.tap(/^Buy/, 'Cancel');
  await expect(app.text('Purchase not completed')).toBeVisible();
  expect(await storedPlan(app)).toBe('none');
  await app.tap('Close');
  await expect(padlock).toBeVisible();
});

test('check 3: a downloaded chapter plays with the browser offline, and another needs internet', async ({
  app,
  page,
}) => {
  await app.start({ subscription: 'monthly' });
  await app.openStory(PREMIUM_STORY);
  await app
    .button(/^Download ./)
    .first()
    .click();
  await expect(app.role('img', /is downloaded$/)).toHaveCount(1);
  await page.reload();
  await expect(app.role('img', /is downloaded$/)).toHaveCount(1);

  await app.setOffline(true);
  await app.tap(/Needs internet$/);
  await expect(app.role('alert')).toContainText('Needs internet');
  await app.expectSilence();
  await app.tap('Play');
  await app.expectSound();
  await app.role('switch', 'Read along').click();
  await expect(app.role('region', 'Story text')).toContainText('Adam');

  await app.tap('Close player');
  await app.setOffline(false);
  await expect(app.button(/Needs internet$/)).toHaveCount(0);
});

test('Restore finds a family-shared Lifetime, and offers nothing more to buy', async ({ app }) => {
  await app.start();
  await app.openParentZone();
  await app.set({ lifetime: 'shared' });
  await app.tap(/^Subscription/, 'Restore');
  await expect(app.text('Premium is restored')).toBeVisible();
  expect(await storedPlan(app)).toBe('lifetime');
  await expect(app.button(/^Buy/)).toHaveCount(0);
});

test('a link straight to something locked plays nothing', async ({ app, page }) => {
  await app.start();
  for (const [link, control] of [
    ['/story/adam-salam', 'Play'],
    ['/dua/wind', 'Play'],
    ['/soundscapes', /^Ocean/],
  ]) {
    await page.goto(link);
    await app.tap(control);
    await expect(app.heading('For grown-ups')).toBeVisible();
    expect(await page.evaluate(() => window.audioElements.filter(({ src }) => src).length)).toBe(0);
  }
});
