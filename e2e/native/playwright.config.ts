import { defineConfig } from '@playwright/test';
import { platforms } from '../../tools/release/bundles';
import { repoPath } from '../../tools/release/expo';
import type { Options } from './support/fixtures';

// Playwright is only the runner here. No browser starts.
export default defineConfig<Options>({
  testMatch: '*.scenario.ts',
  globalSetup: './support/bundles.ts',
  outputDir: repoPath('test-results/native'),
  workers: '100%',
  timeout: 120_000,
  reporter: 'list',
  projects: platforms.map((platform) => ({ name: platform, use: { platform } })),
});
