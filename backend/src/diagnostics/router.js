import { Router } from 'express';
import { z } from 'zod';
import { diagnostics } from '../db/tables.js';
import { parseJsonBody } from '../http/jsonParser.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { parseInput } from '../http/validation.js';

const MAX_REPORTS_PER_WINDOW = 1000;

/** The patterns exclude free text. */
const reportSchema = z.object({
  code: z.string().regex(/^[a-z]\w{0,63}$/i, 'must be an identifier of at most 64 characters'),
  appVersion: z.string().regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/, 'must be major.minor.patch'),
  platform: z.enum(['ios', 'android']),
});

export const createDiagnosticsRouter = ({ db }) => {
  const rateLimiter = createRateLimiter(db, { name: 'diagnostics', maxRequestCount: MAX_REPORTS_PER_WINDOW });

  return Router().post('/diagnostics', parseJsonBody, async (request, response) => {
    const report = parseInput(reportSchema, request.body);
    // One counter for all clients bounds the table without storing anything derived from an IP address.
    await rateLimiter.countRequest('all');
    await db.insert(diagnostics).values(report);
    response.sendStatus(204);
  });
};
