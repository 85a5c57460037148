import { expect } from '@playwright/test';
import { test } from './touchFixtures.js';

let padFinger;
let buttonFinger;

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.startSession();
  padFinger = { id: 0, ...(await app.getTouchPoint('Compression pad')) };
  buttonFinger = { id: 1, ...(await app.getTouchPoint('AED arrived')) };
});

test('a button works while a finger rests on the pad', async ({ app }) => {
  await app.putFingersDown(padFinger);

  await app.putFingersDown(padFinger, buttonFinger);
  await app.liftFinger(buttonFinger);

  await expect(app.getText('Switch the AED on')).toBeVisible();
});

test('a button works if the pad is tapped during its press', async ({ app }) => {
  await app.putFingersDown(buttonFinger);

  await app.putFingersDown(buttonFinger, padFinger);
  await app.liftFinger(padFinger);
  await app.liftFinger(buttonFinger);

  await expect(app.getText('Switch the AED on')).toBeVisible();
});

test('the pad counts while a button is held', async ({ app }) => {
  await app.putFingersDown(buttonFinger);

  await app.putFingersDown(buttonFinger, padFinger);

  await expect(app.getText('1 / 30')).toBeVisible();
});

test('a button works after a press of 2 seconds', async ({ app, page }) => {
  await app.putFingersDown(buttonFinger);

  await page.clock.runFor(2000);
  await app.liftFinger(buttonFinger);

  await expect(app.getText('Switch the AED on')).toBeVisible();
});

test('a button shows that it is pressed', async ({ app }) => {
  await app.putFingersDown(buttonFinger);

  await expect(app.getControl('AED arrived')).toHaveCSS('opacity', '0.7');
});

test('a press that slides off a button does nothing', async ({ app }) => {
  const movedFinger = { ...buttonFinger, y: buttonFinger.y - 300 };
  await app.putFingersDown(buttonFinger);

  await app.moveFinger(movedFinger);
  await app.liftFinger(movedFinger);

  await expect(app.getControl('AED arrived')).toHaveCSS('opacity', '1');
});
