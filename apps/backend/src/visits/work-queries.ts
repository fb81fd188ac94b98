// An upload waits for its submission as a row of `media` that has an `upload_id`.
import type { Upload } from "@fixvouch/api"
import type { Picture, Submission } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import type { ProjectWrite } from "../projects/write-project"

export interface LinkItem {
  linkId: string
  itemId: string
}

export type WaitingUpload = Upload & { uploadId: string; createdAt: string }

export function findWaitingUploads(sql: Sql, { linkId, itemId }: LinkItem) {
  return sql.query<WaitingUpload>(
    `select key as remote_key, width, height, upload_id, created_at from media
     where link_id = $1 and item_id = $2 and upload_id is not null`,
    [linkId, itemId],
  )
}

export async function markWaiting(sql: Sql, key: string, uploadId: string) {
  await sql.query("update media set upload_id = $2 where key = $1", [key, uploadId])
}

export async function forgetUpload(sql: Sql, linkId: string, uploadId: string) {
  await sql.query("update media set upload_id = null where link_id = $1 and upload_id = $2", [
    linkId,
    uploadId,
  ])
}

export async function forgetUploads(sql: Sql, { linkId, itemId }: LinkItem) {
  await sql.query(
    "update media set upload_id = null where link_id = $1 and item_id = $2 and upload_id is not null",
    [linkId, itemId],
  )
}

/** The link and item of a submission, if the project has it. */
export async function findSubmitted({ sql, project }: ProjectWrite, submissionId: string) {
  const [submitted] = await sql.query<LinkItem>(
    "select link_id, item_id from submissions where project_id = $1 and id = $2",
    [project.id, submissionId],
  )
  return submitted
}

export function findBeforePictures({ sql, project }: ProjectWrite, itemId: string) {
  return sql.query<Picture>(
    `select id, remote_key, markup, width, height from photos
     where project_id = $1 and item_id = $2 and kind = 'before' and deleted_at is null
     order by created_at, id`,
    [project.id, itemId],
  )
}

type NewSubmission = LinkItem & Pick<Submission, "id" | "note" | "snapshot">

export async function insertSubmission(write: ProjectWrite, submission: NewSubmission) {
  const { id, itemId, linkId, note, snapshot } = submission
  await write.sql.query(
    `insert into submissions
       (project_id, link_id, contractor_name, id, item_id, note, snapshot, submitted_at, version)
     select links.project_id, links.id, contractors.name, $2, $3, $4, $5, $6, $7
     from contractor_links as links
     join contractors on (contractors.project_id, contractors.id) = (links.project_id, contractor_id)
     where links.id = $1`,
    [linkId, id, itemId, note, JSON.stringify(snapshot), write.now, write.version],
  )
}
