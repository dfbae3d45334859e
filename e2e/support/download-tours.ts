import { expect } from '@playwright/test';
import { type Fanoos, YUSUF } from './fanoos';

export const downloadTours = {
  async packing(app: Fanoos, see) {
    await app.start({ children: [{}, YUSUF], subscription: 'yearly', isOnMobileData: true });
    const manifest = await app.manifest();
    const [{ coverPath }] = manifest.stories;
    const storyIds = manifest.stories.slice(0, 2).map(({ id }) => id);
    const series = { id: 'trip', title: 'Two Nights', summary: 'For the road.', isSeries: true };
    await app.publish({
      ...manifest,
      collections: [{ ...series, picturePath: coverPath, storyIds }],
    });
    await app.page.goto('/collection/trip');
    await expect(app.button('Download')).toBeVisible();
    await see('collection-download');
    await app.tap('Download');
    await see('collection-download-size');
    await app.tap('Download now');
    await see('collection-download-waiting');
    await app.tap('Use mobile data');
    await app.enterPin();
    await expect(app.role('progressbar')).toBeVisible();
    await see('downloads-waiting');
    await app.role('switch').click();
    await expect(app.text('Everything is downloaded for Two Nights')).toBeVisible({
      timeout: 90_000,
    });
    await app.tap('Choose stories');
    await see('downloads-choose');
    await app.tap('Close');
    await app.page.getByRole('button', { expanded: false }).last().click();
    await app.text(/^Micro/).scrollIntoViewIfNeeded();
    await see('downloads-chapters');
  },
};
