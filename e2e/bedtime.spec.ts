import { API_URL } from './hosts';
import { expect, test } from './support/fixtures';

test('the banner comes at bedtime without a reload, and goes at 05:00', async ({ app }) => {
  await app.start({ children: [{}, { name: 'Hana', bedtime: '00:30' }] });
  await app.setClock('2027-01-06T19:29:57Z');
  await expect(app.role('heading')).toHaveText([
    'Amina',
    'It’s bedtime',
    'Short and sleepy',
    'Soft sounds',
    'Du’as for tonight',
  ]);
  await app.tap('Switch child', 'Hana');
  await expect(app.heading('Stories for you')).toBeVisible();
  await app.setClock('2027-01-07T00:10:00Z');
  await app.tap('Switch child', 'Amina');
  await expect(app.heading('It’s bedtime')).toBeVisible();
  await app.setClock('2027-01-07T04:59:58Z');
  await expect(app.heading('Stories for you')).toBeVisible();
});

test('"Say it with me" builds up from each phrase, with room to repeat it', async ({
  app,
  page,
}) => {
  await app.start();
  await page.goto('/dua/tasbih-fatimah');
  const lit = page.locator('[aria-current="true"]');
  await app.tap('Words');
  await app.role('switch', 'Say it with me').click();
  await expect(lit).toContainText('سُبْحَانَ');
  await expect(app.text('Your turn')).toBeVisible();
  await expect(lit).toHaveCount(2, { timeout: 30_000 });
  await expect(lit.first()).toContainText('34 times', { timeout: 30_000 });
});

test('the longest du’a shows whole at 320 points wide and 200% text', async ({
  app,
  page,
  request,
}) => {
  const { duas } = await (await request.get(`${API_URL}/catalog/manifest`)).json();
  const [longest] = duas.sort((a, b) => b.arabic.length - a.arabic.length);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start({ subscription: 'yearly' });
  await app.doubleTextSize();
  await page.goto(`/dua/${longest.id}`);
  const lines = app.role('region', 'Du’a text').getByText(/\p{Script=Arabic}/u);
  await expect(lines).toHaveCount(longest.phrases.length);

  expect((await lines.allTextContents()).join(' ')).toBe(longest.arabic);
  for (const line of await lines.all()) {
    await line.scrollIntoViewIfNeeded();
    await expect(line).toHaveCSS('font-size', '64px');
    const overflow = await line.evaluate((text) => [
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight,
      text.getBoundingClientRect().right - innerWidth,
    ]);
    expect(Math.max(...overflow)).toBeLessThanOrEqual(0);
  }
  await expect(app.button('Play')).toBeInViewport({ ratio: 1 });
});
