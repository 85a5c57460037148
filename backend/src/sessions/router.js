import compression from 'compression';
import { Router } from 'express';
import { createJsonParser } from '../http/jsonParser.js';
import { createFieldError, parseInput } from '../http/validation.js';
import { pageQuerySchema, sessionSchema } from './schemas.js';
import { readSessionPage } from './sessionPage.js';
import { createSessionWriter } from './sessionWriter.js';

const MAX_SESSION_BYTES = 8 * 1024 * 1024;

export const createSessionsRouter = ({ db, requireToken }) => {
  const sessionWriter = createSessionWriter(db);
  const router = Router();

  router.put('/sessions/:id', requireToken, createJsonParser({ maxBytes: MAX_SESSION_BYTES }), async (request, response) => {
    const session = parseInput(sessionSchema, request.body);
    if (session.id !== request.params.id) throw createFieldError('id', `must equal the id in the path, received ${session.id}`);

    response.json(await sessionWriter.saveSession(response.locals.userId, session));
  });

  router.get('/sessions', requireToken, compression(), async (request, response) => {
    const { since } = parseInput(pageQuerySchema, request.query);
    response.json(await readSessionPage(db, { userId: response.locals.userId, since: new Date(since) }));
  });

  return router;
};
