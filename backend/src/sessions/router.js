import compression from 'compression';
import { Router } from 'express';
import { ApiError } from '../http/ApiError.js';
import { createFieldError, parseInput } from '../http/validation.js';
import { indexQuerySchema, pageQuerySchema, sessionPathSchema } from './schemas.js';
import { readIndexPage } from './sessionIndex.js';
import { readSessionPage } from './sessionPage.js';
import { readSession } from './sessionReader.js';
import { createSessionWriter } from './sessionWriter.js';
import { createMemoryBudget } from './upload/memoryBudget.js';
import { parseUpload } from './upload/parseUpload.js';
import { discardUnreadBody, readUploadBody } from './upload/uploadBody.js';

export const createSessionsRouter = ({ config, db, requireToken }) => {
  const sessionWriter = createSessionWriter({ db, quotaMb: config.ACCOUNT_QUOTA_MB });
  const memoryBudget = createMemoryBudget();
  const router = Router();

  router.use('/sessions', compression());

  router.put('/sessions/:id', requireToken, async (request, response) => {
    const { userId } = response.locals;
    const reservation = memoryBudget.createReservation(userId);
    try {
      const body = await readUploadBody(request, reservation);
      const upload = parseUpload(body);
      if (upload.id !== request.params.id) throw createFieldError('id', `must equal the id in the path, received ${upload.id}`);

      const result = await sessionWriter.saveSession(userId, upload);
      response.json(result);
    } finally {
      reservation.releaseBytes();
      await discardUnreadBody(request);
    }
  });

  router.get('/sessions', requireToken, async (request, response) => {
    const { since } = parseInput(pageQuerySchema, request.query);
    const page = await readSessionPage(db, { userId: response.locals.userId, since: new Date(since) });
    response.json(page);
  });

  router.get('/sessions/index', requireToken, async (request, response) => {
    const { after } = parseInput(indexQuerySchema, request.query);
    const page = await readIndexPage(db, { userId: response.locals.userId, after });
    response.json(page);
  });

  router.get('/sessions/:id', requireToken, async (request, response) => {
    const { id } = parseInput(sessionPathSchema, request.params);
    const session = await readSession(db, { userId: response.locals.userId, id });
    if (!session) throw new ApiError('session_not_found', `The account has no session with id ${id}`);

    response.json(session);
  });

  return router;
};
