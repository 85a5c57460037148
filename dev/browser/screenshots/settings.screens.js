import { test } from './fixtures.js';

test('settings', async ({ app }) => {
  await app.launch();
  await app.press('Settings');
  await app.capture('settings');
  await app.press(/^Default input/);
  await app.capture('settings-input-sheet');
  await app.press('Done');
  await app.press(/^Guidelines/);
  await app.capture('settings-guidelines-sheet');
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

test('country list with an override', async ({ app }) => {
  await app.launch({ settings: { countryOverride: 'TH' } });
  await app.press(/Change$/);
  await app.capture('settings-country-override');
});

test.describe('located in mid-ocean', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 30, longitude: -45 } });

  test('failed location', async ({ app }) => {
    await app.launch();
    await app.press('Settings');
    await app.getText('Location not found').waitFor();
    await app.capture('settings-location-failed');
    await app.press(/^Country/);
    await app.capture('settings-country-location-failed');
    await app.simulateServiceFailure('location', 'getCoordinates', 'hang');
    await app.press(/Try again$/);
    await app.capture('settings-country-location-pending');
  });
});
