import * as fc from 'fast-check';
import { formatHandover } from '../../../src/config/review/handover';
import { buildReview } from '../../../src/domain/review';
import { createSessionReport } from '../../../src/domain/session/report';
import { createDateFormatter } from '../../../src/helpers/dateFormatter';
import { runArbitrary } from '../../support/sessionArbitraries';

const dateFormatter = createDateFormatter('en-GB');

const reviewArbitrary = runArbitrary.map(({ session }) => createSessionReport(session)).map(buildReview);

/** Calls `check(review)` for seeded random action sequences. */
const checkProperty = (check) => fc.assert(fc.property(reviewArbitrary, check), { seed: 20270108, numRuns: 100 });

it('has segments that cover the session from its start to its end', () => {
  checkProperty(({ events, segments }) => {
    const startOffsetsMs = segments.map((segment) => segment.startAt);
    const endOffsetsMs = segments.map((segment) => segment.endAt);

    expect([0, ...endOffsetsMs]).toEqual([...startOffsetsMs, events.at(-1).at]);
  });
});

it('lists as many shocks as the record counts', () => {
  checkProperty(({ record, timeline }) => {
    expect(timeline.filter((entry) => entry.type === 'shock')).toHaveLength(record.shocks);
  });
});

it('has a handover without a missing or negative value', () => {
  checkProperty((review) => {
    expect(formatHandover(review, dateFormatter)).not.toMatch(/undefined|null|NaN|Infinity| -\d| $/m);
  });
});
