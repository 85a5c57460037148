import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../../paths.js';
import { LAUNCH_OPTIONS } from './chromium.js';

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, locale: 'en-GB', timezoneId: 'UTC' };

export const BASE_CONFIG = {
  globalSetup: path.join(import.meta.dirname, 'globalSetup.js'),
  outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
  reporter: 'list',
  fullyParallel: true,
  timeout: 120000,
  expect: { timeout: 15000 },
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 15000 },
};
