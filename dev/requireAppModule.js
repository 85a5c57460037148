import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_DIRECTORY } from './paths.js';

const require = createRequire(import.meta.url);

/**
 * Returns the exports of `modulePath`, which is relative to app/src. The process must run under tsx or Playwright.
 * Both compile the app's files to CommonJS, so an `import` statement cannot name their exports.
 */
export const requireAppModule = (modulePath) => require(path.join(APP_DIRECTORY, 'src', modulePath));
