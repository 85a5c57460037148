const API_HEADERS = {
  // Without this header, a phone's HTTP cache would keep tokens and notes on disk.
  'Cache-Control': 'no-store',
  // Distinguishes the API's responses from those of a proxy or a captive portal.
  'Steady-CPR-API': '1',
};

export const setApiHeaders = (request, response, next) => {
  response.set(API_HEADERS);
  next();
};
