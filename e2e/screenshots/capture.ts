import { repoPath } from '../../tools/release/expo';
import { test } from '../support/fixtures';
import { tours } from '../support/tours';

const SETTLE_MS = 900;

for (const [title, tour] of Object.entries(tours)) {
  test(title, async ({ app, page }, { project }) => {
    if (project.name === 'large-text') await app.doubleTextSize();
    await tour(app, async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: repoPath('screenshots', project.name, `${name}.png`) });
    });
  });
}
