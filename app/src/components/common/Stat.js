import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

const Stat = ({ label, value }) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
    <AppText variant="heading" isTabular>
      {value}
    </AppText>
    <AppText variant="caption" color="textMuted" isCentered>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  stat: { alignItems: 'center' },
});

export default memo(Stat);
