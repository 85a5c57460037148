/** A notice keeps a prompt active for a fixed time after the transition that caused it. */
export const NOTICES = {
  call: { id: 'call', durationMs: 10000 },
  pushAgain: { id: 'pushAgain', durationMs: 1500 },
  decision: { id: 'decision', durationMs: 10000 },
  shockLogged: { id: 'shockLogged', durationMs: 15000 },
  analysisTimeout: { id: 'analysisTimeout', durationMs: 30000 },
};

export const hasNotice = (session, notice) => session.remainingMsByNotice[notice.id] > 0;

const setRemainingMs = (session, notice, remainingMs) => ({
  ...session,
  remainingMsByNotice: { ...session.remainingMsByNotice, [notice.id]: remainingMs },
});

export const showNotice = (session, notice) => setRemainingMs(session, notice, notice.durationMs);

export const hideNotice = (session, notice) => setRemainingMs(session, notice, 0);

export const hideAllNotices = (session) => ({ ...session, remainingMsByNotice: {} });

export const advanceNotices = (session, elapsedMs) => {
  const entries = Object.entries(session.remainingMsByNotice)
    .map(([id, remainingMs]) => [id, remainingMs - elapsedMs])
    .filter(([, remainingMs]) => remainingMs > 0);
  return { ...session, remainingMsByNotice: Object.fromEntries(entries) };
};
