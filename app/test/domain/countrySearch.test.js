import { searchCountries } from '../../src/domain/countrySearch';

const searchNames = (query) => searchCountries(query).map(({ name }) => name);

describe('searchCountries', () => {
  it.each(['', '   '])('returns every row for the empty query %p', (query) => {
    expect(searchCountries(query)).toHaveLength(250);
  });

  it('sorts rows by name, ignoring accents', () => {
    expect(searchNames('').slice(0, 4)).toEqual(['Afghanistan', 'Åland Islands', 'Albania', 'Algeria']);
  });

  it('returns whole rows', () => {
    expect(searchCountries('switzerland')).toEqual([
      { countryCode: 'CH', name: 'Switzerland', ambulance: '144', police: '117', fire: '118', general: '112' },
    ]);
  });

  it.each([
    ['case', 'gERMANY', 'Germany'],
    ['outer spaces', '  germany ', 'Germany'],
    ['accents in the name', 'reunion', 'Réunion'],
    ['accents in the query', 'méxico', 'Mexico'],
    ['the style of an apostrophe', "cote d'ivoire", 'Côte d’Ivoire'],
    ['a missing apostrophe', 'cote divoire', 'Côte d’Ivoire'],
    ['hyphens', 'guinea bissau', 'Guinea-Bissau'],
    ['full stops', 'U.A.E.', 'United Arab Emirates'],
  ])('ignores %s', (_difference, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('reads an ampersand as "and"', () => {
    expect(searchNames('trinidad & tobago')).toEqual(['Trinidad and Tobago']);
  });

  it.each([
    ['de', 'Germany'],
    ['gb', 'United Kingdom'],
    ['uk', 'United Kingdom'],
    ['england', 'United Kingdom'],
    ['us', 'United States'],
    ['usa', 'United States'],
    ['uae', 'United Arab Emirates'],
    ['turkey', 'Türkiye'],
    ['ivory coast', 'Côte d’Ivoire'],
    ['holland', 'Netherlands'],
    ['czech republic', 'Czechia'],
    ['saint lucia', 'Saint Lucia'],
    ['St. Lucia', 'Saint Lucia'],
    ['burma', 'Myanmar'],
    ['Ελλάδα', 'Greece'],
    ['日本', 'Japan'],
  ])('ranks the code or everyday name %p as %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['the UK', 'United Kingdom'],
    ['The Gambia', 'Gambia'],
    ['S. Korea', 'South Korea'],
    ['N.Korea', 'North Korea'],
    ['Korea, South', 'South Korea'],
    ['Dom Rep', 'Dominican Republic'],
    ['trinidad tobago', 'Trinidad and Tobago'],
    ['Tristan', 'Saint Helena'],
  ])('reads the informal name %p as %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['Columbia', 'Colombia'],
    ['Phillipines', 'Philippines'],
    ['Isreal', 'Israel'],
    ['Scottland', 'United Kingdom'],
    ['Swizer', 'Switzerland'],
  ])('reads the misspelling %p as %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('adds no similar name to a correct one', () => {
    expect(searchNames('Iran')).toEqual(['Iran']);
  });

  it.each(['Korea', 'kore'])('ranks South Korea above North Korea for %p', (query) => {
    expect(searchNames(query)).toEqual(['South Korea', 'North Korea']);
  });

  it('ranks an exact alias above a name prefix', () => {
    expect(searchNames('uk')).toEqual(['United Kingdom', 'Ukraine']);
  });

  it('ranks a name prefix above an alias prefix', () => {
    expect(searchNames('bur')).toEqual(['Burkina Faso', 'Burundi', 'Myanmar']);
  });

  it('ranks a name prefix above a substring', () => {
    expect(searchNames('guin')).toEqual(['Guinea', 'Guinea-Bissau', 'Equatorial Guinea', 'Papua New Guinea']);
  });

  it.each(['atlantis', '[a*'])('returns no rows for %p', (query) => {
    expect(searchCountries(query)).toEqual([]);
  });
});
