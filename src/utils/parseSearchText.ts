import { compact, uniq } from 'es-toolkit';

import type { SearchTerm } from '@/src/types/search';
import { normalizeSearchText } from '@/src/utils/normalizeText';
import { parseDatePattern, type DateContext } from '@/src/utils/parseDatePattern';

/** As in the Czech "14. 3. 2026". */
const SPACED_DATE_SEPARATOR = /(\d)\. (?=\d)/g;
/** As in "the 14th of March". */
const SPOKEN_DAY = /\b(?:the )?(\d{1,2}(?:st|nd|rd|th)?) of\b/g;
/** A comma inside a word, as in "102,5", is not a separator. */
const WORD_SEPARATOR = /,? |,$/;

export function parseSearchText(text: string, dateContext: DateContext = {}): SearchTerm[] {
  const words = normalizeSearchText(text)
    .replace(SPACED_DATE_SEPARATOR, '$1.')
    .replace(SPOKEN_DAY, '$1')
    .split(WORD_SEPARATOR);
  return uniq(compact(words)).map((word) => ({
    text: word,
    datePattern: parseDatePattern(word, dateContext),
  }));
}
