import { test as baseTest } from '@playwright/test';
import { createTemporaryDatabase, startDevApi } from '../../api/startDevApi.js';
import { AppPage } from './AppPage.js';
import { servePreview } from './preview.js';

/** Runs the preview and the real API, with a database and an SMTP catcher of its own. */
const provideServers = async ({}, provide) => {
  const signInCodes = new Map();
  const database = await createTemporaryDatabase();
  const api = await startDevApi({ databaseUrl: database.url, onSignInCode: ({ email, code }) => signInCodes.set(email, code) });
  const preview = await servePreview();

  await provide({ url: `${preview.url}/?api=${api.url}`, signInCodes });

  await Promise.all([preview.stop(), api.stop()]);
  await database.drop();
};

export const test = baseTest.extend({
  servers: [provideServers, { scope: 'worker' }],
  app: ({ page, servers }, provide) => provide(new AppPage(page, servers)),
});
