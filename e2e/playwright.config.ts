import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { repoPath } from '../tools/release/expo';
import { launchOptions } from './chromium';
import { API_PORT, API_URL, APP_URL } from './hosts';

const server = { cwd: repoPath(), timeout: 300_000, reuseExistingServer: !process.env.CI };

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: repoPath('test-results'),
  fullyParallel: true,
  // The long tests mostly wait for audio, so even two cores carry three.
  workers: Math.max(3, Math.min(4, availableParallelism())),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: [
    {
      ...server,
      // On its own, the server would answer with the last run's release while it published.
      command: 'npm run publish:content && npm run start:api',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), DATA_DIR: repoPath('.cache/test-data') },
    },
    { ...server, command: 'npx tsx e2e/serve-app.ts', url: APP_URL },
  ],
});
