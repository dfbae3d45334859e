import { defineConfig } from '@playwright/test';
import base from '../playwright.config';

const sizes = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  'tablet-wide': { width: 1180, height: 820 },
  'large-text': { width: 360, height: 740 },
  desktop: { width: 1440, height: 900 },
};

export default defineConfig({
  ...base,
  testMatch: 'capture.ts',
  projects: Object.entries(sizes).map(([name, viewport]) => ({ name, use: { viewport } })),
});
