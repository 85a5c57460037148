import { test } from './fixtures.js';

test.beforeEach(({ app }) => app.launch());

test('lone rescuer with an adult', async ({ app, page }) => {
  await app.startSession();
  await app.capture('live-step-check');
  await page.clock.runFor(4500);
  await app.capture('live-step-call');
  await page.clock.runFor(5000);
  await app.capture('live-step-hands');
  await page.clock.runFor(10000);
  await app.capture('live-paced');
  await app.press('Options');
  await app.capture('live-options');
  await app.press('Done');
  await app.press('End');
  await app.capture('live-end-sheet');
  await app.press('They are breathing normally');
  await app.capture('live-recovery');
});

test('tapped cycle', async ({ app, page }) => {
  await app.startSession();
  await app.tapAtRate(24);
  await app.capture('live-in-target');
  await app.press('Pause');
  await page.clock.runFor(2000);
  await app.capture('live-paused');
  await app.press('Resume');
  await app.tapAtRate(6);
  await page.clock.runFor(2800);
  await app.capture('live-breaths');
  await page.clock.runFor(3000);
  await app.capture('live-push-again');
  await app.tapAtRate(7);
  await page.clock.runFor(4600);
  await app.capture('live-no-taps');
  await page.reload();
  await app.getText('Resume or end?').waitFor();
  await app.capture('start-resume');
  await page.clock.fastForward('45:00');
  await app.capture('start-resume-stale');
});

test('infant with two rescuers', async ({ app, page }) => {
  await app.startSession({ ageGroup: 'Infant', rescuers: 'Two' });
  await page.clock.runFor(15000);
  await app.capture('live-opening-breaths');
  await page.clock.runFor(7500);
  await app.capture('live-step-hands-infant');
  await page.clock.runFor(8000);
  await app.capture('live-paced-infant');
  await app.press('Options');
  await app.press(/^Phone on chest/, 'radio');
  await app.press('Hands-only', 'radio');
  await app.capture('live-options-infant');
  await app.press('Done');
  await app.press('End');
  await app.press('They are breathing normally');
  await app.capture('live-recovery-infant');
});

test('child practice', async ({ app }) => {
  await app.press('Training');
  await app.press('Practise now');
  await app.press('Push a cushion', 'radio');
  await app.capture('practice-setup-cushion');
  await app.press('Tap the screen', 'radio');
  await app.press(/^Two minutes/, 'radio');
  await app.completeSetup({ ageGroup: 'Child', rescuers: 'Two rescuers' });
  await app.tapAtRate(11, 138);
  await app.capture('practice-too-fast');
  await app.press('End');
  await app.capture('practice-end-sheet');
});

test('phone on chest', async ({ app, page }) => {
  await app.startSession();
  await app.press('Options');
  await app.press('Phone on chest', 'radio');
  await app.press('Done');
  await app.capture('live-sensor-placement');
  await page.clock.runFor(7000);
  await app.capture('live-sensor');
});

test('missing sensor', async ({ app }) => {
  await app.simulateServiceFailure('accelerometer', 'subscribe');
  await app.startSession();
  await app.press('Options');
  await app.press('Phone on chest', 'radio');
  await app.press('Done');
  await app.capture('live-sensor-missing');
});

test('no sound', async ({ app, page }) => {
  await app.simulateServiceFailure('beatPlayer', 'play');
  await app.startSession();
  await page.clock.runFor(6000);
  await app.capture('live-no-sound');
});
