/* The keychain and the account record are written separately, so the token is stored with the id of its user. */

export const writeUserToken = (tokenStore, { userId, token }) => tokenStore.writeToken(`${userId} ${token}`);

/** Resolves with null if there is no token, or if it belongs to another user than `userId`. */
export const readUserToken = async (tokenStore, userId) => {
  const [storedUserId, token] = (await tokenStore.readToken())?.split(' ') ?? [];
  return storedUserId === userId ? token : null;
};
