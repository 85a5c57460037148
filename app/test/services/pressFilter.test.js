import { createPressFilter, PAD_CONTROL_ID } from '../../src/services/pressFilter';

let nowMs;
let pressFilter;

beforeEach(() => {
  pressFilter = createPressFilter({ clock: { getMonotonicMs: () => nowMs } });
});

/** Returns true if the filter accepts a press that starts at `touchDownMs` and is released `holdMs` later. */
const pressControl = (controlId, touchDownMs, { holdMs = 0, ...overrides } = {}) => {
  nowMs = touchDownMs + holdMs;
  return pressFilter.acceptPress({ controlId, x: 100, y: 100, touchDownMs, ...overrides });
};

describe('a press on a different control', () => {
  it.each([
    { intervalMs: 699, distance: 24, isAccepted: false },
    { intervalMs: 700, distance: 0, isAccepted: true },
    { intervalMs: 0, distance: 25, isAccepted: true },
  ])('$intervalMs ms later and $distance points away is accepted: $isAccepted', ({ intervalMs, distance, isAccepted }) => {
    pressControl('continue', 0);

    expect(pressControl('pause', intervalMs, { y: 100 + distance })).toBe(isAccepted);
  });

  it('is timed from the release of the first press', () => {
    pressControl('continue', 0, { holdMs: 900 });

    expect(pressControl('pause', 1000)).toBe(false);
  });

  it('is rejected however long it is held', () => {
    pressControl('continue', 0);

    expect(pressControl('pause', 600, { holdMs: 900 })).toBe(false);
  });

  it('is rejected although someone pressed elsewhere in between', () => {
    pressControl('close', 0);
    pressControl(PAD_CONTROL_ID, 100, { y: 500 });

    expect(pressControl('call', 200)).toBe(false);
  });

  it('does not extend the interval when it is rejected', () => {
    pressControl('close', 0);
    pressControl('call', 400);

    expect(pressControl('call', 800)).toBe(true);
  });
});

describe('a second press on the same control', () => {
  it('is accepted at once by default', () => {
    pressControl('stepper', 0);

    expect(pressControl('stepper', 0)).toBe(true);
  });

  it.each([
    { intervalMs: 299, isAccepted: false },
    { intervalMs: 300, isAccepted: true },
  ])('after $intervalMs ms of a 300 ms minimum is accepted: $isAccepted', ({ intervalMs, isAccepted }) => {
    pressControl('next', 0);

    expect(pressControl('next', intervalMs, { x: 160, minRepeatIntervalMs: 300 })).toBe(isAccepted);
  });
});

describe('a control that covers the pad during a series of taps', () => {
  beforeEach(() => {
    pressControl(PAD_CONTROL_ID, 0);
    pressControl('end', 545);
  });

  it('rejects the later taps of the series too', () => {
    expect([pressControl('end', 1090), pressControl('end', 1635)]).toEqual([false, false]);
  });

  it('accepts a press after the series has stopped', () => {
    expect(pressControl('end', 1245)).toBe(true);
  });

  it('does not cost the pad a tap when it closes', () => {
    expect(pressControl(PAD_CONTROL_ID, 1090)).toBe(true);
  });
});
