import { isGivingBreaths } from './breaths';
import { isBeatWithheld } from './drills';
import { isPerformingCpr } from './phase';
import { isGivingOpeningBreaths } from './steps';

export const BEAT_VOLUMES = { off: 0, quiet: 0.25, full: 1 };

const ALL_SOUND_ON = { isVoiceOn: true, isBeatOn: true };
const ALL_SOUND_OFF = { isVoiceOn: false, isBeatOn: false };

/** Returns true while the beat is shown. It is also heard unless the user has turned it off. */
export const hasBeat = (session) => isPerformingCpr(session) && !isBeatWithheld(session);

export const getBeatVolume = (session) => {
  if (!hasBeat(session) || !session.sound.isBeatOn) return BEAT_VOLUMES.off;
  return isGivingBreaths(session) || isGivingOpeningBreaths(session) ? BEAT_VOLUMES.quiet : BEAT_VOLUMES.full;
};

export const isMuted = ({ sound }) => !sound.isVoiceOn && !sound.isBeatOn;

/** `changes` holds `isVoiceOn` or `isBeatOn`. */
export const setSound = (session, changes) => ({ ...session, sound: { ...session.sound, ...changes }, soundBeforeMute: null });

/** Unmuting restores what muting turned off, or turns on both sounds if they were off before. */
export const toggleMute = (session) => {
  if (isMuted(session)) return setSound(session, session.soundBeforeMute ?? ALL_SOUND_ON);
  return { ...session, sound: ALL_SOUND_OFF, soundBeforeMute: session.sound };
};
