/* The Log is the review of a session in progress. */
import { isPacing } from '../session/pacing';

/** Returns the rows of the Log, newest first. */
export const listLogEntries = ({ keyEntries, undoneEntries }) =>
  [...keyEntries, ...undoneEntries].sort((first, second) => first.at - second.at).reverse();

/** Returns the values on which the rows depend. A new run or the start of pacing ends a time off the chest. */
export const getLogRevision = (session) => {
  const { closedChunks, openChunk } = session.eventLog;
  const eventCount = closedChunks.reduce((sum, chunk) => sum + chunk.length, openChunk.length);
  return {
    nonCompressionCount: eventCount - session.totals.compressionCount,
    runStartAt: session.run.startAt,
    pacedStretchAt: isPacing(session) ? session.pacing.stretchAt : null,
  };
};
