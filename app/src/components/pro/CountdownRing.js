import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { SPACING, TEXT_VARIANTS } from '../../config/theme';
import { getDurationSec } from '../../domain/session/lifecycle';
import { getRoundRemainingMs, isRoundEnding, isSwapDue, ROUND_DURATION_MS } from '../../domain/session/rounds';
import { formatOffset } from '../../helpers/format';
import { useBeatStyle } from '../../hooks/useBeatStyle';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import ProgressRing from '../common/ProgressRing';

const INITIAL_SIZE = 220;
const MIN_LARGE_SIZE = 210;

/** The text stands beside a smaller ring. */
const MIN_ENCLOSING_SIZE = 165;

const TIME_VARIANTS = ['compactStopwatch', 'counter', 'compactCounter', 'display', 'title'];

/** The share of the ring that the time may span, divided by the width of a character per point of font size. */
const TEXT_WIDTH_FACTOR = 1.28;

const describeSwapRound = (session) => {
  if (isSwapDue(session)) return { caption: 'Swap now', color: 'warning' };
  return isRoundEnding(session) ? { caption: 'Get ready to swap', color: 'warning' } : { caption: 'to swap' };
};

const describeAnalysisRound = (session) => {
  if (session.isAnalysisOpen) return { caption: 'Charging', color: 'warning' };
  if (isRoundEnding(session)) return { caption: session.rescuers === 2 ? 'Get ready to swap' : 'Get ready', color: 'warning' };
  return { caption: 'to rhythm check' };
};

const describeCountdown = (session) => {
  const remainingMs = getRoundRemainingMs(session);
  if (remainingMs === null) return { timeText: formatOffset(getDurationSec(session)), caption: 'of CPR', progress: 1 };
  if (remainingMs <= 0)
    return { timeText: `+${formatOffset(-remainingMs / 1000)}`, caption: 'Check overdue', progress: 1, color: 'dangerText' };

  const remainingSec = Math.ceil(remainingMs / 1000);
  const round = session.hasAed ? describeAnalysisRound(session) : describeSwapRound(session);
  return { ...round, timeText: formatOffset(remainingSec), progress: (1000 * remainingSec) / ROUND_DURATION_MS };
};

/** Returns the largest text style in which `timeText` fits inside a ring of `size`, or beside a small one. */
const getTimeVariant = (timeText, size) => {
  const maxFontSize = (TEXT_WIDTH_FACTOR * Math.max(size, MIN_ENCLOSING_SIZE)) / timeText.length;
  return TIME_VARIANTS.find((variant) => TEXT_VARIANTS[variant].fontSize <= maxFontSize) ?? TIME_VARIANTS.at(-1);
};

/** The time to the next rhythm check or swap. The ring pulses with the beat. */
const CountdownRing = () => {
  const [size, setSize] = useState(INITIAL_SIZE);
  const { timeText, caption, progress, color } = useSessionValue(describeCountdown);
  const beatStyle = useBeatStyle({ property: 'scale', restValue: 0.95, beatValue: 1 });

  return (
    <View style={styles.container} onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}>
      <Animated.View style={beatStyle}>
        <ProgressRing size={size} progress={progress} color={color ?? 'primary'} trackColor="border" strokeWidth={7} />
      </Animated.View>
      <View accessible style={[styles.texts, size >= MIN_ENCLOSING_SIZE && StyleSheet.absoluteFill]}>
        <AppText variant={getTimeVariant(timeText, size)} color={color} isTabular>
          {timeText}
        </AppText>
        <AppText variant={size >= MIN_LARGE_SIZE ? 'body' : 'caption'} weight={color && 'semiBold'} color={color ?? 'textMuted'}>
          {caption}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  texts: { alignItems: 'center', justifyContent: 'center' },
});

export default CountdownRing;
