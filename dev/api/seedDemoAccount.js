import { createUserStore } from '../../backend/src/account/userStore.js';
import { DEFAULT_ACCOUNT_QUOTA_MB } from '../../backend/src/config.js';
import { connectDatabase } from '../../backend/src/db/connection.js';
import { createLogger } from '../../backend/src/logger.js';
import { createSessionWriter } from '../../backend/src/sessions/sessionWriter.js';
import { parseUpload } from '../../backend/src/sessions/upload/parseUpload.js';
import { generateSession } from './generateSession.js';

export const DEMO_EMAIL = 'demo@example.com';

/** The ids and times are fixed, so seeding again adds nothing and loses against any edit or deletion. */
const DEMO_SESSION_OPTIONS = [
  {
    id: '6f1c2a54-8b0e-4d37-9a41-c52e7d90b318',
    startedAt: '2025-09-02T17:40:00.000Z',
    isPractice: true,
    cycleCount: 5,
    ratePerMinute: 124,
    note: 'First try on the manikin. Too fast.',
  },
  {
    id: 'b83d51e7-20c9-4f6a-8e15-74a9f3c06d2b',
    startedAt: '2025-09-16T18:05:00.000Z',
    ageGroup: 'infant',
    isPractice: true,
    cycleCount: 4,
    ratePerMinute: 104,
  },
  {
    id: '2e97c0ab-5d43-41f8-b6c2-19d8e4a7f530',
    startedAt: '2025-10-07T09:15:00.000Z',
    ageGroup: 'child',
    rescuers: 2,
    isPractice: true,
    inputMode: 'sensor',
    cycleCount: 10,
    ratePerMinute: 111,
  },
  {
    id: 'd40a76f2-93be-4c51-a7d8-0b65c1e829f4',
    startedAt: '2025-11-21T14:32:00.000Z',
    cycleCount: 17,
    ratePerMinute: 114,
    shockAfterCycle: 8,
    pauseAfterCycle: 13,
    note: 'Leisure centre. Staff brought the AED. Handed over to the ambulance crew.',
  },
];

/** Stores the demo account and its sessions in the migrated database at `databaseUrl`. */
export const seedDemoAccount = async (databaseUrl) => {
  const db = connectDatabase({ databaseUrl, logger: createLogger({ level: 'error' }) });
  try {
    const user = await createUserStore(db).findOrCreateUser(DEMO_EMAIL);
    const sessionWriter = createSessionWriter({ db, quotaMb: DEFAULT_ACCOUNT_QUOTA_MB });
    for (const options of DEMO_SESSION_OPTIONS) {
      const json = JSON.stringify(generateSession(options));
      const upload = parseUpload(Buffer.from(json));
      await sessionWriter.saveSession(user.id, upload);
    }
  } finally {
    await db.$client.end();
  }
};
