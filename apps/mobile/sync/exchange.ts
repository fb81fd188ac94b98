// Pushing and pulling one project's records.
import { type Api, endpoints, hasCode, type Problem, type RecordPage } from "@fixvouch/api"
import type { ProjectRef } from "../store/record-store"
import { isEditable } from "../store/rows"
import type { ProjectSummary } from "../store/summary"
import { withAnswers, withRecords } from "./answers"
import { queueOf, takeBatch } from "./outbox"

export async function pushProject(api: Api, project: ProjectRef): Promise<void> {
  const { store, id: projectId } = project
  const queue = await store.read(projectId, queueOf)
  while (queue.length > 0) {
    const changes = await store.read(projectId, (rows) => takeBatch(rows, queue))
    try {
      const answer = await api.call(endpoints.push, {
        projectId,
        changes,
        cursor: store.summary(projectId)?.cursor,
        deviceId: await deviceIdOf(project),
        sentAt: store.now().getTime(),
      })
      await store.update(projectId, (rows) => ({
        put: withAnswers(rows, withRecords(rows, answer.records), changes, answer.refusals),
        summary: progressAfter(answer, store.summary(projectId)),
      }))
    } catch (error) {
      if (!hasCode(error, "forbidden", "plan_limit", "invalid", "too_large")) throw error
      return refuse(project, [...changes.map(({ id }) => id), ...queue], error.problem)
    }
  }
}

/** Each page is saved with its cursor, so an interrupted pull carries on where it stopped. */
export async function pullProject(
  api: Api,
  { store, id }: ProjectRef,
  access: Pick<ProjectSummary, "role" | "people">,
): Promise<void> {
  for await (const page of pagesAfter(api, id, store.summary(id)?.cursor)) {
    await store.update(id, (rows) => ({
      put: [...withRecords(rows, page.records).values()],
      summary: { ...access, ...progressAfter(page, store.summary(id)) },
    }))
  }
}

export async function* pagesAfter(api: Api, projectId: string, cursor?: string) {
  let page = await api.call(endpoints.pull, { projectId, cursor })
  yield page
  while (page.more) {
    page = await api.call(endpoints.pull, { projectId, cursor: page.cursor })
    yield page
  }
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
