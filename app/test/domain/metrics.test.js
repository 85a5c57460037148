import { calculateEventMetrics } from '../../src/domain/metrics';
import { createCompressions, createEvent } from '../support/events';

describe('calculateEventMetrics', () => {
  const EVENTS = [
    ...createCompressions([10000, 10500, 12500]),
    createEvent('pause', 13000),
    createEvent('resume', 16000),
    createEvent('shock', 17000),
    createEvent('shock', 18000),
    ...createCompressions([19500, 20000]),
    createEvent('end', 20000),
  ];

  it('measures hands-on time from the first compression, pauses included', () => {
    expect(calculateEventMetrics(EVENTS).handsOnPct).toBe(30);
  });

  it('finds the longest pause between two compressions', () => {
    expect(calculateEventMetrics(EVENTS).longestPauseMs).toBe(7000);
  });

  it('counts the time after the last compression as a pause', () => {
    expect(calculateEventMetrics([...createCompressions([0, 500]), createEvent('end', 60500)]).longestPauseMs).toBe(60000);
  });

  it('finds the first shock', () => {
    expect(calculateEventMetrics(EVENTS).firstShockMs).toBe(17000);
  });

  it('returns nulls for a session without compressions or shocks', () => {
    expect(calculateEventMetrics([createEvent('end', 20000)])).toEqual({ handsOnPct: null, longestPauseMs: null, firstShockMs: null });
  });
});
