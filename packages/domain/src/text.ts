// With the `u` flag, this range matches only a surrogate that has lost its pair.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu

// Windows and Word have their own, which an export would not bring back.
const LINE_BREAK = /\r\n?|[\v\f]/g

/** Text that PostgreSQL can store: it refuses NUL and half a surrogate pair. */
export function cleanText(text: string): string {
  return text
    .replaceAll("\0", "")
    .replace(LONE_SURROGATE, "\uFFFD")
    .replace(LINE_BREAK, "\n")
    .trim()
}

// Unicode does not split these into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ł: "l", đ: "d", ø: "o", ı: "i", ß: "ss", ς: "σ" }

/**
 * Text without case, accents or the curly quotes that an iPhone types, for searching and for
 * telling whether two names are one.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036F]|[łđøıßς]/g, (letter) => PLAIN_LETTERS[letter] ?? "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
}

/** Sorts "Flat 2" before "Flat 10". */
export const compareNaturally = new Intl.Collator("en", { numeric: true }).compare
