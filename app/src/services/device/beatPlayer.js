import { createAudioPlayer } from 'expo-audio';

/** Returns the player of the looping metronome track. */
export const createBeatPlayer = () => {
  let player = null;

  const getPlayer = () => {
    // Without keepAudioSessionActive, iOS deactivates the audio session on pause, which cuts off speech.
    player ??= createAudioPlayer(require('../../../assets/audio/metronome.wav'), { keepAudioSessionActive: true });
    return player;
  };

  return {
    preload() {
      getPlayer();
    },

    play() {
      getPlayer().loop = true;
      getPlayer().play();
    },

    /** Also rewinds, so that the next `play` starts on a beat. */
    async stop() {
      getPlayer().pause();
      await getPlayer().seekTo(0, 0, 0);
    },

    setVolume(volume) {
      getPlayer().volume = volume;
    },

    /** Returns the position in the track, or null if it is not playing. */
    getPositionMs: () => (getPlayer().playing ? getPlayer().currentTime * 1000 : null),
  };
};
