import { API_URL } from './hosts';
import { YUSUF } from './support/fanoos';
import { expect, test } from './support/fixtures';

const WHOLLY = { ratio: 0.99 };

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

test('every player control and PIN key is in reach without scrolling', async ({ app }) => {
  await app.start();
  await app.playStory('Sulayman and the Little Ant');
  for (const control of await app.role('button').all())
    await expect(control).toBeInViewport(WHOLLY);
  await app.tap('Close player', 'Back', 'Parent Zone');
  for (const digit of '1234567890') await expect(app.button(digit)).toBeInViewport(WHOLLY);
});

test('in a sentence taller than the view, the spoken word stays in sight', async ({
  app,
  page,
}) => {
  await app.start({ children: [YUSUF] });
  await app.playStory('Nuh and the Great Ship');
  await expect(app.text('Chapter 1 of 3').last()).toBeInViewport(WHOLLY);
  await app.tap(/^Text size/);
  const text = app.role('region', 'Story text');
  await expect(text.getByRole('button').first()).toBeAttached();
  const heights = await text
    .getByRole('button')
    .evaluateAll((all) => all.map((it) => it.offsetHeight));
  expect(Math.max(...heights)).toBeGreaterThan((await text.boundingBox()).height + 40);
  const tallest = heights.indexOf(Math.max(...heights));
  const { chapters } = await app.manifest();
  const { transcriptPath } = chapters.find(({ storyId }) => storyId === 'nuh-ship');
  const { words } = (await (await page.request.get(`${API_URL}/media/${transcriptPath}`)).json())[
    tallest
  ];
  await app.tap('Pause');

  for (const { startMs, text: word } of [words[0], words.at(-1), words[1]]) {
    await page.evaluate((ms) => {
      window.audioElements.findLast(({ currentTime }) => currentTime > 0).currentTime = ms / 1000;
    }, startMs + 10);
    const spoken = text.locator('[aria-current=location]').first();
    await expect(spoken).toContainText(word.match(/\w+/)[0]);
    await expect(spoken).toBeInViewport(WHOLLY);
  }
});

test('the now-playing bar hides no story’s Play, and the chosen category shows whole', async ({
  app,
}) => {
  await app.start({ subscription: 'yearly' });
  await app.tap('Women in Islam');
  await expect(app.role('radio', 'Women in Islam')).toBeInViewport(WHOLLY);
  await app.playStory('Sulayman and the Little Ant');

  const { stories } = await app.manifest();
  const lengthOf = ({ title, figure, honorific }) =>
    2 * title.length + figure.length + honorific.length;
  for (const { title } of stories.sort((a, b) => lengthOf(b) - lengthOf(a)).slice(0, 4)) {
    await app.openStory(title);
    await expect(app.role('region', 'Now playing')).toBeVisible();
    await expect(app.button('Play')).toBeInViewport(WHOLLY);
  }
});
