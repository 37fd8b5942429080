import createBidi from 'bidi-js';

const bidi = createBidi();

const WORD_OR_SYMBOL = /[\p{L}\p{M}]+|./gsu;
/** The Unicode blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/**
 * Returns the words and symbols of `line` from left to right, by the Unicode Bidirectional Algorithm.
 * The letters of a word stay in logical order, because the font engine shapes and reverses them.
 */
export function listVisualTokens(line: string): string[] {
  if (!hasRightToLeftText(line)) {
    return line.match(WORD_OR_SYMBOL) ?? [];
  }
  // A middle dot separates fields, so a date after it must not join the name before it.
  const fields = line.replaceAll('·', LEFT_TO_RIGHT_MARK);
  const embedding = bidi.getEmbeddingLevels(fields, 'ltr');
  const mirroredCharacters = bidi.getMirroredCharactersMap(fields, embedding.levels);
  const tokensByIndex = new Map([...line.matchAll(WORD_OR_SYMBOL)].map(match => [match.index, match[0]]));
  return bidi
    .getReorderedIndices(fields, embedding)
    .flatMap(index => mirroredCharacters.get(index) ?? tokensByIndex.get(index) ?? []);
}
