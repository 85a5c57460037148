import { BASE_CONFIG } from '../support/baseConfig.js';

const TINY = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2, insets: { top: 20, bottom: 0 } };
const SMALL = { viewport: { width: 360, height: 640 }, deviceScaleFactor: 2, insets: { top: 24, bottom: 0 } };
const TALL = { viewport: { width: 360, height: 800 }, deviceScaleFactor: 2, insets: { top: 24, bottom: 24 } };
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, insets: { top: 47, bottom: 34 } };
const TABLET = { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1, insets: { top: 24, bottom: 20 } };

const projects = [
  { name: 'tiny-light', use: { ...TINY, colorScheme: 'light' } },
  { name: 'small-light', use: { ...SMALL, colorScheme: 'light' } },
  { name: 'small-dark', use: { ...SMALL, colorScheme: 'dark' } },
  { name: 'tall-light', use: { ...TALL, colorScheme: 'light' } },
  { name: 'phone-light', use: { ...PHONE, colorScheme: 'light' } },
  { name: 'phone-dark', use: { ...PHONE, colorScheme: 'dark' } },
  { name: 'tablet-light', use: { ...TABLET, colorScheme: 'light' } },
  { name: 'tablet-dark', use: { ...TABLET, colorScheme: 'dark' } },
  { name: 'large-text', use: { ...SMALL, colorScheme: 'light', fontScale: 2 } },
];

export default { ...BASE_CONFIG, testMatch: '*.screens.js', projects };
