import { z } from 'zod';
import { LOCAL_SESSION_POLICIES } from '../config/syncModel';

export const accountSchema = z.looseObject({
  signedIn: z.boolean(),
  // `userId` and `email` remain after a rejected token, so that new sessions wait for that account.
  userId: z.string().nullable(),
  email: z.string().nullable(),
  // True if the sign-out was not the user's choice.
  isTokenRejected: z.boolean().default(false),
  // Every account that has signed in on this phone.
  knownUserIds: z.array(z.string()).default([]),
  localSessionPolicy: z.enum(LOCAL_SESSION_POLICIES).default(LOCAL_SESSION_POLICIES.add),
  // The download cursor, and whether the server may hold changes after it that the phone has not stored.
  nextSince: z.string().nullable().default(null),
  hasPendingDownloads: z.boolean().default(false),
  // True from the request to delete the account until its outcome is known.
  isDeletionUnconfirmed: z.boolean().default(false),
});

export const SIGNED_OUT_ACCOUNT = accountSchema.parse({ signedIn: false, userId: null, email: null });
