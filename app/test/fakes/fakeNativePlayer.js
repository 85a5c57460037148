import { createEmitter } from './emitter';

const COMMAND_NAMES = ['pause', 'play', 'replace', 'seekTo', 'setActiveForLockScreen', 'setPlaybackRate'];

/** Returns a mock of expo-audio's player. `commandLog` lists the names of its commands in call order. */
export const createFakeNativePlayer = () => {
  const statusEmitter = createEmitter();
  const commandLog = [];
  const commands = COMMAND_NAMES.map((commandName) => [commandName, jest.fn(() => commandLog.push(commandName))]);

  return {
    ...Object.fromEntries(commands),
    commandLog,
    addListener: (_eventName, listener) => statusEmitter.subscribe(listener),
    emitStatus: statusEmitter.emit,
  };
};
