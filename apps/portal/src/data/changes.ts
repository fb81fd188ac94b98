// The portal edits as a phone does: it pushes changes, and the server applies the rules.
import { ApiError, endpoints, hasCode, type Refusal } from "@fixvouch/api"
import { type Change, type Edit, MAX_PUSH_CHANGES } from "@fixvouch/domain"
import { v4 as uuid } from "uuid"
import { api } from "@/lib/api"
import { queryClient } from "@/lib/query-client"
import { mergePage } from "./merge-page"
import { recordsQuery, refreshProject } from "./records"
import { refreshSession } from "./session"

const deviceId = uuid()

/** The part of a change that sets values. A record that is new has no version yet. */
export function editOf<Values>(
  { id, version = 0 }: { id: string; version?: number },
  values: Values,
): { id: string; edits: Edit<Values>[] } {
  return { id, edits: [{ id: uuid(), at: Date.now(), seen: version, values }] }
}

/** Saves all that the server accepts, and throws the first refusal, if there is one. */
export async function pushChanges(projectId: string, changes: Change[]): Promise<void> {
  const refusals: Refusal[] = []
  for (let start = 0; start < changes.length; start += MAX_PUSH_CHANGES) {
    refusals.push(...(await pushBatch(projectId, changes.slice(start, start + MAX_PUSH_CHANGES))))
  }
  await refreshSession()

  const [first] = refusals
  if (!first) return
  const share = `${refusals.length} of ${changes.length} changes could not be saved.`
  const message = changes.length > 1 ? `${share} ${first.message}` : first.message
  throw new ApiError(first.code, message, { limit: first.limit })
}

async function pushBatch(projectId: string, changes: Change[]): Promise<Refusal[]> {
  const { queryKey } = recordsQuery(projectId)
  const send = () => {
    const cursor = queryClient.getQueryData(queryKey)?.cursor
    return api.call(endpoints.push, { projectId, cursor, deviceId, sentAt: Date.now(), changes })
  }

  const { refusals, ...page } = await send().catch(async (error: unknown) => {
    if (!hasCode(error, "cursor_unknown")) throw error
    await queryClient.fetchQuery(recordsQuery(projectId))
    return send()
  })
  queryClient.setQueryData(queryKey, (known) => known && mergePage(known, page))
  if (page.more) await refreshProject(projectId)
  return refusals
}
