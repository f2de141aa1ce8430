import { defineConfig } from '@playwright/test';
import { LAUNCH } from './tests/support/chromium';
import { CONTEXT } from './tests/support/web';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...CONTEXT, launchOptions: LAUNCH, actionTimeout: 30_000 },
});
