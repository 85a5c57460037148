import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

const FADE_DURATION_MS = 180;

const Layer = ({ children }) => {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
};

/** Fills its parent with `renderValue(value)`. A new `value` fades in over the previous one, which it must cover completely. */
const CrossFade = ({ value, renderValue }) => {
  const [layers, setLayers] = useState([{ key: 0, value }]);
  const topLayer = layers.at(-1);
  if (topLayer.value !== value) setLayers([topLayer, { key: topLayer.key + 1, value }]);

  return layers.map((layer) => <Layer key={layer.key}>{renderValue(layer.value)}</Layer>);
};

export default CrossFade;
