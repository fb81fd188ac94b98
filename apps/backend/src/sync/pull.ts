import type { RecordPage } from "@fixvouch/api"
import type { Caller } from "../context"
import { noSuchProject, requireAccess } from "../projects/access"
import { findProject } from "../projects/project-queries"
import { endOf, readCursor, writeCursor } from "./cursor"
import { findPageEnd, findRecordsBetween, findRecordsById, findVersionTag } from "./queries"

const PAGE_RECORDS = 2000

/** The page after the cursor, with the records in `alsoIds` even if they lie outside it. */
export function pull(
  { db, user }: Caller,
  { projectId, cursor }: { projectId: string; cursor?: string },
  alsoIds: string[] = [],
): Promise<RecordPage> {
  return db.snapshot(async (sql) => {
    await requireAccess(sql, projectId, user.id)
    const after = await readCursor(sql, projectId, cursor)
    const project = await findProject(sql, projectId)
    const tag = project && (await findVersionTag(sql, projectId, project.version))
    if (!project || !tag) throw noSuchProject()

    const pageEnd = await findPageEnd(sql, projectId, after, PAGE_RECORDS)
    const page = await findRecordsBetween(sql, projectId, after, pageEnd ?? endOf(project.version))

    const outside = new Set(alsoIds)
    for (const { id } of [...page.contractors, ...page.items, ...page.photos]) outside.delete(id)
    if (outside.size > 0) {
      const { contractors, items, photos } = await findRecordsById(sql, projectId, [...outside])
      page.contractors.push(...contractors)
      page.items.push(...items)
      page.photos.push(...photos)
    }

    return {
      records: { project, ...page },
      cursor: writeCursor(project.version, tag, pageEnd),
      more: pageEnd !== undefined,
    }
  })
}
