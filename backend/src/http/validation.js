import { ApiError } from './ApiError.js';

export const createFieldError = (field, reason) => new ApiError('invalid_request', `${field}: ${reason}`, { field });

/**
 * Returns `input` as parsed by the zod `schema`, or throws an ApiError that names the first invalid field.
 * `inputPath` is the path of `input` within the body.
 */
export const parseInput = (schema, input, inputPath = []) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = [...inputPath, ...issue.path].join('.');
  throw createFieldError(field || 'body', issue.message);
};
