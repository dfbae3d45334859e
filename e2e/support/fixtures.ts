import { test as base, expect } from '@playwright/test';
import { Fanoos, WEDNESDAY_NOON } from './fanoos';

export { expect };

export const test = base.extend<{ app: Fanoos; startsAt: string }>({
  startsAt: [WEDNESDAY_NOON, { option: true }],

  async app({ page, startsAt }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => {
      // The browser itself logs each request that a test has made fail.
      const isRefusedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !(isRefusedRequest && app.hasBrokenNetwork)) {
        errors.push(message.text());
      }
    });
    await page.addInitScript((time) => {
      const state = { clockOffsetMs: Date.parse(time) - Date.now() };
      localStorage['dev/switches'] ??= JSON.stringify({ state, version: 0 });
      // expo-audio never puts its elements in the page.
      window.audioElements = [];
      window.Audio = new Proxy(Audio, {
        construct(Original, settings) {
          const element = new Original(...settings);
          window.audioElements.push(element);
          return element;
        },
      });
    }, startsAt);

    const app = new Fanoos(page);
    await use(app);
    expect(errors, 'browser console errors').toEqual([]);
  },
});
