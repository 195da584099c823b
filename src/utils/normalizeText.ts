const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
const DECIMAL_SEPARATORS = /[,\u066b]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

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

/** Rewrites a number from any locale's decimal keypad with ASCII digits and a decimal point. */
export function normalizeNumericText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .trim()
      .replace(DECIMAL_SEPARATORS, '.')
      // Both digit ranges start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
  );
}
