import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    ...phone,
    launchOptions,
    actionTimeout: 30_000,
    baseURL: process.env.CEILO_URL,
    screenshot: 'only-on-failure',
  },
});
