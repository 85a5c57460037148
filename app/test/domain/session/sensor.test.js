import { startAnalysis } from '../../../src/domain/session/aedGuide';
import { recordSensorCompressions, recordTap } from '../../../src/domain/session/input';
import { setAgeGroup } from '../../../src/domain/session/options';
import { getRate } from '../../../src/domain/session/pace';
import { pauseSession } from '../../../src/domain/session/pause';
import { dismissTapOffer, postponeTapOffer, setSensorStatus, shouldOfferTap } from '../../../src/domain/session/sensor';
import { addCompressions, applyRule, buildSession, elapseTime, listCueOffsets, skipTime } from '../../support/liveSession';

const SENSOR = { inputMode: 'sensor' };

it('ignores taps', () => {
  expect(buildSession([recordTap], SENSOR).totals.compressionCount).toBe(0);
});

it('measures the rate from the times of back-dated compressions', () => {
  expect(getRate(buildSession([elapseTime(3000), applyRule(recordSensorCompressions, [1500, 1000, 500, 0])], SENSOR))).toBe(120);
});

it('changes to tap mode if the age group changes to infant', () => {
  expect(buildSession([applyRule(setAgeGroup, 'infant')], SENSOR).inputMode).toBe('tap');
});

describe('"Switch to tap?"', () => {
  it.each([
    ['4 s after a compression', [addCompressions(4), elapseTime(4000)]],
    ['4 s into the push step', [elapseTime(18200)]],
    ['at once for a missing sensor', [applyRule(setSensorStatus, 'missing')]],
    ['again after a dismissal and a compression', [dismissTapOffer, addCompressions(4), elapseTime(4000)]],
    ['still when the phone is picked up', [addCompressions(4), elapseTime(4000), postponeTapOffer]],
  ])('appears %s', (_description, steps) => {
    expect(shouldOfferTap(buildSession(steps, SENSOR))).toBe(true);
  });

  it.each([
    ['3.9 s after a compression', [addCompressions(4), elapseTime(3900)]],
    ['while a run is being confirmed', [addCompressions(4), elapseTime(3000), postponeTapOffer, elapseTime(2000)]],
    ['during the opening steps', [elapseTime(14000)]],
    ['during breaths', [addCompressions(30), elapseTime(9000)]],
    ['just after breaths', [addCompressions(30), elapseTime(11000)]],
    ['during a pause', [addCompressions(4), pauseSession, elapseTime(9000)]],
    ['while standing clear', [addCompressions(4), startAnalysis, elapseTime(9000)]],
    ['after a suspension', [addCompressions(4), skipTime(9000)]],
  ])('does not appear %s', (_description, steps) => {
    expect(shouldOfferTap(buildSession(steps, SENSOR))).toBe(false);
  });

  it('is spoken once while the app paces', () => {
    expect(listCueOffsets(/Switch to tap/, [addCompressions(4), elapseTime(120000)], SENSOR)).toHaveLength(1);
  });
});
