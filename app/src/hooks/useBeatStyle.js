import { useMemo } from 'react';
import { useBeatPhase } from './useBeatPhase';
import { useReducedMotion } from './useReducedMotion';

// One period of a cosine, sampled because the native driver interpolates linearly. The strength is 1 on the click.
const PHASES = Array.from({ length: 13 }, (_, index) => index / 12);
const STRENGTHS = PHASES.map((phase) => (1 + Math.cos(2 * Math.PI * phase)) / 2);

const REST_OPACITY = 0.45;

const interpolateBeat = (beatPhase, restValue, beatValue) =>
  beatPhase.interpolate({ inputRange: PHASES, outputRange: STRENGTHS.map((strength) => restValue + strength * (beatValue - restValue)) });

/** Returns an animated style whose transform `property` reaches `beatValue` on each click. With reduced motion, the opacity changes instead. */
export const useBeatStyle = ({ property, restValue, beatValue }) => {
  const beatPhase = useBeatPhase();
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    if (isMotionReduced) return { opacity: interpolateBeat(beatPhase, REST_OPACITY, 1) };
    return { transform: [{ [property]: interpolateBeat(beatPhase, restValue, beatValue) }] };
  }, [beatPhase, beatValue, isMotionReduced, property, restValue]);
};
