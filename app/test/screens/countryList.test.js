import { screen } from '@testing-library/react-native';
import { enterText, launchApp, pressButton, selectOption } from '../support/app';

const openCountryList = async (options) => {
  await launchApp(options);
  await pressButton('Change');
};

it('lists "Automatic" first, with the detected country', async () => {
  await openCountryList();

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/AutomaticFrance, from your phone’s region/);
});

it.each([
  ['sweden', 'All services 112'],
  ['switzerland', 'Ambulance 144 · Police 117 · Fire 118'],
  ['antarctica', 'No number known'],
])('shows the numbers of %s', async (query, expectedText) => {
  await openCountryList();

  await enterText('Search countries', query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('overrides the country with the chosen one', async () => {
  await openCountryList();
  await enterText('Search countries', ' UK ');

  await selectOption('United Kingdom');

  expect(screen.getByRole('button', { name: 'Call Ambulance 999' })).toBeOnTheScreen();
});

it('removes the override with "Automatic"', async () => {
  await openCountryList({ settings: { countryOverride: 'AL' } });

  await selectOption('Automatic');

  expect(screen.getByRole('button', { name: 'Call Ambulance 15' })).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await openCountryList();

  await enterText('Search countries', 'atlantis');

  expect(screen.getByText('No country found')).toBeOnTheScreen();
});

it('shows the override as the first country, ticked', async () => {
  await openCountryList({ settings: { countryOverride: 'TH' } });

  const [, firstCountry] = screen.getAllByRole('radio');
  expect(firstCountry).toHaveTextContent(/Thailand/);
  expect(firstCountry).toBeChecked();
});

it('leaves the override out of results that it does not match', async () => {
  await openCountryList({ settings: { countryOverride: 'TH' } });

  await enterText('Search countries', 'Isreal');

  expect(screen.getByRole('radio')).toHaveTextContent(/Israel/);
});
