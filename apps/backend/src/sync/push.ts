import { ApiError, type endpoints, type Refusal } from "@fixvouch/api"
import { type Change, changeSchema } from "@fixvouch/domain"
import { z } from "zod"
import type { Caller } from "../context"
import { parseInput } from "../http/parse-input"
import { isUnlimited } from "../plans/queries"
import { projectDeleted } from "../projects/access"
import { writeProject } from "../projects/write-project"
import { applyContractorChanges } from "./contractor-changes"
import { readCursor } from "./cursor"
import { applyItemChanges } from "./item-changes"
import { applyPhotoChanges } from "./photo-changes"
import { applyProjectChange, createProject } from "./project-changes"
import { pull } from "./pull"
import { type PushWrite, refusalOf } from "./settle"

type PushInput = z.output<typeof endpoints.push.input>

const compiledChange = z.compile(changeSchema, { strict: true })

export async function push(caller: Caller, input: PushInput) {
  const { projectId, deviceId, sentAt } = input
  // Read before any wait for a lock, which would make the device's clock look slow.
  const clocks = { deviceId, sentAt, now: caller.now().getTime() }
  const { changes, refusals } = readChanges(input)

  const projectChange = changes.find((change) => change.type === "project")
  if (projectChange?.create) await createProject(caller, projectChange, clocks)

  const options = { permission: "edit", lockOwner: !!projectChange, evenIfDeleted: true } as const
  await writeProject(caller, projectId, options, async (write) => {
    await readCursor(write.sql, projectId, input.cursor)
    const unlimited = await isUnlimited(write.sql, write.project.ownerId, write.now)
    const push = { ...clocks, version: write.version }
    await applyChanges({ ...write, push, unlimited, refusals }, changes)
  })

  const pushedIds = input.changes.map(({ id }) => id).filter((id) => id !== projectId)
  return { ...(await pull(caller, input, pushedIds)), refusals }
}

function readChanges(input: PushInput) {
  const changes: Change[] = []
  const refusals: Refusal[] = []
  for (const sent of input.changes) {
    try {
      const change = parseInput(compiledChange, sent)
      if ((change.type === "project") !== (change.id === input.projectId)) {
        throw new ApiError("invalid", "id: The project, and only it, has the id in the address.")
      }
      if (change.type === "project" && changes.some(({ type }) => type === "project")) {
        throw new ApiError("invalid", "A push can hold one change of the project.")
      }
      changes.push(change)
    } catch (error) {
      refusals.push(refusalOf(sent.id, error))
    }
  }
  return { changes, refusals }
}

async function applyChanges(write: PushWrite, changes: Change[]): Promise<void> {
  const projectChange = changes.find((change) => change.type === "project")
  const project = projectChange ? await applyProjectChange(write, projectChange) : write.project

  // Work that comes with the deletion itself is kept, so that restoring the project finds it.
  if (write.project.deletedAt && project.deletedAt) {
    const refusal = projectDeleted()
    const others = changes.filter((change) => change !== projectChange)
    write.refusals.push(...others.map((change) => refusalOf(change.id, refusal)))
    return
  }

  const contractors = changes.filter((change) => change.type === "contractor")
  const items = changes.filter((change) => change.type === "item")
  const photos = changes.filter((change) => change.type === "photo")
  if (contractors.length > 0) await applyContractorChanges(write, contractors)
  if (items.length > 0) await applyItemChanges(write, items)
  if (photos.length > 0) await applyPhotoChanges(write, photos)
}
