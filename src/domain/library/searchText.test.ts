import { createSearchMatcher, normalizeSearchText } from './searchText';

const isMatch = (query, place) => createSearchMatcher(query)(normalizeSearchText(place));

test.each([
  ['OAKLAND', 'Oakland'],
  ['san jose', 'San José'],
  ['JOSÉ', 'San Jose'],
  ['jose\u0301', 'San José'],
  ['strasse', 'München Leopoldstraße'],
  ['tromso', 'Tromsø'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['αθηνα', 'Αθήνα'],
  ['渋谷', '東京都 渋谷区'],
  ["o'farrell", 'O’Farrell St'],
  ['saint denis', 'Saint-Denis'],
  ['grand ave, oakland', 'Oakland Grand Ave'],
  ['  ', 'Oakland'],
])('finds "%s" in "%s"', (query, place) => {
  expect(isMatch(query, place)).toBe(true);
});

test.each([
  ['oakland shattuck', 'Oakland Grand Ave'],
  ['o*d', 'Oakland'],
  ['[a-z]', 'Oakland'],
  ['oakland', ''],
])('does not find "%s" in "%s"', (query, place) => {
  expect(isMatch(query, place)).toBe(false);
});
