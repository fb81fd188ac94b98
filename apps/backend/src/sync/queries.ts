import type { ProjectRecords } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import { CONTRACTOR_COLUMNS } from "../projects/contractor-queries"
import { ITEM_COLUMNS } from "../projects/item-queries"
import { PHOTO_COLUMNS } from "../projects/photo-queries"

/** A place in the order in which a project's records are handed out. */
export interface Position {
  version: number
  id: string
}

const SUBMISSION_COLUMNS = `id, version, item_id, link_id, contractor_name, note, submitted_at,
  snapshot, decision, decided_by, decided_at, reason`
const EVENT_COLUMNS = "id, version, item_id, kind, at, actor_id, contractor_name"

export async function findVersionTag(sql: Sql, projectId: string, version: number) {
  const [found] = await sql.query<{ tag: string }>(
    "select tag from project_versions where project_id = $1 and version = $2",
    [projectId, version],
  )
  return found?.tag
}

/** Where a page ends, or nothing if it takes all that is left. */
export async function findPageEnd(sql: Sql, projectId: string, after: Position, size: number) {
  const [last, next] = await sql.query<Position>(
    `select version, id from record_versions
     where project_id = $1 and (version, id) > ($2, $3)
     order by version, id offset $4 limit 2`,
    [projectId, after.version, after.id, size - 1],
  )
  return next && last
}

export function findRecordsBetween(sql: Sql, projectId: string, after: Position, last: Position) {
  return findRecords(
    sql,
    "project_id = $1 and (version, id) > ($2, $3) and (version, id) <= ($4, $5)",
    [projectId, after.version, after.id, last.version, last.id],
  )
}

export function findRecordsById(sql: Sql, projectId: string, ids: string[]) {
  return findRecords(sql, "project_id = $1 and id = any($2)", [projectId, ids])
}

async function findRecords(
  sql: Sql,
  condition: string,
  values: unknown[],
): Promise<Omit<ProjectRecords, "project">> {
  const select = <Row>(columns: string, table: string) =>
    sql.query<Row>(`select ${columns} from ${table} where ${condition}`, values)
  return {
    contractors: await select(CONTRACTOR_COLUMNS, "contractors"),
    items: await select(ITEM_COLUMNS, "items"),
    photos: await select(PHOTO_COLUMNS, "photos"),
    submissions: await select(SUBMISSION_COLUMNS, "submissions"),
    events: await select(EVENT_COLUMNS, "item_events"),
  }
}
