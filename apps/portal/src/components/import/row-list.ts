/** "Row 4", or "Rows 4, 7–9, 12". */
export function rowList(rows: number[]): string {
  const runs: { first: number; last: number }[] = []
  for (const row of rows) {
    const run = runs.at(-1)
    if (run?.last === row - 1) run.last = row
    else runs.push({ first: row, last: row })
  }
  const listed = runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`))
  return `${rows.length === 1 ? "Row" : "Rows"} ${listed.join(", ")}`
}
