function foldText(text: string): string {
  // Unicode does not decompose ł or ß.
  const replacedText = text.toLowerCase().replaceAll('ł', 'l').replaceAll('ß', 'ss');
  return replacedText.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Tests that `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}
