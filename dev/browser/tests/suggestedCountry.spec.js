import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

const PHONES = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

// Zambia has four call buttons and a caveat, and the suggested name is among the longest.
const TRIPS = [
  { countryOverride: 'US', timeZone: 'Asia/Tokyo', suggestedNumber: '119' },
  { countryOverride: 'ZM', timeZone: 'Africa/Kinshasa', suggestedNumber: '112' },
];

const SCREENS = [
  { name: 'Disclaimer', settings: { isDisclaimerAcknowledged: false }, route: [], mainButtonName: 'I understand' },
  { name: 'Home', route: [], mainButtonName: 'Start CPR' },
  { name: 'Emergency Setup', route: ['Start CPR'], mainButtonName: 'Continue' },
  { name: 'Practice Setup', route: ['Training', /^Practise now/], mainButtonName: 'Continue' },
];

const CALL_BUTTON_NAME = /^(Call (Ambulance|Police|Fire|General|emergency now)|Emergency right now)/;

const changeTimeZone = (timeZone) => {
  window.previewServices.locale.getTimeZone = () => timeZone;
  document.dispatchEvent(new Event('visibilitychange'));
};

const measureButtons = (buttons) => Promise.all(buttons.map((button) => button.boundingBox()));

const CASES = PHONES.flatMap((phone) => TRIPS.flatMap((trip) => SCREENS.map((screen) => ({ ...phone, ...trip, ...screen }))));

for (const { viewport, insets, countryOverride, timeZone, suggestedNumber, name, settings, route, mainButtonName } of CASES) {
  test(`the notice for ${timeZone} moves and hides no call button of ${name} at ${viewport.width} × ${viewport.height}`, async ({
    app,
    context,
    page,
  }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await app.launch({ settings: { countryOverride, ...settings } });
    for (const buttonName of route) await app.press(buttonName);
    await app.getControl(mainButtonName).waitFor();
    const callButtons = await app.getControl(CALL_BUTTON_NAME).all();
    expect(callButtons).not.toHaveLength(0);
    const expectedBoxes = await measureButtons(callButtons);

    await page.evaluate(changeTimeZone, timeZone);

    for (const button of [app.getControl(`Call ${suggestedNumber}`), app.getControl(mainButtonName), ...callButtons]) {
      await expect(button).toBeInViewport({ ratio: 1 });
    }
    expect(await measureButtons(callButtons)).toEqual(expectedBoxes);
  });
}

test.describe('on a screen too small for every number', () => {
  test.use({ viewport: { width: 320, height: 568 }, timezoneId: 'Africa/Kinshasa' });

  test('the notice leaves Start CPR and the ambulance in view', async ({ app }) => {
    await app.launch({ settings: { countryOverride: 'ZM' } });
    await app.getControl('Call 112').waitFor();

    await expect(app.getControl('Start CPR')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('Call Ambulance 992')).toBeInViewport({ ratio: 1 });
  });
});
