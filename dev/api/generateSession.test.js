import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listPractices, PACED_EMERGENCY, TEAM_EMERGENCY } from './demoSessions.js';
import { generateSession } from './generateSession.js';

describe('generateSession', () => {
  it('measures every cycle across a shock and a pause', () => {
    const { totalCompressions, estimatedCompressions, cyclesCompleted, shocks } = generateSession({
      cycleCount: 3,
      shockAfterCycle: 1,
      pauseAfterCycle: 2,
    });

    assert.deepEqual(
      { totalCompressions, estimatedCompressions, cyclesCompleted, shocks },
      { totalCompressions: 90, estimatedCompressions: 0, cyclesCompleted: 3, shocks: 1 }
    );
  });

  it('uses cycles of 15 compressions for a child with two rescuers', () => {
    const session = generateSession({ ageGroup: 'child', rescuers: 2, cycleCount: 4 });

    assert.equal(session.totalCompressions, 60);
  });
});

describe('the demo sessions', () => {
  it('has only estimated compressions in the paced emergency', () => {
    const session = generateSession(PACED_EMERGENCY);

    assert.ok(session.estimatedCompressions > 1000);
    assert.equal(session.totalCompressions, session.estimatedCompressions);
  });

  it('logs the decision of each rhythm check in the team emergency', () => {
    const eventTypes = generateSession(TEAM_EMERGENCY).events.map((event) => event.type);

    const decisionTypes = eventTypes.filter((type) => ['shock', 'no_shock', 'rosc'].includes(type));
    assert.deepEqual(decisionTypes, ['shock', 'shock', 'no_shock', 'rosc']);
  });

  it('improves from under 40% in target to over 85% across the practices', () => {
    const sessions = listPractices('2026-01-31T18:00:00.000Z').map(generateSession);

    assert.ok(sessions[0].inTargetPct < 40);
    assert.ok(sessions.at(-1).inTargetPct > 85);
  });
});
