import { Router } from 'express';
import { createUserStore } from './userStore.js';

export const createAccountRouter = ({ db, requireToken }) => {
  const userStore = createUserStore(db);

  return Router().delete('/account', requireToken, async (request, response) => {
    await userStore.deleteUser(response.locals.userId);
    response.sendStatus(204);
  });
};
