import AxeBuilder from '@axe-core/playwright';
import { YUSUF } from './support/fanoos';
import { expect, test } from './support/fixtures';
import { tours } from './support/tours';

const CONTROLS =
  'input, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=slider][tabindex]';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [title, tour] of Object.entries(tours)) {
  test(`${title}: axe finds nothing serious, and every control is 48 points`, ({ app, page }) =>
    tour(app, async (screen) => {
      await page.waitForTimeout(300);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      const small = await page
        .locator(CONTROLS)
        .evaluateAll((controls) =>
          controls
            .filter(
              (control) =>
                control.checkVisibility() &&
                Math.min(control.offsetWidth, control.offsetHeight) < 48,
            )
            .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
        );
      expect.soft([...serious, ...small], screen).toEqual([]);
    }));
}

test('under Reduce Motion nothing animates, and the text jumps instead of gliding', async ({
  app,
  page,
}) => {
  await app.start({ children: [YUSUF] });
  await app.playStory('Nuh and the Great Ship');
  await app.tap('Pause');
  await page.evaluate(() => {
    window.motions = [];
    for (const type of ['animationstart', 'scroll'])
      addEventListener(type, () => window.motions.push(type), true);
  });
  await app.scrubTo(0.7);
  await app.tap(/^Sleep timer/);
  await page.waitForTimeout(1000);
  expect(await page.evaluate(() => window.motions)).toEqual(['scroll']);
});
