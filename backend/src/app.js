import express from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/router.js';
import { createAuthenticator } from './auth/authenticator.js';
import { createAuthRouter } from './auth/router.js';
import { createTokenStore } from './auth/tokenStore.js';
import { createDiagnosticsRouter } from './diagnostics/router.js';
import { createHealthRouter } from './health/router.js';
import { setApiHeaders } from './http/apiHeaders.js';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createSessionsRouter } from './sessions/router.js';

export const createApp = ({ config, db, logger, mailer }) => {
  const tokenStore = createTokenStore(db);
  const requireToken = createAuthenticator(tokenStore);

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet(), setApiHeaders);

  app.use(createSessionsRouter({ config, db, requireToken }));
  app.use(createAuthRouter({ config, db, mailer, requireToken, tokenStore }));
  app.use(createAccountRouter({ db, requireToken }));
  app.use(createDiagnosticsRouter({ db }));
  app.use(createHealthRouter({ db }));

  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
};
