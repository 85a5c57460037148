import { ApiError } from './ApiError.js';

export const createFieldError = (field, reason) => new ApiError('invalid_request', `${field}: ${reason}`, { field });

/** Returns `input` as parsed by the zod `schema`, or throws an ApiError that names the first invalid field. */
export const parseInput = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw createFieldError(issue.path.join('.') || 'body', issue.message);
};
