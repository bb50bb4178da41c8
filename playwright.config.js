const { defineConfig } = require('@playwright/test');
const { createLaunchOptions } = require('./scripts/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: '*.screens.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
