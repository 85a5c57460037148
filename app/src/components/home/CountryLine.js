import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COUNTRY_SOURCE_LABELS } from '../../config/countryLabels';
import { SPACING } from '../../config/theme';
import { capitalize } from '../../helpers/format';
import { selectResolvedCountry } from '../../store/countrySlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Flag from '../country/Flag';

const CountryLine = ({ onPress }) => {
  const { country, source } = useSelector(selectResolvedCountry);

  if (country === null) {
    return (
      <Touchable style={styles.line} onPress={onPress}>
        <Icon name="globe" />
        <AppText variant="label" style={styles.titles}>
          Country unknown – set in Settings
        </AppText>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Touchable>
    );
  }

  return (
    <Touchable style={styles.line} onPress={onPress}>
      <Flag countryCode={country.countryCode} />
      <View style={styles.titles}>
        <AppText variant="label">{country.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {capitalize(COUNTRY_SOURCE_LABELS[source])}
        </AppText>
      </View>
      <AppText variant="secondary" weight="semiBold" color="primary">
        Change
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  titles: { flex: 1 },
});

export default CountryLine;
