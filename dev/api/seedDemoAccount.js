import { createUserStore } from '../../backend/src/account/userStore.js';
import { DEFAULT_ACCOUNT_QUOTA_MB } from '../../backend/src/config.js';
import { connectDatabase } from '../../backend/src/db/connection.js';
import { createLogger } from '../../backend/src/logger.js';
import { createSessionWriter } from '../../backend/src/sessions/sessionWriter.js';
import { parseUpload } from '../../backend/src/sessions/upload/parseUpload.js';
import { listPractices, MEASURED_EMERGENCY, PACED_EMERGENCY, TEAM_EMERGENCY } from './demoSessions.js';
import { generateSession } from './generateSession.js';

export const DEMO_EMAIL = 'demo@example.com';

/** The ids and times are fixed, so seeding again adds nothing and never replaces an edit or a deletion. */
const DEMO_SESSION_OPTIONS = [
  { ...PACED_EMERGENCY, startedAt: '2025-09-02T17:40:00.000Z' },
  { ...MEASURED_EMERGENCY, startedAt: '2025-10-07T09:15:00.000Z' },
  { ...TEAM_EMERGENCY, startedAt: '2025-11-21T14:32:00.000Z' },
  ...listPractices('2025-11-18T18:05:00.000Z'),
];

const createDemoSessionId = (index) => `${String(index).padStart(8, '0')}-5d43-41f8-b6c2-19d8e4a7f530`;

/** Stores the demo account and its sessions in the migrated database at `databaseUrl`. */
export const seedDemoAccount = async (databaseUrl) => {
  const db = connectDatabase({ databaseUrl, logger: createLogger({ level: 'error' }) });
  try {
    const user = await createUserStore(db).findOrCreateUser(DEMO_EMAIL);
    const sessionWriter = createSessionWriter({ db, quotaMb: DEFAULT_ACCOUNT_QUOTA_MB });
    for (const [index, options] of DEMO_SESSION_OPTIONS.entries()) {
      const session = generateSession({ ...options, id: createDemoSessionId(index) });
      const json = JSON.stringify(session);
      const upload = parseUpload(Buffer.from(json));
      await sessionWriter.saveSession(user.id, upload);
    }
  } finally {
    await db.$client.end();
  }
};
