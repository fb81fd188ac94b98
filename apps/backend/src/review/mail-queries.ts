// A submission's `mail_due` stays set until the mail about it is out, so an outage loses none.
import type { Submission } from "@fixvouch/domain"
import type { Sql } from "../database/database"

interface MailedWork {
  id: string
  projectId: string
  projectName: string
  number: number
  description: string
  location: string
}

export interface NewWork extends MailedWork {
  email: string
  contractorName: string
}

/** Waiting work whose sender wants to hear of it, may see it, and has had no mail since `since`. */
export function findNewWork(sql: Sql, since: Date) {
  return sql.query<NewWork>(
    `select submissions.id, projects.id as project_id, projects.name as project_name, number,
       description, location, contractor_name, email
     from submissions
     join items on (items.project_id, items.id) = (submissions.project_id, item_id)
     join projects on projects.id = submissions.project_id
     join contractor_links as links on links.id = link_id
     join users on users.id = links.created_by
     where mail_due and decision = 'pending' and submission_emails
       and (digest_at is null or digest_at <= $1)
       and num_nonnulls(items.deleted_at, projects.deleted_at, users.deleted_at) = 0
       and exists (select from project_roles where project_id = projects.id and user_id = users.id)
     order by projects.name, number`,
    [since],
  )
}

export async function markDigestSent(sql: Sql, email: string, now: Date) {
  await sql.query("update users set digest_at = $2 where email = $1 and deleted_at is null", [
    email,
    now,
  ])
}

/**
 * One link that has had no return, and no try at its mail, since `since`. Each goes to one process.
 */
export async function claimLinkWithReturns(sql: Sql, since: Date, now: Date) {
  const [link] = await sql.query<{ id: string }>(
    `update contractor_links set mail_tried_at = $2
     where id = (
       select id from contractor_links
       where (mail_tried_at is null or mail_tried_at <= $1) and id in (
         select link_id from submissions where mail_due and decision = 'returned'
         group by link_id having max(decided_at) <= $1
       )
       limit 1 for no key update skip locked
     )
     returning id`,
    [since, now],
  )
  return link?.id
}

export interface ReturnedWork extends MailedWork {
  reason: string
  decidedAt: string
  contactEmail: string | null
  /** False once it is submitted again, closed, deleted or given to someone else. */
  stands: boolean
  /** The contractor's live link that holds the item now. */
  liveLinkId: string | null
}

export function findReturnedWork(sql: Sql, linkId: string, now: Date) {
  return sql.query<ReturnedWork>(
    `select submissions.id, projects.id as project_id, projects.name as project_name, number,
       description, location, reason, decided_at, contact_email,
       (items.return_reason, items.contractor_id) is not distinct from (reason, links.contractor_id)
         and num_nonnulls(items.deleted_at, projects.deleted_at, contractors.deleted_at) = 0
         and submitted_at = (
           select max(submitted_at) from submissions where link_id = $1 and item_id = items.id
         ) as stands,
       (select holder.id from link_items join contractor_links as holder on holder.id = link_id
        where item_id = items.id and live and holder.revoked_at is null and holder.expires_at > $2
          and (holder.project_id, holder.contractor_id) = (links.project_id, links.contractor_id)
       ) as live_link_id
     from submissions
     join items on (items.project_id, items.id) = (submissions.project_id, item_id)
     join projects on projects.id = submissions.project_id
     join contractor_links as links on links.id = link_id
     join contractors on (contractors.project_id, contractors.id) = (projects.id, links.contractor_id)
     where link_id = $1 and mail_due and decision = 'returned'
     order by number`,
    [linkId, now],
  )
}

/** Work that was decided while its mail was on the way still has the next mail due. */
export async function markMailed(sql: Sql, work: MailedWork[], decision: Submission["decision"]) {
  await sql.query(
    `update submissions set mail_due = false
     where (project_id, id) in (select * from unnest($1::uuid[], $2::uuid[])) and decision = $3`,
    [work.map(({ projectId }) => projectId), work.map(({ id }) => id), decision],
  )
}
