import type { Project } from "./records"

// File systems allow 255 bytes, and a letter takes up to four.
const MAX_NAME_LETTERS = 55

/** "Harbour View punch list 2027-03-03.pdf", whatever the project's name holds. */
export function punchListFileName(project: Pick<Project, "name">, day: string, extension: string) {
  const words = project.name.normalize("NFC").replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ")
  const name = Array.from(words).slice(0, MAX_NAME_LETTERS).join("").trim()
  return `${name || "Project"} punch list ${day}.${extension}`
}
