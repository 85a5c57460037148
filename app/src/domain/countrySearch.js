import measureEditDistance from 'damerau-levenshtein';
import { COUNTRY_ALIASES } from '../config/countryAliases';
import COUNTRIES from '../config/emergencyNumbers.json';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼ]/g;
const WORD_SEPARATORS = /[\s.,;:!?"“”()/_–—-]+/;
const CHARACTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;

/** Returns the `words` of a name or a query without case, accents, apostrophes and a leading article, and their concatenation as `text`. */
const parseTerm = (rawText) => {
  const plainText = rawText.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').replaceAll('&', ' and ');
  const allWords = plainText.split(WORD_SEPARATORS).filter(Boolean);
  const words = allWords[0] === 'the' ? allWords.slice(1) : allWords;
  return { words, text: words.join('') };
};

const buildSearchIndex = () => {
  const collator = new Intl.Collator('en');
  const sortedCountries = [...COUNTRIES].sort((first, second) => collator.compare(first.name, second.name));
  return sortedCountries.map((country) => {
    const name = parseTerm(country.name);
    const aliases = COUNTRY_ALIASES[country.countryCode] ?? [];
    return { country, code: country.countryCode.toLowerCase(), name, terms: [name, ...aliases.map(parseTerm)] };
  });
};

/** Best match first. */
const TEXT_MATCHERS = [
  ({ code, terms }, query) => code === query.text || terms.some((term) => term.text === query.text),
  ({ name }, query) => name.text.startsWith(query.text),
  ({ terms }, query) => terms.some((term) => term.text.startsWith(query.text)),
  ({ name }, query) => name.text.includes(query.text),
];

const findTextMatches = (entries, query) => TEXT_MATCHERS.flatMap((isMatch) => entries.filter((entry) => isMatch(entry, query)));

/** Returns true if each word of `query` starts a different word of `term`, in any order: "S. Korea" or "Korea, South". */
const isAbbreviation = (query, term) => {
  if (query.words.length > term.words.length) return false;

  const unusedWords = [...term.words];
  const longestFirst = [...query.words].sort((first, second) => second.length - first.length);
  for (const queryWord of longestFirst) {
    const wordIndex = unusedWords.findIndex((word) => word.startsWith(queryWord));
    if (wordIndex === -1) return false;
    unusedWords.splice(wordIndex, 1);
  }
  return true;
};

const findAbbreviationMatches = (entries, query) => entries.filter(({ terms }) => terms.some((term) => isAbbreviation(query, term)));

/** Returns the entries with a term that `query` misspells, and then those with a term whose start it misspells, each by edit distance. */
const findMisspellingMatches = (entries, { text: queryText }) => {
  const maxEditCount = Math.min(Math.floor(queryText.length / CHARACTERS_PER_EDIT), MAX_EDIT_COUNT);
  const countEdits = (text) =>
    Math.abs(text.length - queryText.length) > maxEditCount ? Infinity : measureEditDistance(queryText, text).steps;

  const rankEntries = (comparedLength) => {
    const results = entries.map((entry) => {
      const editCounts = entry.terms.map(({ text }) => countEdits(text.slice(0, comparedLength)));
      return { entry, editCount: Math.min(...editCounts) };
    });
    const matches = results.filter(({ editCount }) => editCount <= maxEditCount);
    return matches.sort((first, second) => first.editCount - second.editCount).map(({ entry }) => entry);
  };

  // The last length allows for a letter omitted from an unfinished query.
  return [Infinity, queryText.length, queryText.length + 1].flatMap(rankEntries);
};

/** A strategy runs only if those before it found nothing, so that a correct query gets no look-alike results. */
const STRATEGIES = [findTextMatches, findAbbreviationMatches, findMisspellingMatches];

// Built by the first search, so that it adds nothing to app start-up.
let searchIndex = null;

/** Returns the rows that match `queryText`, best match first and then by name. An empty `queryText` returns every row by name. */
export const searchCountries = (queryText) => {
  searchIndex ??= buildSearchIndex();
  const query = parseTerm(queryText);
  for (const findMatches of STRATEGIES) {
    const entries = new Set(findMatches(searchIndex, query));
    if (entries.size > 0) return [...entries].map(({ country }) => country);
  }
  return [];
};
