// Pushing and pulling one project's records.
import {
  type Api,
  endpoints,
  hasCode,
  type Problem,
  type RecordPage,
  type Refusal,
} from "@fixvouch/api"
import type { Change } from "@fixvouch/domain"
import type { ProjectRef } from "../store/record-store"
import { isEditable } from "../store/rows"
import type { ProjectSummary } from "../store/summary"
import { withAnswers, withRecords } from "./answers"
import { meanwhile } from "./meanwhile"
import { queueOf, takeBatch } from "./outbox"

interface Answered extends RecordPage {
  changes: Change[]
  refusals: Refusal[]
}

/**
 * One batch travels at a time, so they arrive in order. Meanwhile the phone saves the answer to the
 * one before and packs the one after. True if the last answer left nothing to pull.
 */
export async function pushProject(api: Api, project: ProjectRef): Promise<boolean> {
  const { store, id } = project
  const queue = await store.read(id, queueOf)
  let batch = await packBatch(api, project, queue)
  let last: Answered | undefined

  while (batch) {
    const { changes, unanswered, send } = batch
    const cursor = last?.cursor ?? store.summary(id)?.cursor
    try {
      const [answer, next] = await meanwhile(send({ cursor, sentAt: +store.now() }), async () => {
        if (last) await saveAnswer(project, last)
        return packBatch(api, project, queue)
      })
      last = { ...answer, changes }
      batch = next
    } catch (error) {
      if (!hasCode(error, "forbidden", "plan_limit", "invalid", "too_large")) throw error
      await refuse(project, unanswered, error.problem)
      return false
    }
  }
  if (last) await saveAnswer(project, last)
  return last?.more === false
}

/** Each page is saved with its cursor, so an interrupted pull carries on where it stopped. */
export function pullProject(
  api: Api,
  { store, id }: ProjectRef,
  access: Pick<ProjectSummary, "role" | "people">,
): Promise<void> {
  return pullPages(api, { projectId: id, cursor: store.summary(id)?.cursor }, (page) =>
    store.update(id, (rows) => ({
      put: [...withRecords(rows, page.records).values()],
      summary: { ...access, ...progressAfter(page, store.summary(id)) },
    })),
  )
}

/** Hands over each page after the cursor, in order, while the next one is on its way. */
export async function pullPages(
  api: Api,
  { projectId, cursor }: { projectId: string; cursor?: string },
  take: (page: RecordPage) => Promise<void>,
): Promise<void> {
  let page = await api.call(endpoints.pull, { projectId, cursor })
  while (page.more) {
    const request = api.call(endpoints.pull, { projectId, cursor: page.cursor })
    const [next] = await meanwhile(request, () => take(page))
    page = next
  }
  await take(page)
}

async function packBatch(api: Api, project: ProjectRef, queue: string[]) {
  if (queue.length === 0) return undefined
  const unanswered = [...queue]
  const changes = await project.store.read(project.id, (rows) => takeBatch(rows, queue))
  const body = { projectId: project.id, deviceId: await deviceIdOf(project), changes }
  return { changes, unanswered, send: api.pack(endpoints.push, body) }
}

function saveAnswer({ store, id }: ProjectRef, answer: Answered): Promise<void> {
  return store.update(id, (rows) => ({
    put: withAnswers(rows, withRecords(rows, answer.records), answer.changes, answer.refusals),
    summary: progressAfter(answer, store.summary(id)),
  }))
}

function progressAfter({ cursor, more }: RecordPage, summary?: ProjectSummary) {
  return { cursor, arriving: more && (!summary || summary.arriving) }
}

/** The server lets a device's edit beat that device's earlier one, whatever its clock has done. */
async function deviceIdOf({ store, id }: ProjectRef): Promise<string> {
  const known = store.summary(id)?.deviceId
  if (known) return known
  const deviceId = store.newId().slice(-12)
  await store.update(id, () => ({ summary: { deviceId } }))
  return deviceId
}

function refuse({ store, id }: ProjectRef, recordIds: string[], refusal: Problem) {
  return store.update(id, (rows) => ({
    put: recordIds
      .map((recordId) => rows.get(recordId))
      .filter(isEditable)
      .map((row) => ({ ...row, refusal })),
  }))
}
