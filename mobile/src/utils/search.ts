export interface SearchEntry {
  id: string;
  text: string;
}

export interface SearchIndex {
  /** Returns the ids, in entry order, in which every query word starts or is part of a word. */
  search(query: string): string[];
}

const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f'’‘ʼ`´]/g;
/** Spaces and the punctuation of ASCII, Latin-1 and the General Punctuation block. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f]+/g;
/** A query word of this length also matches inside a compound, as `muhle` does in Wassermühle. */
const MIN_INFIX_LENGTH = 5;
const UMLAUTS = /([aou])\u0308/g;

/** Removes diacritics and punctuation. NFD leaves `ł` and `ß` whole, so they are replaced. */
function foldText(decomposedText: string): string {
  return decomposedText
    .replace(DIACRITICS_AND_APOSTROPHES, '')
    .replace(/ł/g, 'l')
    .replace(/ß/g, 'ss')
    .replace(SEPARATORS, ' ');
}

function decomposeText(text: string): string {
  return text.toLowerCase().normalize('NFD');
}

/** Puts a space before every word. Text with an umlaut is listed twice: `muhle` and `muehle`. */
function createSearchableText(text: string): string {
  const decomposedText = decomposeText(text);
  const expandedText = decomposedText.replace(UMLAUTS, '$1e');
  const spellings =
    expandedText === decomposedText ? decomposedText : `${decomposedText} ${expandedText}`;
  return ` ${foldText(spellings)}`;
}

/**
 * Creates a search that ignores case, diacritics, punctuation and word order. It scans the
 * folded texts: without a JIT, native substring search beats building a token tree in JavaScript.
 */
export function createSearchIndex(entries: SearchEntry[]): SearchIndex {
  const foldedEntries = entries.map(({ id, text }) => ({ id, text: createSearchableText(text) }));

  return {
    search(query) {
      const words = foldText(decomposeText(query)).split(' ').filter(Boolean);
      let matches = foldedEntries;
      for (const word of words) {
        const substring = word.length >= MIN_INFIX_LENGTH ? word : ` ${word}`;
        matches = matches.filter(entry => entry.text.includes(substring));
      }
      return matches.map(entry => entry.id);
    },
  };
}
