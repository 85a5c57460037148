import assert from 'node:assert/strict';
import { it } from 'node:test';
import { requireAppModule } from '../requireAppModule.js';
import { hashTranscript, readManifest } from './voiceClips.js';

const { VOICE_LINES } = requireAppModule('config/voiceLines.js');

it('has a clip of the current text of every voice line', () => {
  const manifest = readManifest();

  const outdatedLines = VOICE_LINES.filter(({ audioFile, speech }) => manifest[audioFile]?.transcriptHash !== hashTranscript(speech));

  assert.deepEqual(outdatedLines, []);
});
