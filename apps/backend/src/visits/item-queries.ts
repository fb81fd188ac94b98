import type { Visit, VisitItem } from "@fixvouch/api"
import type { Item } from "@fixvouch/domain"
import type { Sql } from "../database/database"

type Heading = Omit<Visit, "senderName" | "counts" | "items" | "more"> & {
  senderName: string | null
}

export async function findHeading(sql: Sql, linkId: string) {
  const [heading] = await sql.query<Heading>(
    `select links.id as link_id, projects.name as project_name, site_description, expires_at,
       contractors.name as contractor_name, companies.name as company_name,
       coalesce(display_name, email) as sender_name
     from contractor_links as links
     join projects on projects.id = links.project_id
     join contractors on (contractors.project_id, contractors.id) = (links.project_id, contractor_id)
     left join companies on companies.id = owner_company_id
     left join users on users.id = links.created_by and users.deleted_at is null
     where links.id = $1`,
    [linkId],
  )
  return heading
}

/** Just enough of every item to count them and put them in order. */
export function findOutline(sql: Sql, linkId: string, onlyId?: string) {
  return sql.query<Pick<Item, "id" | "number" | "location" | "status" | "deletedAt">>(
    `select id, number, location, status, deleted_at from linked_items
     where link_id = $1 and ($2::uuid is null or id = $2)`,
    [linkId, onlyId],
  )
}

export function findVisitItems(sql: Sql, linkId: string, onlyIds?: string[]) {
  return sql.query<VisitItem>(
    `select id, number, reference, description, location, priority, due_date, notes, status,
       return_reason,
       to_json(array(
         select json_build_object(
           'key', coalesce(markup_key, remote_key),
           'originalKey', case when markup_key is not null then remote_key end
         )
         from photos
         where item_id = items.id and project_id = items.project_id
           and kind = 'before' and deleted_at is null
         order by created_at, id
       )) as photos,
       to_json(array(
         select json_build_object(
           'id', id, 'note', note, 'reason', reason,
           'submittedAt', to_char(submitted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
           'photoKeys', array(
             select remote_key from photos
             where item_id = items.id and project_id = items.project_id
               and submission_id = submissions.id
             order by created_at, id
           )
         )
         from submissions where link_id = $1 and item_id = items.id order by submitted_at
       )) as rounds,
       to_json(array(
         select json_build_object('id', upload_id, 'key', key) from media
         where link_id = $1 and item_id = items.id and upload_id is not null order by created_at
       )) as uploads
     from linked_items as items
     where link_id = $1 and ($2::uuid[] is null or id = any($2))
     order by number`,
    [linkId, onlyIds],
  )
}
