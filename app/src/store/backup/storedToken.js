/* The keychain and the account record are written separately, so the token is stored with the id of its user. */

export const writeUserToken = (tokenStore, { userId, token }) => tokenStore.writeToken(JSON.stringify({ userId, token }));

/** Release 1.0.0 stored `<userId> <token>`. */
const parseStoredToken = (storedValue) => {
  if (storedValue.startsWith('{')) return JSON.parse(storedValue);
  const [userId, token] = storedValue.split(' ');
  return { userId, token };
};

/** Resolves with null if there is no token, or if it belongs to another user than `userId`. */
export const readUserToken = async (tokenStore, userId) => {
  const storedValue = await tokenStore.readToken();
  if (storedValue === null) return null;
  const storedToken = parseStoredToken(storedValue);
  return storedToken.userId === userId ? storedToken.token : null;
};
