// Prints what the importer takes from a file with no corrections: npm run -s read-sheet -- FILE
import { readFile } from "node:fs/promises"
import { resolve } from "node:path"
import { IMPORT_FIELDS } from "@fixvouch/domain"
import { readSpreadsheet } from "@fixvouch/spreadsheet"

async function printSheet(file: string | undefined) {
  if (!file) throw new Error("Usage: npm run -s read-sheet -- FILE")
  // npm runs scripts in the project's root, and says in INIT_CWD where the user stands.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? "", file))
  const { items, problems, questions } = await readSpreadsheet(bytes)
  if (questions.length > 0) throw new Error(questions.map(({ message }) => message).join("\n"))

  const printed = {
    items: items.map((item) => Object.fromEntries(IMPORT_FIELDS.map((key) => [key, item[key]]))),
    problems: problems.map(({ row, message }) => ({ row, message })),
  }
  console.log(JSON.stringify(printed, null, 2))
}

printSheet(process.argv[2]).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
