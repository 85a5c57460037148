import { sql } from 'drizzle-orm';
import { Router } from 'express';

export const createHealthRouter = ({ db }) =>
  Router().get('/health', async (request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
