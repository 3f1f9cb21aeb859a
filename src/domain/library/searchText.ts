// Unicode does not decompose these letters into a base letter and a mark.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents and apostrophes, and turns other punctuation into spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘ʻ]/g, '')
    .replace(/[-–.,·/]/g, ' ')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns a test for normalized text, which must contain every word of `query` in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  // A library has few distinct places, so each is tested once.
  const resultsByText = new Map<string, boolean>();
  return (searchText) => {
    let isMatch = resultsByText.get(searchText);
    if (isMatch === undefined) {
      isMatch = terms.every((term) => searchText.includes(term));
      resultsByText.set(searchText, isMatch);
    }
    return isMatch;
  };
}
