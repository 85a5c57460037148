/** The states of an audio player. A `failed` player plays again only after its track is reloaded. */
export const PLAYBACK_STATES = { stopped: 'stopped', loading: 'loading', playing: 'playing', paused: 'paused', failed: 'failed' };

/** Android shows this notification for the length of a session. */
export const PLAYBACK_NOTIFICATION = { title: 'CPR guidance is on', text: 'Tap to go back to Steady CPR' };
