import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import CLIP_MANIFEST from '../../assets/audio/voice/manifest.json';
import { selectSettings } from '../store/settingsSlice';
import { useServices } from './useServices';

/**
 * Controls the bundled clip `audioFile`. It stops when the screen loses focus and pauses in the background.
 * `status` is 'stopped', 'playing', 'paused' or 'failed'.
 */
export const useClipPlayback = (audioFile) => {
  const { clipPlayer, diagnostics, lifecycle } = useServices();
  const { voiceRate } = useSelector(selectSettings);
  const [status, setStatus] = useState('stopped');
  const [positionSec, setPositionSec] = useState(0);

  const runCommand = useCallback(
    (command, nextStatus) => {
      try {
        command();
        setStatus(nextStatus);
      } catch (error) {
        diagnostics.reportError('voice_clip_failed', error);
        setStatus('failed');
      }
    },
    [diagnostics]
  );

  const stopPlayback = useCallback(() => {
    runCommand(clipPlayer.stop, 'stopped');
    setPositionSec(0);
  }, [clipPlayer, runCommand]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  useEffect(() => {
    if (status !== 'playing') return undefined;
    return lifecycle.subscribe((isForeground) => {
      if (!isForeground) runCommand(clipPlayer.pause, 'paused');
    });
  }, [clipPlayer, lifecycle, runCommand, status]);

  // The system can pause a clip, for example when headphones are disconnected.
  const handleStatus = (clipStatus) => {
    setPositionSec(clipStatus.positionSec ?? 0);
    if (clipStatus.hasFinished) stopPlayback();
    else if (clipStatus.hasFailed) runCommand(clipPlayer.stop, 'failed');
    else if (clipStatus.positionSec > 0) setStatus(clipStatus.isPlaying ? 'playing' : 'paused');
  };

  const togglePlayback = () => {
    if (status === 'playing') runCommand(clipPlayer.pause, 'paused');
    else if (status === 'paused') runCommand(clipPlayer.resume, 'playing');
    else runCommand(() => clipPlayer.play({ audioFile, rate: voiceRate, onStatus: handleStatus }), 'playing');
  };

  return { status, positionSec, durationSec: CLIP_MANIFEST[audioFile].durationSec, togglePlayback };
};
