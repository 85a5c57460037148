import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { advanceTime, launchApp, pressButton, pressButtons, setForeground } from '../support/app';
import { completeSetup, launchSession } from '../support/liveScreen';
import { isBeatAudible, listSpokenLines } from '../support/phone';

const CHILD_IN_US = { ageGroup: 'Child', regionCode: 'US' };

/** The dialer opens, and the user starts the call 4 s later. */
const dialCall = async (device, callOptions) => {
  await setForeground(device, false);
  await advanceTime(4000);
  device.phoneCall.start(callOptions);
};

describe.each(['android', 'ios'])('on a phone that behaves like %s', (platform) => {
  it('plays the beat of a session that starts during the emergency call', async () => {
    const { device } = await launchApp({ platform });
    await pressButtons('Start CPR', 'Call emergency now');
    await dialCall(device);
    await setForeground(device, true);

    await completeSetup();

    expect(isBeatAudible(device)).toBe(true);
  });

  describe('behind the dialer', () => {
    let device;

    beforeEach(async () => {
      ({ device } = await launchSession({ platform, ...CHILD_IN_US }));
      await pressButton('Call 911');
      await dialCall(device);
    });

    it('plays the beat within 3 s of the start of the call', async () => {
      await advanceTime(3000);

      expect(isBeatAudible(device)).toBe(true);
    });

    it('speaks the breath prompts', async () => {
      await advanceTime(40000);

      expect(listSpokenLines(device)).toEqual(expect.arrayContaining(['Give two breaths', 'Push again']));
    });
  });

  it('plays the beat within 11 s of a call-back that leaves the app in the foreground', async () => {
    const { device } = await launchSession({ platform });

    device.phoneCall.start();
    await advanceTime(11000);

    expect(isBeatAudible(device)).toBe(true);
  });

  it('keeps a paused session without a beat through a call', async () => {
    const { device } = await launchSession({ platform });
    await pressButton('Pause');

    await dialCall(device);
    await advanceTime(5000);
    device.phoneCall.end();
    await setForeground(device, true);

    expect(isBeatAudible(device)).toBe(false);
  });
});

describe('while iOS refuses sound during a call', () => {
  let device;

  beforeEach(async () => {
    allowLoggedErrors('metronome_failed');
    ({ device } = await launchSession({ platform: 'ios' }));
    device.phoneCall.start({ isAudioRefused: true });
    await advanceTime(4000);
  });

  it('says that there is no sound', () => {
    expect(screen.getByText(/No sound/)).toBeOnTheScreen();
  });

  it('plays the beat within 4 s of the end of the call', async () => {
    device.phoneCall.end();

    await advanceTime(4000);

    expect(isBeatAudible(device)).toBe(true);
  });

  it('removes the notice after the call', async () => {
    device.phoneCall.end();

    await advanceTime(8000);

    expect(screen.queryByText(/No sound/)).not.toBeOnTheScreen();
  });
});
