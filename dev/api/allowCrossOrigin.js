const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Encoding, Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After, Steady-CPR-API',
};

/** Middleware that lets the browser preview, which has its own origin, call the API. */
export const allowCrossOrigin = (request, response, next) => {
  response.set(CORS_HEADERS);
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};
