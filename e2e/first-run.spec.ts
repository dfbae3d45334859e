import { expect, test } from './support/fixtures';

test('check 1: a fresh install ends on Home with the free stories, and one really plays', async ({
  app,
  page,
}) => {
  const { stories } = await app.manifest();
  await app.setUp('Amina', 5);

  const free = stories.filter(({ isFree }) => isFree);
  expect(free.length).toBeGreaterThanOrEqual(6);
  for (const { title } of free)
    await expect(app.button(new RegExp(`^${title},.* min$`))).toBeVisible();
  await expect(app.text('Stories you begin will wait')).toHaveCount(
    (await app.isBedtime()) ? 0 : 1,
  );
  await expect(app.role('group', 'Continue').getByRole('button')).toHaveCount(0);

  await app.playStory('Sulayman and the Little Ant');
  await app.expectChapter(/sulayman.*m4a$/);
  await app.tap('Pause');
  await app.expectSilence();
  await app.scrubTo(0.5);
  await app.tap('Play');
  await app.expectSound();
  expect((await app.sounds())[0].currentTime).toBeGreaterThan(60);
  await expect(page.getByText('Developer panel')).toHaveCount(0);
});

test('with no cache and no host, it asks to connect once, and recovers by itself', async ({
  app,
  page,
}) => {
  await app.breakHost();
  await app.setUp('Amina', 5);
  await expect(app.heading('Connect once to load stories')).toBeVisible();
  await page.unrouteAll();
  await expect(app.heading('Stories for you')).toBeVisible({ timeout: 40_000 });
});

test('once a PIN exists, the first-run routes neither replace it nor add a child', async ({
  app,
  page,
}) => {
  await page.goto('/choose-pin');
  await app.enterPin();
  await app.enterPin();
  await expect(app.heading('Add your child')).toBeVisible();
  const routes = ['/welcome', '/choose-pin', '/first-child'];
  for (const route of routes) {
    await page.goto(route);
    await expect(app.heading('For grown-ups')).toBeVisible();
  }
  await app.enterPin();
  await app.role('textbox', 'Name').fill('Amina');
  await app.button('Save').dblclick();
  await expect(app.button('Amina')).toHaveCount(1);
  for (const route of routes) {
    await page.goto(route);
    await expect(app.heading('Who’s listening?')).toBeVisible();
  }
  await app.tap('Add');
  await expect(app.heading('For grown-ups')).toBeVisible();
});
