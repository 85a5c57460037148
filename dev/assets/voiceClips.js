import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from '../paths.js';

export const VOICE_DIRECTORY = path.join(APP_DIRECTORY, 'assets/audio/voice');
export const MANIFEST_PATH = path.join(VOICE_DIRECTORY, 'manifest.json');

export const getClipPath = (audioFile) => path.join(VOICE_DIRECTORY, `${audioFile}.m4a`);

export const readManifest = () => JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));

export const hashTranscript = (speech) => createHash('sha256').update(speech).digest('hex').slice(0, 12);
