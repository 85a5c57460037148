import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useSelector } from 'react-redux';
import { BEAT_INTERVAL_MS } from '../domain/beat';
import { selectIsForeground } from '../store/lifecycleSlice';
import { selectBeatOriginMs } from '../store/live/liveSlice';
import { useServices } from './useServices';

// The native driver runs this many beats without JavaScript. The next batch starts from the clock, so no error accumulates.
const BEATS_PER_ANIMATION = 30;

/** Returns an animated value that runs from 0 to 1 between each two beats of the live session, and holds while there is no beat. */
export const useBeatPhase = () => {
  const { clock } = useServices();
  const beatOriginMs = useSelector(selectBeatOriginMs);
  const isForeground = useSelector(selectIsForeground);
  const [elapsedBeats] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (beatOriginMs === null || !isForeground) return undefined;

    const startAnimation = () => {
      const currentBeats = (clock.getMonotonicMs() - beatOriginMs) / BEAT_INTERVAL_MS;
      elapsedBeats.setValue(currentBeats);
      Animated.timing(elapsedBeats, {
        toValue: currentBeats + BEATS_PER_ANIMATION,
        duration: BEATS_PER_ANIMATION * BEAT_INTERVAL_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start(({ finished }) => {
        if (finished) startAnimation();
      });
    };

    startAnimation();
    return () => elapsedBeats.stopAnimation();
  }, [beatOriginMs, clock, elapsedBeats, isForeground]);

  return useMemo(() => Animated.modulo(elapsedBeats, 1), [elapsedBeats]);
};
