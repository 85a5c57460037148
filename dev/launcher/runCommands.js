import { concurrently } from 'concurrently';

/** Resolves with true if every command of `group` succeeded. A command that fails prints its own error. */
const waitForExit = async (group) => {
  const [outcome] = await Promise.allSettled([group.result]);
  return outcome.status === 'fulfilled';
};

/**
 * Runs all commands until `requiredCommands` have ended, and resolves with true if those succeeded.
 * The failure of a required command stops all others. The failure of one of `optionalCommands` stops nothing.
 */
export const runCommands = async ({ requiredCommands, optionalCommands, outputStream }) => {
  const requiredGroup = concurrently(requiredCommands, { outputStream, killOthersOn: ['failure'] });
  const optionalGroup = concurrently(optionalCommands, { outputStream });
  const optionalExit = waitForExit(optionalGroup);

  const isSuccessful = await waitForExit(requiredGroup);
  for (const command of optionalGroup.commands) command.kill();
  await optionalExit;
  return isSuccessful;
};
