import { defineConfig } from '@playwright/test';
import screens from '../screens/playwright.config';

export default defineConfig({
  ...screens,
  projects: [{ name: 'pictures', testMatch: 'readme.ts' }],
  timeout: 600_000,
  use: { ...screens.use, colorScheme: 'dark', deviceScaleFactor: 2, timezoneId: 'Europe/London' },
});
