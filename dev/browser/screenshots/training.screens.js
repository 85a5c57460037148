import { test } from './fixtures.js';

test('lessons', async ({ app }) => {
  await app.launch();
  await app.press('Training');
  await app.capture('training-adult');
  await app.press('Infant', 'tab');
  await app.capture('training-infant');
  await app.press(/^Compression depth/);
  await app.press('Play audio');
  await app.getText(/^0:02 \//).waitFor();
  await app.capture('training-lesson');
  await app.press('Next lesson');
  await app.captureScrolledTo('Why it matters', 'training-lesson-end');
  await app.press('Next lesson');
  await app.captureScrolledTo(/^One pad on the chest/, 'training-lesson-aed');
});
