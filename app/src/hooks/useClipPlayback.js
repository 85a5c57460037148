import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import CLIP_MANIFEST from '../../assets/audio/voice/manifest.json';
import { PLAYBACK_STATES } from '../config/playback';
import { selectSettings } from '../store/settingsSlice';
import { useServices } from './useServices';

/**
 * Controls the bundled clip `audioFile`. It stops when the screen loses focus and pauses in the background.
 * `status` is a value of PLAYBACK_STATES.
 */
export const useClipPlayback = (audioFile) => {
  const { clipPlayer, diagnostics, lifecycle } = useServices();
  const { voiceRate } = useSelector(selectSettings);
  const [status, setStatus] = useState(PLAYBACK_STATES.stopped);
  const [positionSec, setPositionSec] = useState(0);

  const runCommand = useCallback(
    (command, nextStatus) => {
      try {
        command();
        setStatus(nextStatus);
      } catch (error) {
        diagnostics.reportError('voice_clip_failed', error);
        setStatus(PLAYBACK_STATES.failed);
      }
    },
    [diagnostics]
  );

  const stopPlayback = useCallback(() => {
    runCommand(clipPlayer.stop, PLAYBACK_STATES.stopped);
    setPositionSec(0);
  }, [clipPlayer, runCommand]);

  const stopOnBlur = useCallback(() => stopPlayback, [stopPlayback]);
  useFocusEffect(stopOnBlur);

  useEffect(() => {
    if (status !== PLAYBACK_STATES.playing) return undefined;
    return lifecycle.subscribe((isForeground) => {
      if (!isForeground) runCommand(clipPlayer.pause, PLAYBACK_STATES.paused);
    });
  }, [clipPlayer, lifecycle, runCommand, status]);

  // The system can pause a clip, for example when headphones are disconnected.
  const handleStatus = (clipStatus) => {
    setPositionSec(clipStatus.positionSec ?? 0);
    if (clipStatus.hasFinished) stopPlayback();
    else if (clipStatus.hasFailed) runCommand(clipPlayer.stop, PLAYBACK_STATES.failed);
    else if (clipStatus.positionSec > 0) setStatus(clipStatus.isPlaying ? PLAYBACK_STATES.playing : PLAYBACK_STATES.paused);
  };

  const togglePlayback = () => {
    if (status === PLAYBACK_STATES.playing) runCommand(clipPlayer.pause, PLAYBACK_STATES.paused);
    else if (status === PLAYBACK_STATES.paused) runCommand(clipPlayer.resume, PLAYBACK_STATES.playing);
    else runCommand(() => clipPlayer.play({ audioFile, rate: voiceRate, onStatus: handleStatus }), PLAYBACK_STATES.playing);
  };

  return { status, positionSec, durationSec: CLIP_MANIFEST[audioFile].durationSec, togglePlayback };
};
