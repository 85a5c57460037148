const queryParameters = new URLSearchParams(window.location.search);

/** A browser reports no system text size, so the query string sets it: `?fontScale=2` is 200%. */
export const textSize = {
  getFontScale: () => Number(queryParameters.get('fontScale') ?? 1),
  subscribe: () => () => {},
};
