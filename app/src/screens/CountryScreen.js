import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import GroupedRow from '../components/common/GroupedRow';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import TextField from '../components/common/TextField';
import AutomaticCountry from '../components/country/AutomaticCountry';
import CountryRow from '../components/country/CountryRow';
import { CONTENT_COLUMN, SPACING } from '../config/theme';
import { searchCountries } from '../domain/countrySearch';
import { findCountry } from '../domain/emergencyNumbers';
import { selectSettings, updateSettings } from '../store/settingsSlice';

/** Returns the matches of `query`. Without a query, `chosenCountry` (a row or null) comes first, so that its tick is in view. */
const listCountries = (query, chosenCountry) => {
  const countries = searchCountries(query);
  if (query !== '' || chosenCountry === null) return countries;
  return [chosenCountry, ...countries.filter((country) => country !== chosenCountry)];
};

const CountryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { countryOverride } = useSelector(selectSettings);
  const [query, setQuery] = useState('');
  const chosenCountry = findCountry(countryOverride);
  const countries = listCountries(query, chosenCountry);

  const clearQuery = () => setQuery('');

  const chooseCountry = (countryCode) => {
    dispatch(updateSettings({ countryOverride: countryCode }));
    navigation.goBack();
  };

  const renderCountry = ({ item: country, index }) => (
    <View style={CONTENT_COLUMN}>
      <GroupedRow isFirst={index === 0} isLast={index === countries.length - 1}>
        <CountryRow country={country} isSelected={country === chosenCountry} onPress={() => chooseCountry(country.countryCode)} />
      </GroupedRow>
    </View>
  );

  const listHeader = (
    <View style={styles.controls}>
      <AutomaticCountry isSelected={chosenCountry === null} onPress={() => chooseCountry(null)} />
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
      </View>
      {countries.length > 0 ? (
        // The key resets the scroll position for each query.
        <FlashList
          key={query}
          data={countries}
          keyExtractor={(country) => country.countryCode}
          renderItem={renderCountry}
          ListHeaderComponent={query === '' ? listHeader : null}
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
  controls: { ...CONTENT_COLUMN, paddingBottom: SPACING.md },
  clearButton: { marginRight: -SPACING.md },
});

export default CountryScreen;
