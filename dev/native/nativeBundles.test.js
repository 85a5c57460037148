import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { runExpo } from '../expoCli.js';
import { APP_DIRECTORY, OUTPUT_DIRECTORY } from '../paths.js';

for (const platform of ['ios', 'android']) {
  it(`exports Hermes bytecode for ${platform}`, async () => {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);

    await runExpo(APP_DIRECTORY, ['export', '--platform', platform, '--output-dir', outputDirectory]);

    const metadataJson = readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8');
    const { fileMetadata } = JSON.parse(metadataJson);
    assert.match(fileMetadata[platform].bundle, /\.hbc$/);
  });
}
