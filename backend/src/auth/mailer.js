import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { ApiError } from '../http/ApiError.js';
import { CODE_LIFETIME_MINUTES } from './codeStore.js';

/** Shorter than the app's 10 s request timeout. */
const SMTP_TIMEOUT_MS = 7000;
const RETRY_AFTER_SEC = 30;

/** `mayBeDelivered` is true if the message was submitted and the SMTP server neither accepted nor refused it. */
class MailError extends ApiError {
  constructor({ mayBeDelivered, cause }) {
    super('mail_unavailable', 'The SMTP server did not confirm the message', { retryAfterSec: RETRY_AFTER_SEC, cause });
    this.mayBeDelivered = mayBeDelivered;
  }
}

const formatMessageText = (code) =>
  [
    `Your Steady CPR sign-in code is ${code}.`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
    'If you did not ask for this code, you can ignore this email.',
  ].join('\n\n');

export const createMailer = ({ smtpUrl, from }) => {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  /** Throws a MailError unless the SMTP server accepts the message. */
  const sendSignInCode = async ({ email, code }) => {
    // The transport reads this stream only after it has connected and authenticated.
    const textStream = Readable.from(formatMessageText(code));
    try {
      await transport.sendMail({ from, to: email, subject: `${code} is your Steady CPR sign-in code`, text: textStream });
    } catch (error) {
      const isRefused = error.responseCode !== undefined;
      throw new MailError({ mayBeDelivered: textStream.readableDidRead && !isRefused, cause: error });
    }
  };

  return { sendSignInCode, close: () => transport.close() };
};
