/** File systems allow 255 bytes; the remainder is for the title, the date and the extension. */
const MAX_NAME_BYTES = 150;

// Variation selectors and the keycap are combining marks, but they belong to emoji.
const EMOJI_MARKS = /\ufe0e|\ufe0f|\u20e3/g;
// An allowlist, because the name also becomes part of a URI. Persian spelling needs U+200C.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}\u200c&'’(),._-]+|\.{2,}/gu;
// A leading dot hides a file.
const OUTER_PUNCTUATION = /^[ .-]+|[ .-]+$/g;

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0)!;
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > maxBytes) break;
    truncated += character;
  }
  return truncated;
}

export function buildFileName(projectName: string, title: string, date: string): string {
  const safeName = projectName
    .replace(EMOJI_MARKS, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/ +/g, ' ');
  const name = truncateToBytes(safeName, MAX_NAME_BYTES).replace(OUTER_PUNCTUATION, '');
  return `${[name, title, date].filter(Boolean).join(' - ')}.pdf`;
}
