/** Returns middleware that logs each response. It logs the route pattern, not the URL, so that no client input is logged. */
export const createRequestLogger = (logger) => (request, response, next) => {
  const startTimeMs = performance.now();
  response.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTimeMs);
    logger.info({ method: request.method, route: request.route?.path, status: response.statusCode, durationMs }, 'request completed');
  });
  next();
};
