import type { RecordPage } from "@fixvouch/api"

interface Versioned {
  id: string
  version: number
}

/**
 * The records with a page laid over them. Pulls and pushes can answer out of order, so the higher
 * version stays. What did not change keeps its identity, so nothing is sorted or drawn again.
 */
export function mergePage(known: RecordPage | undefined, page: RecordPage): RecordPage {
  if (!known) return page
  const { records: old } = known
  const { records: fresh } = page
  if (page.cursor === known.cursor) return known
  return {
    ...page,
    records: {
      project: newerOf(old.project, fresh.project),
      contractors: mergeRecords(old.contractors, fresh.contractors),
      items: mergeRecords(old.items, fresh.items),
      photos: mergeRecords(old.photos, fresh.photos),
      submissions: mergeRecords(old.submissions, fresh.submissions),
      events: mergeRecords(old.events, fresh.events),
    },
  }
}

function newerOf<T extends Versioned>(old: T | undefined, fresh: T): T {
  return old && old.version >= fresh.version ? old : fresh
}

function mergeRecords<T extends Versioned>(old: T[], fresh: T[]): T[] {
  if (fresh.length === 0) return old
  const byId = new Map(old.map((record) => [record.id, record]))
  for (const record of fresh) byId.set(record.id, newerOf(byId.get(record.id), record))
  return [...byId.values()]
}
