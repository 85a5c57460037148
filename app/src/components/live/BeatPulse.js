import { useMemo } from 'react';
import { Animated } from 'react-native';
import { useBeatPhase } from '../../hooks/useBeatPhase';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const PHASES = [0, 0.45, 0.88, 1];
const OPACITIES = [1, 0.45, 0.45, 1];

/** Pulses `children` on each beat: in size, or in opacity if the user has reduced motion. */
const BeatPulse = ({ peakScale, children }) => {
  const beatPhase = useBeatPhase();
  const isMotionReduced = useReducedMotion();

  const pulseStyle = useMemo(
    () =>
      isMotionReduced
        ? { opacity: beatPhase.interpolate({ inputRange: PHASES, outputRange: OPACITIES }) }
        : { transform: [{ scale: beatPhase.interpolate({ inputRange: PHASES, outputRange: [peakScale, 1, 1, peakScale] }) }] },
    [beatPhase, isMotionReduced, peakScale]
  );

  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
};

export default BeatPulse;
