import { cleanText, foldText } from "@fixvouch/domain"

// A heading, a status or a priority is short. The cut keeps long cells cheap to rule out.
const LONGEST_LABEL = 120

/** "Due_Date*" and "dueDate" as "due date". */
export function wordsOf(label: string): string {
  const plain = label.slice(0, LONGEST_LABEL).normalize("NFKC")
  return foldText(plain.replace(/([a-z])([A-Z\d])/g, "$1 $2"))
    .replace(/[#№]/g, " no ")
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim()
}

/** The same for every way of typing one text. */
export function textKey(text: string): string {
  return foldText(text).replace(/\s+/g, " ")
}

/** What people type where there is nothing to say. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—?]*|n\/a|none|null)$/i.test(text)
}

/** An empty or unticked cell, in a column such as "Verified" or "Deleted". */
export function saysNo(text: string): boolean {
  return isPlaceholder(text) || /^(n|no|false|0|☐)$/i.test(text)
}

/** A cell's text on one line, short enough to quote. */
export function excerpt(text: string): string {
  return (text.length > 60 ? `${cleanText(text.slice(0, 60))}…` : text).replace(/\s+/g, " ")
}
