import { dayOf, type Mark, type ProjectInput } from "@fixvouch/domain"
import { addDays } from "date-fns"
import * as changes from "../../apps/backend/tests/support/changes"
import type { TestUser } from "../../apps/backend/tests/support/users"
import { CONTRACTORS, type DemoItem, FAULTS } from "./handover"
import { DEFECTS, readPhoto, markPhoto, type Scene } from "./photos"

export interface RecordedItem extends DemoItem {
  id: string
  projectId: string
  contractorId: string
}

/** Makes a project with these items and their photos, as a site walk would. */
export async function recordWalk(
  user: TestUser,
  { companyId, ...details }: ProjectInput & { companyId?: string },
  items: DemoItem[],
): Promise<RecordedItem[]> {
  const project = changes.newProject(details, companyId)
  const projectId = project.id
  const contractors = new Map(
    Object.entries(CONTRACTORS).map(([trade, values]) => [trade, changes.newContractor(values)]),
  )
  await user.push(projectId, project, ...contractors.values())

  return Promise.all(
    items.map(async (demo, index) => {
      const { description, priority, notes = null, trade } = FAULTS[demo.scene]
      const contractorId = contractors.get(trade)?.id ?? ""
      const dueDate = demo.dueIn ? dayOf(addDays(new Date(), demo.dueIn)) : null
      const { location } = demo
      const values = { description, location, priority, notes, contractorId, dueDate }

      const item = changes.newItem(index + 1, values)
      await user.push(projectId, item, await markedPhoto(user, projectId, item.id, demo.scene))
      return { ...demo, id: item.id, projectId, contractorId }
    }),
  )
}

async function markedPhoto({ api }: TestUser, projectId: string, itemId: string, scene: Scene) {
  const original = await readPhoto(scene, "before")
  const { remoteKey, ...size } = await api.uploadImage({ projectId }, original)
  const marked = await api.uploadImage({ projectId }, await markPhoto(original, scene))

  const marks: Mark[] = [{ tool: "circle", color: "red", ...DEFECTS[scene] }]
  const markup = { marks, remoteKey: marked.remoteKey }
  const photo = changes.newPhoto(itemId, { remoteKey, markup })
  return { ...photo, create: { ...photo.create, ...size } }
}
