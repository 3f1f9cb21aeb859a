import { createSearchMatcher, normalizeSearchText } from './searchText';

const isMatch = (query, locationText) => createSearchMatcher(query)(normalizeSearchText(locationText));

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
])('finds "%s" in "%s"', (query, locationText) => {
  expect(isMatch(query, locationText)).toBe(true);
});

test.each([
  ['oakland shattuck', 'Oakland Grand Ave'],
  ['o*d', 'Oakland'],
  ['[a-z]', 'Oakland'],
  ['oakland', ''],
])('does not find "%s" in "%s"', (query, locationText) => {
  expect(isMatch(query, locationText)).toBe(false);
});
