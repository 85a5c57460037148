import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that appends each message to `messages`, and refuses the addresses in `rejectedRecipients`. */
export const startSmtpServer = async () => {
  const messages = [];
  const rejectedRecipients = new Set();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, callback) => callback(rejectedRecipients.has(address) ? new Error(`${address} is rejected`) : null),
    onData: async (stream, { envelope }, callback) => {
      messages.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    rejectedRecipients,
    getLastCode: (email) => messages.findLast((message) => message.to === email).source.match(/code is (\d{6})/)[1],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
