export interface Block {
  text: string;
  /** The bullet or number of a list item. */
  marker: string | null;
  isHeading: boolean;
}

/** A single `*` or `_` stays as typed, since gate codes and passwords hold them. */
export const INLINE_PATTERNS = {
  code: /`([^`]+)`/,
  bold: /\*\*([^*]+)\*\*/,
  url: /https?:\/\/[^\s*]*[^\s*.,;:!?)]/,
  // International form only, so that no serial number becomes a link.
  phone: /\+\d[\d -]{6,18}\d/,
};

function parseLine(line: string): Block {
  const [, prefix, text = line] = /^(#{1,3}|[-*]|\d{1,2}\.) +(.+)$/.exec(line) ?? [];
  const isHeading = prefix?.startsWith('#') === true;
  const marker = prefix === undefined || isHeading ? null : prefix.replace(/[-*]/, '•');
  return {text, marker, isHeading};
}

/** Returns a block for each line that is not empty. */
export function parseBlocks(markdown: string): Block[] {
  return markdown
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(parseLine);
}

/** True when `markdown` is shown differently from how it is typed. */
export function hasFormatting(markdown: string): boolean {
  return parseBlocks(markdown).some(
    ({text, marker, isHeading}) =>
      isHeading || marker !== null || INLINE_PATTERNS.code.test(text) || INLINE_PATTERNS.bold.test(text),
  );
}
