import { test as base, expect } from '@playwright/test';
import {
  VITE_OPTIONS,
  createServerOptions,
} from '../../dev/preview/viteOptions';
import testLogins from '../../dev/test-logins.json';
import { ApiClient } from './ApiClient';
import { getButton } from './controls';
import { TestServer } from './TestServer';

export const ADMIN = testLogins.admin;
export const [BUYER, OTHER_BUYER] = testLogins.buyers;

export const submitSignIn = async (page, { email, password }) => {
  await page.getByRole('textbox', { name: 'Account ID' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
};

export const signIn = async (page, login) => {
  await submitSignIn(page, login);
  await expect(page.getByRole('tablist')).toBeVisible();
};

export const test = base.extend({
  /** `test.use({ dataset: 'empty' })` gives a database that holds only the admin. */
  dataset: ['sample', { option: true }],

  workerServer: [
    async ({}, use) => {
      const server = new TestServer();
      try {
        await server.launch();
        await use(server);
      } finally {
        server.close();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({ workerServer }, use) => {
      const { preview } = await import('vite');
      const previewServer = await preview({
        ...VITE_OPTIONS,
        logLevel: 'silent',
        build: { outDir: process.env.PREVIEW_DIRECTORY },
        preview: { ...createServerOptions(workerServer.url), port: 0 },
      });
      await use(previewServer.resolvedUrls.local[0]);
      await previewServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  server: async ({ workerServer, dataset }, use, testInfo) => {
    await workerServer.start(dataset);
    await use(workerServer);
    if (testInfo.status !== testInfo.expectedStatus && workerServer.log) {
      await testInfo.attach('API log', { body: workerServer.log });
    }
    await workerServer.stop();
  },

  /** Opens the app on a new phone, signed in if `login` is given. An uncaught error fails the test. */
  openPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (login, { deviceName } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      // React logs the errors that an error boundary catches.
      page.on('console', message => {
        if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
          pageErrors.push(message.text());
        }
      });
      if (deviceName) {
        await page.addInitScript(
          name => localStorage.setItem('deviceName', name),
          deviceName,
        );
      }
      await page.goto('/');
      if (login) {
        await signIn(page, login);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  page: async ({ openPhone }, use) => use(await openPhone()),
  buyerPage: async ({ openPhone }, use) => use(await openPhone(BUYER)),
  adminPage: async ({ openPhone }, use) => use(await openPhone(ADMIN)),

  openApi: ({ server }, use) =>
    use(login => ApiClient.signIn(server.url, login)),
  buyerApi: async ({ openApi }, use) => use(await openApi(BUYER)),
  adminApi: async ({ openApi }, use) => use(await openApi(ADMIN)),
});
