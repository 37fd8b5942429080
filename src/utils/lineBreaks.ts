/** Replaces the space after each digit with a no-break space, so that no line ends inside "1 h". */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** Replaces every space with a no-break space, so that a date moves to the next line whole. */
export function joinWords(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Replaces the spaces inside parentheses with no-break spaces, so that no line ends inside "(5 min ago)". */
export function joinParenthesisedWords(text: string): string {
  return text.replace(/\(.*?\)/g, joinWords);
}
