/**
 * Text that a spreadsheet program would run as a formula. In CSV it gets an apostrophe in front.
 * Text that already has one there gets another, so that reading it back takes off exactly ours.
 */
export const FORMULA_START = /^'*[=+\-@\t\r]/

/** What Excel shows for a formula that fails. */
export const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|CALC|DIV\/0)!)$/

export function unescapeFormula(text: string): string {
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1)
  // Other exports write ="007", so that Excel keeps the zeros.
  return text.replace(/^="([^"]*)"$/, "$1")
}
