import { Router } from 'express';
import { createUserStore } from '../account/userStore.js';
import { createJsonParser } from '../http/jsonParser.js';
import { parseInput } from '../http/validation.js';
import { createCodeStore, generateCode } from './codeStore.js';
import { requestCodeSchema, verifySchema } from './schemas.js';
import { createSignInLimiter } from './signInLimiter.js';

export const createAuthRouter = ({ config, db, mailer, requireToken, tokenStore }) => {
  const codeStore = createCodeStore({ db, secret: config.AUTH_SECRET });
  const userStore = createUserStore(db);
  const requestCodeLimiter = createSignInLimiter({ config, db, name: 'request-code', maxRequestsPerEmail: 5 });
  const verifyLimiter = createSignInLimiter({ config, db, name: 'verify', maxRequestsPerEmail: 15 });
  const router = Router();

  router.post('/auth/request-code', createJsonParser(), async (request, response) => {
    const { email } = parseInput(requestCodeSchema, request.body);
    await requestCodeLimiter.countRequest({ ip: request.ip, email });

    // Sent before it is saved, so that an SMTP failure leaves the previous code valid.
    const code = generateCode();
    await mailer.sendSignInCode({ email, code });
    await codeStore.saveCode({ email, code });
    response.sendStatus(204);
  });

  router.post('/auth/verify', createJsonParser(), async (request, response) => {
    const { email, code } = parseInput(verifySchema, request.body);
    await verifyLimiter.countRequest({ ip: request.ip, email });

    await codeStore.consumeCode({ email, code });
    const user = await userStore.findOrCreateUser(email);
    const token = await tokenStore.issueToken(user.id);
    response.json({ token, userId: user.id });
  });

  router.post('/auth/sign-out', requireToken, async (request, response) => {
    await tokenStore.revokeToken(response.locals.token);
    response.sendStatus(204);
  });

  return router;
};
