import { expect } from '@playwright/test';
import type { Fanoos } from './fanoos';

/** Opens the dev panel, as a developer does, for these steps. */
async function inPanel(app: Fanoos, steps: () => Promise<unknown>) {
  await app.page.keyboard.press('`');
  await steps();
  await app.page.keyboard.press('`');
}

export const storeTours = {
  async 'store trouble'(app: Fanoos, see) {
    await app.start();
    await app.askForLockedStory();
    await app.role('link', 'help@example.org').scrollIntoViewIfNeeded();
    await see('paywall-small-print');

    await inPanel(app, () => app.choose('Pending'));
    await app.tap('Buy for $4.99', 'Confirm');
    await expect(app.text('Waiting for approval')).toBeVisible();
    await see('paywall-waiting');
    await app.choose(/^Lifetime/);
    await app.tap('Buy for $79.99');
    await expect(app.heading('You could pay twice')).toBeVisible();
    await see('paywall-second-plan');
    await app.tap('Not now');
    await inPanel(app, () => app.tap('Approve'));
    await expect(app.heading('Fanoos Premium')).toHaveCount(0);

    await inPanel(app, () => app.choose('On hold'));
    await app.tap('Play');
    await app.enterPin();
    await expect(app.text('couldn’t take the payment')).toBeVisible();
    await see('paywall-on-hold');
    await app.tap('Close', 'Back');
    await app.openParentZone();
    await app.tap(/^Subscription/);
    await see('subscription-on-hold');
    await app.tap('Open the store');
    await expect(app.text('Active until')).toBeVisible();
  },
};
