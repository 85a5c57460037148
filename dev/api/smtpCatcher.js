import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /\b\d{6}\b/;

/** Starts an SMTP server on loopback that delivers nothing, and calls `onSignInCode({ email, code })` for each message. */
export const startSmtpCatcher = async (onSignInCode) => {
  const reportSignInCode = async (stream) => {
    const message = await PostalMime.parse(await buffer(stream));
    onSignInCode({ email: message.to[0].address, code: message.text.match(CODE_PATTERN)[0] });
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, smtpSession, callback) => reportSignInCode(stream).then(() => callback(), callback),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return { url: `smtp://127.0.0.1:${listener.address().port}`, stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
};
