import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findExecutable } from './dev/tools/findExecutable';

const phone = { viewport: { width: 412, height: 915 } };
const screens = { testDir: 'e2e/screenshots', testMatch: '*.screens.ts' };

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, availableParallelism() - 1),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...phone,
    actionTimeout: 30_000,
    locale: 'en',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? findExecutable('chromium') ?? findExecutable('chromium-browser'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'real-flutter', testDir: 'e2e', testMatch: '*.realFlutter.ts' },
    { name: 'accessibility', ...screens },
    { name: 'screenshots-412-light-en', ...screens },
    {
      name: 'screenshots-360-dark-ja',
      ...screens,
      use: { viewport: { width: 360, height: 780 }, colorScheme: 'dark', locale: 'ja' },
    },
    { name: 'screenshots-840', ...screens, use: { viewport: { width: 840, height: 900 } } },
    {
      name: 'screenshots-1280',
      ...screens,
      use: { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
});
