const TOKEN_KEY = 'preview-token';

export const tokenStore = {
  readToken: async () => window.localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => window.localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => window.localStorage.removeItem(TOKEN_KEY),
};
