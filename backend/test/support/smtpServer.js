import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback that appends each message to `messages`. `serverOptions` override those of smtp-server.
 * It refuses the addresses in `rejectedRecipients`. For those in `unconfirmedRecipients`, it keeps the message but sends no reply.
 */
export const startSmtpServer = async (serverOptions) => {
  const messages = [];
  const rejectedRecipients = new Set();
  const unconfirmedRecipients = new Set();
  const sockets = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, smtpSession, callback) =>
      callback(rejectedRecipients.has(address) ? new Error(`${address} is rejected`) : null),
    onData: async (stream, { envelope, secure, user }, callback) => {
      const to = envelope.rcptTo[0].address;
      messages.push({ from: envelope.mailFrom.address, to, source: await text(stream), isEncrypted: secure, username: user });
      if (!unconfirmedRecipients.has(to)) callback();
    },
    ...serverOptions,
  });
  // Connection errors are expected here: tests drop connections, and clients reject untrusted certificates.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  listener.on('connection', (socket) => sockets.push(socket));
  await once(listener, 'listening');

  const findLastMessage = (email) => messages.findLast((message) => message.to === email);

  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    rejectedRecipients,
    unconfirmedRecipients,
    getLastCode: (email) => findLastMessage(email).source.match(/code is (\d{6})/)[1],
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
