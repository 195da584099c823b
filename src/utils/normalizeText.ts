const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

// Letters that NFKD does not decompose, and the punctuation that phone keyboards substitute.
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Counts as the server does; `String.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the key under which tag names are unique. It keeps accents. */
export function computeNameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFKC')).toLowerCase();
}

/** Folds case and accents. SQLite folds only ASCII, so stored text and queries both use this. */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(text.normalize('NFKD'))
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(/[^ -~]/g, (character) => SEARCH_REPLACEMENTS[character] ?? character);
}
