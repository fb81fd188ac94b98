import { dayOf, type Project } from "@fixvouch/domain"

export const REPORT_TITLE = "Punch list report"

// File systems allow 255 bytes, and a letter takes up to four.
const MAX_NAME_LETTERS = 55

/** "Harbour View punch list 2027-03-03.pdf" */
export function reportFileName(project: Pick<Project, "name">, now: Date): string {
  const words = project.name.normalize("NFC").replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ")
  const name = Array.from(words).slice(0, MAX_NAME_LETTERS).join("").trim()
  return `${name || "Project"} punch list ${dayOf(now)}.pdf`
}
