import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
  return path;
}

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './e2e/support/globalSetup.ts',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  reporter: 'list',
  timeout: 90_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
      executablePath: findChromium(),
    },
    screenshot: 'only-on-failure',
    viewport: { height: 844, width: 390 },
  },
  workers: 2,
});
