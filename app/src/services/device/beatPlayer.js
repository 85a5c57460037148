import { createGuardedPlayer } from './audioPlayer';

/** Returns the player of the looping metronome track. */
export const createBeatPlayer = () => {
  let player = null;

  const getPlayer = () => {
    player ??= createGuardedPlayer({ source: require('../../../assets/audio/metronome.wav') });
    return player;
  };

  return {
    preload() {
      getPlayer();
    },

    play() {
      getPlayer().native.loop = true;
      getPlayer().play();
    },

    /** Also rewinds, so that the next `play` starts on a beat. */
    async stop() {
      getPlayer().pause();
      await getPlayer().native.seekTo(0, 0, 0);
    },

    setVolume(volume) {
      getPlayer().native.volume = volume;
    },

    /** Returns the position in the track, or null if it is not playing. */
    getPositionMs() {
      const { native } = getPlayer();
      return native.playing ? native.currentTime * 1000 : null;
    },
  };
};
