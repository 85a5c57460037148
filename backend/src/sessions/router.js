import compression from 'compression';
import { Router } from 'express';
import { ApiError } from '../http/ApiError.js';
import { createJsonParser } from '../http/jsonParser.js';
import { createFieldError, parseInput } from '../http/validation.js';
import { parseSession } from './parseSession.js';
import { indexQuerySchema, pageQuerySchema, sessionPathSchema } from './schemas.js';
import { readIndexPage } from './sessionIndex.js';
import { readSessionPage } from './sessionPage.js';
import { readSession } from './sessionReader.js';
import { createSessionWriter } from './sessionWriter.js';

const MAX_SESSION_BYTES = 8 * 1024 * 1024;

export const createSessionsRouter = ({ config, db, requireToken }) => {
  const sessionWriter = createSessionWriter({ db, quotaMb: config.ACCOUNT_QUOTA_MB });
  const router = Router();

  router.use('/sessions', compression());

  router.put('/sessions/:id', requireToken, createJsonParser({ maxBytes: MAX_SESSION_BYTES }), async (request, response) => {
    const session = parseSession(request.body);
    if (session.id !== request.params.id) throw createFieldError('id', `must equal the id in the path, received ${session.id}`);

    response.json(await sessionWriter.saveSession(response.locals.userId, session));
  });

  router.get('/sessions', requireToken, async (request, response) => {
    const { since } = parseInput(pageQuerySchema, request.query);
    response.json(await readSessionPage(db, { userId: response.locals.userId, since: new Date(since) }));
  });

  router.get('/sessions/index', requireToken, async (request, response) => {
    const { after } = parseInput(indexQuerySchema, request.query);
    response.json(await readIndexPage(db, { userId: response.locals.userId, after }));
  });

  router.get('/sessions/:id', requireToken, async (request, response) => {
    const { id } = parseInput(sessionPathSchema, request.params);
    const session = await readSession(db, { userId: response.locals.userId, id });
    if (!session) throw new ApiError('session_not_found', `The account has no session with id ${id}`);

    response.json(session);
  });

  return router;
};
