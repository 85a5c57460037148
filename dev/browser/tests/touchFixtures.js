import { test as appTest } from '../support/fixtures.js';
import { TouchPage } from '../support/TouchPage.js';

export const test = appTest.extend({
  app: async ({ context, page, servers }, provide) => {
    const devTools = await context.newCDPSession(page);
    await provide(new TouchPage(page, servers, devTools));
  },
});
