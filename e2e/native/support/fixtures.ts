import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { test as base, expect } from '@playwright/test';
import { bundleFile, type Platform } from '../../../tools/release/bundles';
import { bundleFolder } from './bundles';
import { Phone } from './phone';

export { expect };

export interface Options {
  platform: Platform;
}

export const test = base.extend<{ phone: Phone }, Options & { bundle: Script }>({
  platform: ['android', { option: true, scope: 'worker' }],

  bundle: [
    async ({ platform }, use) => {
      const file = bundleFile(bundleFolder, platform);
      await use(new Script(readFileSync(file, 'utf8'), { filename: file }));
    },
    { scope: 'worker' },
  ],

  /** A new install, just opened. */
  async phone({ platform, bundle }, use) {
    const phone = new Phone(platform, bundle);
    await phone.pass(1);
    await use(phone);
    expect([...phone.device.faults], 'logged errors and unknown native calls').toEqual([]);
  },
});
