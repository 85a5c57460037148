import { z } from 'zod';
import { CODE_LENGTH } from './codeStore.js';

const MAX_EMAIL_LENGTH = 254;

/** Uses the HTML pattern, because zod's default rejects deliverable addresses such as r&d@example.com. */
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'must have a top-level domain'));

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `must be ${CODE_LENGTH} digits`);

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifySchema = z.object({ email: emailSchema, code: codeSchema });
