import type { Contractor, Item } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import { CONTRACTOR_COLUMNS } from "../projects/contractor-queries"
import { ITEM_COLUMNS } from "../projects/item-queries"

/** A project's items and contractors, the deleted ones too. */
export interface Register {
  items: Item[]
  contractors: Contractor[]
}

export async function findRegister(sql: Sql, projectId: string): Promise<Register> {
  return {
    items: await sql.query(
      `select ${ITEM_COLUMNS} from items where project_id = $1 order by number`,
      [projectId],
    ),
    contractors: await sql.query(
      `select ${CONTRACTOR_COLUMNS} from contractors where project_id = $1 order by created_at`,
      [projectId],
    ),
  }
}
