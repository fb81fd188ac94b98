/**
 * Text that a spreadsheet program would run as a formula. In CSV it gets an apostrophe in front.
 * Text that already has one there gets another, so that reading it back takes off exactly ours.
 */
export const FORMULA_START = /^'*[=+\-@\t\r]/

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text
}
