// Reading what was stored. A value that cannot be read is set aside under an id of its own, where
// no record can overwrite it, and is counted in the project's summary.
import { blankProject } from "@fixvouch/domain"
import { parseJson } from "./parse-json"
import type { Entry, RecordStorage } from "./record-storage"
import type { Row } from "./rows"
import { emptySummary, type ProjectSummary, recount } from "./summary"

const SET_ASIDE = "unreadable-"

interface Source {
  storage: RecordStorage
  synced: boolean
  now: () => Date
  newId: () => string
}

export async function readSummaries(source: Source): Promise<ProjectSummary[]> {
  const summaries: ProjectSummary[] = []
  for (const [id, json] of await source.storage.loadSummaries()) {
    const summary = parseJson(json)
    summaries.push(isSummary(summary) ? summary : await rebuildSummary(source, id, json))
  }
  return summaries
}

/** The summary comes back changed if a row turned out to be damaged. */
export async function readRows(source: Source, summary: ProjectSummary) {
  const { rows, damaged } = sortOut(await source.storage.loadRows(summary.project.id))
  if (damaged.every(([id]) => id.startsWith(SET_ASIDE))) return { rows, summary }
  return mend(source, summary, rows, damaged)
}

async function rebuildSummary(source: Source, id: string, json: string): Promise<ProjectSummary> {
  const { rows, damaged } = sortOut(await source.storage.loadRows(id))
  const owner = { id, ownerType: source.synced ? "user" : "guest", ownerId: null } as const
  const project = rows.find((row) => row.type === "project")?.record ?? {
    ...blankProject(owner, source.now().toISOString()),
    name: "Recovered project",
  }
  const mended = await mend(source, emptySummary(project), rows, [...damaged, ["summary", json]])
  return mended.summary
}

/** Without a cursor, the next pull fetches whatever the server has of the damaged records. */
async function mend(source: Source, old: ProjectSummary, readable: Row[], damaged: Entry[]) {
  const { project } = old
  const replacement: Row[] = readable.some((row) => row.type === "project")
    ? []
    : [{ type: "project", record: project, edits: [] }]
  const rows = [...readable, ...replacement]
  const { counts, unsent } = recount(emptySummary(project), [], rows, source.synced)
  const summary = { ...old, counts, unsent, unreadable: damaged.length, cursor: undefined }

  const entries = [
    ...replacement.map((row): Entry => [project.id, JSON.stringify(row)]),
    ...damaged.map(([, json]): Entry => [SET_ASIDE + source.newId(), json]),
  ]
  const damagedIds = damaged.map(([id]) => id)
  await source.storage.save(project.id, JSON.stringify(summary), entries, damagedIds)
  return { rows, summary }
}

function sortOut(entries: Entry[]) {
  const rows: Row[] = []
  const damaged: Entry[] = []
  for (const entry of entries) {
    const row = parseJson(entry[1])
    if (isRow(row, entry[0])) rows.push(row)
    else damaged.push(entry)
  }
  return { rows, damaged }
}

// The app wrote these values itself, so damage shows as text that does not parse or is not whole.
// Checking every field would take several times as long as reading them.
function isRow(value: unknown, id: string): value is Row {
  return Object(value).record?.id === id
}

function isSummary(value: unknown): value is ProjectSummary {
  return Boolean(Object(value).project?.id && Object(value).counts && Object(value).unsent)
}
