import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Bodies of `PUT /sessions/{id}` as release 1.0.0 of the app sent them, by name. */
export const RELEASE_1_UPLOADS = JSON.parse(readFileSync(new URL('../data/release1Uploads.json', import.meta.url)));

/** Valid configuration, apart from the URLs of the two servers. */
export const BASE_ENVIRONMENT = {
  MAIL_FROM: 'Steady CPR <no-reply@example.com>',
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  LISTEN_HOST: '127.0.0.1',
};

export const createUniqueEmail = () => `${randomUUID()}@example.com`;

/** Returns a 6-digit code that differs from `code`. */
export const createWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** Returns a valid session with `eventCount` events. `eventOverrides` applies to every event, and the remaining keys to the session. */
export const buildSession = ({ id = randomUUID(), eventCount = 2, eventOverrides, ...overrides } = {}) => ({
  id,
  startedAt: '2025-03-01T10:00:00.000Z',
  endedAt: '2025-03-01T10:01:05.000Z',
  ageGroup: 'adult',
  rescuers: 1,
  isPractice: false,
  inputMode: 'tap',
  durationSec: 65,
  totalCompressions: 90,
  estimatedCompressions: 0,
  cyclesCompleted: 3,
  avgRate: 110.4,
  inTargetPct: 92.5,
  shocks: 0,
  note: 'Collapsed at the station',
  status: 'saved',
  updatedAt: '2025-03-01T10:02:00.000Z',
  deleted: false,
  events: Array.from({ length: eventCount }, (_, index) => ({
    id: id.slice(0, -8) + index.toString(16).padStart(8, '0'),
    sessionId: id,
    at: index * 545,
    type: 'compression',
    value: 110,
    ...eventOverrides,
  })),
  ...overrides,
});
