import { COUNTRY_ALIASES } from '../config/countryAliases';
import COUNTRIES from '../config/emergencyNumbers.json';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SPACES_AND_PUNCTUATION = /[\s.,;:!?'"`´‘’ʻʼ“”()/_–—-]/g;

/** Best match first. A country appears at the first matcher that accepts it. */
const MATCHERS = [
  ({ code, name, aliases }, query) => code === query || name === query || aliases.includes(query),
  ({ name }, query) => name.startsWith(query),
  ({ aliases }, query) => aliases.some((alias) => alias.startsWith(query)),
  ({ name }, query) => name.includes(query),
];

const normalizeText = (text) =>
  text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '').replaceAll('&', 'and').replace(SPACES_AND_PUNCTUATION, '');

const buildSearchIndex = () => {
  const collator = new Intl.Collator('en');
  const sortedCountries = [...COUNTRIES].sort((first, second) => collator.compare(first.name, second.name));
  return sortedCountries.map((country) => ({
    country,
    code: normalizeText(country.countryCode),
    name: normalizeText(country.name),
    aliases: (COUNTRY_ALIASES[country.countryCode] ?? []).map(normalizeText),
  }));
};

// Built by the first search, so that it adds nothing to app start-up.
let searchIndex = null;

/** Returns the rows that match `query`, best match first and then by name. An empty `query` returns every row by name. */
export const searchCountries = (query) => {
  searchIndex ??= buildSearchIndex();
  const normalizedQuery = normalizeText(query);
  const matches = MATCHERS.flatMap((isMatch) => searchIndex.filter((entry) => isMatch(entry, normalizedQuery)));
  return [...new Set(matches)].map(({ country }) => country);
};
