import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import GroupedRow from '../components/common/GroupedRow';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import RadioRow from '../components/common/RadioRow';
import RowGroup from '../components/common/RowGroup';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import TextField from '../components/common/TextField';
import CountryRow from '../components/country/CountryRow';
import { COUNTRY_SOURCE_LABELS } from '../config/countryLabels';
import { CONTENT_COLUMN, SPACING } from '../config/theme';
import { searchCountries } from '../domain/countrySearch';
import { selectAutomaticCountry } from '../store/countrySlice';
import { selectSettings, updateSettings } from '../store/settingsSlice';

const describeDetection = ({ country, source }) => (country ? `${country.name}, ${COUNTRY_SOURCE_LABELS[source]}` : 'No country detected');

const CountryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { countryOverride } = useSelector(selectSettings);
  const automaticCountry = useSelector(selectAutomaticCountry);
  const [query, setQuery] = useState('');
  const countries = searchCountries(query);

  const clearQuery = () => setQuery('');

  const chooseCountry = (countryCode) => {
    dispatch(updateSettings({ countryOverride: countryCode }));
    navigation.goBack();
  };

  const renderCountry = ({ item: country, index }) => (
    <View style={CONTENT_COLUMN}>
      <GroupedRow isFirst={index === 0} isLast={index === countries.length - 1}>
        <CountryRow
          country={country}
          isSelected={country.countryCode === countryOverride}
          onPress={() => chooseCountry(country.countryCode)}
        />
      </GroupedRow>
    </View>
  );

  return (
    <ScreenFrame>
      <ScreenHeader title="Country" />
      <View style={styles.controls}>
        <TextField
          label="Search countries"
          isLabelHidden
          placeholder="Search countries"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          leading={<Icon name="search" size={20} />}
          trailing={
            query !== '' && (
              <IconButton icon="x-circle" label="Clear search" color="text" size={20} style={styles.clearButton} onPress={clearQuery} />
            )
          }
          onChangeText={setQuery}
        />
        <RowGroup>
          <RadioRow
            icon="navigation"
            title="Automatic"
            subtitle={describeDetection(automaticCountry)}
            isSelected={countryOverride === null}
            onPress={() => chooseCountry(null)}
          />
        </RowGroup>
      </View>
      {countries.length > 0 ? (
        // The key resets the scroll position for each query.
        <FlashList
          key={query}
          data={countries}
          keyExtractor={(country) => country.countryCode}
          renderItem={renderCountry}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <EmptyState
          icon="search"
          title="No country found"
          message="Check the spelling, or try its English name."
          actionLabel="Show all countries"
          onAction={clearQuery}
        />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  clearButton: { marginRight: -SPACING.md },
});

export default CountryScreen;
