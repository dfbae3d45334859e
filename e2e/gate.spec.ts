import { readdirSync } from 'node:fs';
import { repoPath } from '../tools/release/expo';
import { PIN, PREMIUM_STORY, YUSUF } from './support/fanoos';
import { expect, test } from './support/fixtures';
import { answerGrownUpQuestion } from './support/grown-up';

const parentRoutes = readdirSync(repoPath('apps/mobile/src/app/parent'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/parent/${file}`.replace(/(\/index)?\.tsx$/, ''));

async function expectOnlyThePad(app) {
  await expect(app.heading('For grown-ups')).toBeVisible();
  const words = (await app.page.locator('body').innerText()).match(/[\w?.-]+/g).join(' ');
  expect(words).toBe('Forgot PIN? For grown-ups Enter your PIN to go on. 1 2 3 4 5 6 7 8 9 0');
}

for (const route of parentRoutes) {
  test(`${route} shows nothing before the PIN`, async ({ app, page }) => {
    await app.start();
    const { activeProfileId } = JSON.parse((await app.stored())['fanoos/family']).data;
    const url = route.replace('[id]', route.includes('story') ? 'nuh-ship' : activeProfileId);
    const unlock = async () => {
      await expectOnlyThePad(app);
      await page.keyboard.type(PIN);
      await expect(app.heading('For grown-ups')).toBeHidden();
    };

    await page.goto(url);
    await unlock();
    // This route does its work and leaves.
    if (route.includes('switch')) return expect(app.heading('Amina')).toBeVisible();
    await app.setVisibility('hidden');
    await app.setVisibility('visible');
    await unlock();
    await page.reload();
    await unlock();

    await app.followLink('/home');
    await expect(app.heading('Continue')).toBeVisible();
    await page.goBack();
    await unlock();

    await app.followLink('/home');
    await expect(app.heading('Continue')).toBeVisible();
    await app.followLink(url);
    await unlock();
    await page.goBack();
    await expect(app.heading('Continue')).toBeVisible();
    await page.goForward();
    await expectOnlyThePad(app);
  });
}

test('check 6: five wrong PINs block input for 60 s', async ({ app, page }) => {
  await app.start();
  await app.tap('Parent Zone');
  for (let tries = 0; tries < 4; tries++) await app.enterPin('0000');
  await expect(app.text('That isn’t the PIN')).toBeVisible();
  const lockedAt = Date.now();
  await app.enterPin('0000');
  await expect(app.text(/Try again in (60|5\d) s/)).toBeVisible();

  await page.reload();
  await expect(app.button('1')).toBeDisabled();
  await page.keyboard.type(PIN);
  await expect(app.button('1')).toBeEnabled({ timeout: 62_000 });
  expect(Date.now() - lockedAt).toBeGreaterThanOrEqual(60_000);
  await app.enterPin();
  await expect(app.heading('Parent Zone')).toBeVisible();
});

test('Change PIN asks for the old one', async ({ app }) => {
  await app.start();
  await app.openParentZone();
  await app.tap(/^Change PIN/);
  await app.enterPin('8642');
  await expect(app.text('That isn’t the PIN')).toBeVisible();
  for (const pin of [PIN, '8642', '8642']) await app.enterPin(pin);
  await app.tap('Done', 'Parent Zone');
  await app.enterPin(PIN);
  await app.enterPin('8642');
  await expect(app.heading('Parent Zone')).toBeVisible();
});

test('"Forgot PIN?" deletes everything, downloads and cached sounds too', async ({ app, page }) => {
  const fileCount = () =>
    page.evaluate(() =>
      Promise.all(
        ['downloads', 'sounds'].map(
          async (name) => (await (await caches.open(name)).keys()).length,
        ),
      ),
    );
  await app.start({ subscription: 'yearly' });
  await app.openStory(PREMIUM_STORY);
  await app.tap('Download', 'Downloaded', 'Back');
  await app.role('tab', 'Soundscapes').click();
  await app.tap('Rain');
  // The rain is cached with its cover, for the lock screen.
  await expect.poll(fileCount).toEqual([7, 2]);

  await app.tap('Parent Zone', 'Forgot PIN?');
  await answerGrownUpQuestion(app);
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.role('textbox').fill('delete ');
  await app.tap('Delete everything');
  await expect(app.button('Set up for your family')).toBeVisible();
  await app.expectSilence();
  expect(await fileCount()).toEqual([0, 0]);
  expect(Object.keys(await app.stored()).filter((key) => !/catalog|entitlement/.test(key))).toEqual(
    [],
  );
});

test('a PIN that the device has lost is set anew, and the children stay', async ({ app, page }) => {
  await app.start();
  await page.evaluate(() => localStorage.removeItem('secret/parent-pin'));
  await page.goto('/parent');
  await answerGrownUpQuestion(app);
  await app.enterPin('8642');
  await app.enterPin('8642');
  await expect(app.button(/^Amina, 5/)).toBeVisible();
});

test('a parent can ask for the PIN to switch child', async ({ app }) => {
  await app.start({ children: [{}, YUSUF] });
  await app.openParentZone();
  await app.tap(/^Amina, 5/);
  await app.role('checkbox').click();
  await app.tap('Save', 'Done', 'Switch child', 'Yusuf');
  await app.enterPin();
  await expect(app.heading('Yusuf')).toBeVisible();
  await app.tap('Parent Zone');
  await expectOnlyThePad(app);
});
