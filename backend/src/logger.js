import { pino } from 'pino';

/** Omits the message and all other properties: Drizzle's contain the query parameters, and SMTP's contain the recipient. */
const serializeError = (error) => ({
  type: error.constructor.name,
  code: error.code,
  stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
  cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
});

/** Creates a JSON logger that writes to `destination`, or to stdout by default. Log an error under the key `error`. */
export const createLogger = ({ level, destination }) => pino({ level, serializers: { error: serializeError } }, destination);
