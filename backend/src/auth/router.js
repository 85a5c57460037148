import { Router } from 'express';
import { createUserStore } from '../account/userStore.js';
import { parseJsonBody } from '../http/jsonParser.js';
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

  /** A request is refunded only together with its code, so the rate limit always bounds the number of valid codes. */
  const revertCodeRequest = async ({ email, code }) => {
    await codeStore.deleteCode({ email, code });
    await requestCodeLimiter.refundRequest(email);
  };

  router.post('/auth/request-code', parseJsonBody, async (request, response) => {
    const { email } = parseInput(requestCodeSchema, request.body);
    await requestCodeLimiter.countRequest({ ip: request.ip, email });

    // Saved before it is sent, because the email can arrive before the SMTP server confirms it, or without a confirmation.
    const code = generateCode();
    await codeStore.saveCode({ email, code });
    try {
      await mailer.sendSignInCode({ email, code });
    } catch (error) {
      if (!error.mayBeDelivered) await revertCodeRequest({ email, code });
      throw error;
    }
    response.sendStatus(204);
  });

  router.post('/auth/verify', parseJsonBody, async (request, response) => {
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
