import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { runCommands } from './runCommands.js';

const createNodeCommand = (name, script) => ({ name, command: `node -e "${script}"` });

const runScripts = async ({ requiredScript, optionalScript }) => {
  const outputStream = new PassThrough();
  const isSuccessful = await runCommands({
    requiredCommands: [createNodeCommand('required', requiredScript)],
    optionalCommands: [createNodeCommand('optional', optionalScript)],
    outputStream,
  });
  outputStream.end();
  return { isSuccessful, output: await text(outputStream) };
};

describe('runCommands', () => {
  it('lets a required command finish after an optional one has failed', async () => {
    const { isSuccessful } = await runScripts({ requiredScript: 'setTimeout(() => {}, 1000)', optionalScript: 'process.exit(1)' });

    assert.equal(isSuccessful, true);
  });

  it('reports the failure of a required command', async () => {
    const { isSuccessful } = await runScripts({ requiredScript: 'process.exit(1)', optionalScript: 'process.exit(0)' });

    assert.equal(isSuccessful, false);
  });

  it('stops an optional command when a required one fails', async () => {
    const { output } = await runScripts({ requiredScript: 'process.exit(1)', optionalScript: 'setTimeout(() => {}, 30000)' });

    assert.match(output, /\[optional\].* exited with code SIGTERM/);
  });
});
