import { type Api, hasCode } from "@fixvouch/api"
import type { RecordStore } from "../store/record-store"
import { awaitsSync, type ProjectSummary } from "../store/summary"
import { pushProject } from "./exchange"

/**
 * The usual case, edits within one project, needs only a push. False if it takes a whole round: for
 * work in several projects, a new or deleted project, or anything refused.
 */
export async function pushPlainEdits(api: Api, store: RecordStore): Promise<boolean> {
  const [edited, ...others] = store.summaries().filter(awaitsSync)
  if (!edited || others.length > 0 || !isPlain(edited)) return false

  const { id } = edited.project
  try {
    return (await pushProject(api, { store, id })) && isPlain(store.summary(id))
  } catch (error) {
    if (hasCode(error, "cursor_unknown", "not_found")) return false
    throw error
  }
}

function isPlain(summary: ProjectSummary | undefined): boolean {
  if (!summary || summary.removed || summary.unsent.refused > 0) return false
  return summary.project.version > 0 && !summary.project.deletedAt
}
