import { createHmac } from 'node:crypto';

/** Codes, emails and IP addresses are guessable, so an unkeyed hash would not hide them from a reader of the database. */
export const computeHmac = (secret, value) => createHmac('sha256', secret).update(value).digest('hex');
