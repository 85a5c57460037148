/**
 * Returns middleware that logs each request, as aborted if its connection closed before the response was sent.
 * It logs the route pattern, not the URL, so that no client input is logged.
 */
export const createRequestLogger = (logger) => (request, response, next) => {
  const startTimeMs = performance.now();
  response.on('close', () => {
    const durationMs = Math.round(performance.now() - startTimeMs);
    const fields = { method: request.method, route: request.route?.path, durationMs };
    if (response.writableFinished) logger.info({ ...fields, status: response.statusCode }, 'request completed');
    else logger.warn(fields, 'request aborted');
  });
  next();
};
