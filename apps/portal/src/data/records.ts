import { endpoints, hasCode, type RecordPage } from "@fixvouch/api"
import { queryOptions } from "@tanstack/react-query"
import { api } from "@/lib/api"
import { queryClient, REFRESH_MS } from "@/lib/query-client"
import { mergePage } from "./merge-page"
import { refreshSession } from "./session"

/** All of a project's records. After the first time, only what changed is fetched. */
export function recordsQuery(projectId: string) {
  return queryOptions({
    queryKey: ["projects", projectId, "records"],
    async queryFn({ queryKey }): Promise<RecordPage> {
      const known = () => queryClient.getQueryData<RecordPage>(queryKey)
      try {
        const changed = await pullAll(projectId, known()?.cursor)
        return mergePage(known(), changed)
      } catch (error) {
        if (hasCode(error, "cursor_unknown")) return pullAll(projectId)
        throw error
      }
    },
    structuralSharing: false,
    refetchInterval: REFRESH_MS,
  })
}

async function pullAll(projectId: string, cursor?: string): Promise<RecordPage> {
  let all = await api.call(endpoints.pull, { projectId, cursor })
  while (all.more) {
    all = mergePage(all, await api.call(endpoints.pull, { projectId, cursor: all.cursor }))
  }
  return all
}

/** After the server has changed a project in another way than by a push. */
export async function refreshProject(projectId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ["projects", projectId] }),
    refreshSession(),
  ])
}

/** Also when the call is refused, as that often means that someone else has changed the project. */
export function thenRefresh<T>(projectId: string, call: Promise<T>): Promise<T> {
  return call.finally(() => refreshProject(projectId))
}
