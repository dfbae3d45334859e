import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { repoPath } from '../tools/release/expo';
import { launchOptions } from './chromium';
import { API_PORT, API_URL, APP_URL } from './hosts';

const server = { cwd: repoPath(), timeout: 300_000, reuseExistingServer: !process.env.CI };

/** Checks 4 and 5 each wait a minute for audio, so by default only Jest repeats them at night. */
const nightChecks = process.env.ALL_NIGHT_CHECKS ? /check [12457]:/ : /check [127]:/;

export default defineConfig<{ startsAt: string }>({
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
  projects: [
    { name: 'noon' },
    { name: '20:00', grep: nightChecks, use: { startsAt: '2027-01-06T20:00:00Z' } },
    { name: '02:00', grep: nightChecks, use: { startsAt: '2027-01-07T02:00:00Z' } },
  ],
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
