import { createSessionEntries } from '../support/storageSeed.js';
import { test } from './fixtures.js';

test('first visit', async ({ app }) => {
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
});

test('returning learner', async ({ app }) => {
  await app.launch({
    settings: { openedLessonIds: ['child-hands', 'child-depth'] },
    storageEntries: createSessionEntries({ startedAt: '2027-01-04T19:02:00Z', isPractice: true }),
  });
  await app.press('Training');
  await app.press('Child', 'tab');
  await app.captureScrolledTo('Breaths matter for children', 'training-progress');
  await app.press('Adult', 'tab');
  await app.press(/^Using an AED/);
  await app.captureScrolledTo(/^One pad below/, 'training-lesson-aed');
});

test('audio failure', async ({ app }) => {
  await app.launch();
  await app.simulateServiceFailure('clipPlayer', 'play');
  await app.press('Training');
  await app.press(/^Compression depth/);
  await app.press('Play audio');
  await app.capture('training-lesson-audio-failed');
});
