import { createApp } from './app.js';
import { createMailer } from './auth/mailer.js';
import { connectDatabase } from './db/connection.js';
import { schedulePurge } from './purge.js';

/** Creates the Express `app` with the resources that it needs. Call `close` after the last request has finished. */
export const createBackend = ({ config, logger }) => {
  const db = connectDatabase({ databaseUrl: config.DATABASE_URL, logger });
  const mailer = createMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM });
  const cancelPurge = schedulePurge({ db, logger });

  const close = async () => {
    cancelPurge();
    mailer.close();
    await db.$client.end();
  };

  return { app: createApp({ config, db, logger, mailer }), close };
};
