import compression from 'compression';
import { Router } from 'express';
import { ApiError } from '../http/ApiError.js';
import { parseInput } from '../http/validation.js';
import { indexQuerySchema, pageQuerySchema, sessionPathSchema } from './schemas.js';
import { readIndexPage } from './sessionIndex.js';
import { readSessionPage } from './sessionPage.js';
import { readSession } from './sessionReader.js';
import { createSessionWriter } from './sessionWriter.js';
import { createUploadHandler } from './upload/uploadHandler.js';

export const createSessionsRouter = ({ config, db, requireToken }) => {
  const sessionWriter = createSessionWriter({ db, quotaMb: config.ACCOUNT_QUOTA_MB });
  const compressResponse = compression();
  const router = Router();

  router.put('/sessions/:id', requireToken, createUploadHandler({ sessionWriter, compressResponse }));

  router.get('/sessions', requireToken, compressResponse, async (request, response) => {
    const { since } = parseInput(pageQuerySchema, request.query);
    const page = await readSessionPage(db, { userId: response.locals.userId, since: new Date(since) });
    response.json(page);
  });

  router.get('/sessions/index', requireToken, compressResponse, async (request, response) => {
    const { after } = parseInput(indexQuerySchema, request.query);
    const page = await readIndexPage(db, { userId: response.locals.userId, after });
    response.json(page);
  });

  router.get('/sessions/:id', requireToken, compressResponse, async (request, response) => {
    const { id } = parseInput(sessionPathSchema, request.params);
    const session = await readSession(db, { userId: response.locals.userId, id });
    if (!session) throw new ApiError('session_not_found', `The account has no session with id ${id}`);

    response.json(session);
  });

  return router;
};
