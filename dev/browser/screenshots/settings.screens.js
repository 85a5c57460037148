import { test } from './fixtures.js';

test('settings', async ({ app }) => {
  await app.launch();
  await app.press('Settings');
  await app.capture('settings');
  await app.press(/^Default input/);
  await app.capture('settings-input-sheet');
  await app.press('Done');
  await app.press('About and disclaimer');
  await app.capture('settings-about');
  await app.press('Back');
  await app.press(/^Country/);
  await app.capture('settings-country');
  await app.fillField('Search countries', 'sw');
  await app.capture('settings-country-search');
  await app.fillField('Search countries', 'atlantis');
  await app.capture('settings-country-empty');
});
