import type { Visit, VisitItem } from "@fixvouch/api"
import { countByStatus, FORMER_MEMBER, inWorkOrder } from "@fixvouch/domain"
import type { Database } from "../database/database"
import { linkInactive } from "../links/link-inactive"
import { findHeading, findOutline, findVisitItems } from "./item-queries"
import { requireAdmitted, type Visitor } from "./visitor"

const FIRST_ITEMS = 50

export function readVisit(db: Database, linkId: string): Promise<Visit> {
  return db.snapshot(async (sql) => {
    const heading = await findHeading(sql, linkId)
    if (!heading) throw linkInactive()

    const outline = await findOutline(sql, linkId)
    const first = inWorkOrder(outline).slice(0, FIRST_ITEMS)
    const firstIds = first.map((item) => item.id)
    return {
      ...heading,
      senderName: heading.senderName ?? FORMER_MEMBER,
      counts: countByStatus(outline),
      items: await findVisitItems(sql, linkId, firstIds),
      more: outline.length > first.length,
    }
  })
}

export async function listVisitItems(
  visitor: Visitor,
  { linkId }: { linkId: string },
): Promise<VisitItem[]> {
  await requireAdmitted(visitor, linkId)
  return findVisitItems(visitor.db, linkId)
}
