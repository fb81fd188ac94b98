import type { Submission } from "@fixvouch/domain"
import type { ProjectWrite } from "../projects/write-project"

export interface Decision {
  decision: "accepted" | "returned"
  reason: string | null
}

export type SubmissionState = Pick<Submission, "itemId" | "decision" | "decidedBy" | "reason"> & {
  deciderName: string | null
  /** Who submitted it. */
  contractorId: string
}

export async function findSubmission({ sql, project }: ProjectWrite, id: string) {
  const [submission] = await sql.query<SubmissionState>(
    `select item_id, decision, decided_by, reason, coalesce(display_name, email) as decider_name,
       (select contractor_id from contractor_links where id = link_id)
     from submissions left join users on users.id = decided_by and deleted_at is null
     where project_id = $1 and submissions.id = $2`,
    [project.id, id],
  )
  return submission
}

export async function saveDecision(
  write: ProjectWrite,
  id: string,
  { decision, reason }: Decision,
) {
  await write.sql.query(
    `update submissions set decision = $3, reason = $4, decided_by = $5, decided_at = $6,
       version = $7, mail_due = ($3 = 'returned')
     where project_id = $1 and id = $2`,
    [write.project.id, id, decision, reason, write.actorId, write.now, write.version],
  )
}
