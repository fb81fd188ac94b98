import { endpoints, hasCode, type Link } from "@fixvouch/api"
import { useQuery, useQueryClient } from "@tanstack/react-query"
import { requireSession, useSession } from "./use-session"

const keyOf = (projectId: string) => ["links", projectId]

export function useLinks(projectId: string) {
  const session = useSession()
  return useQuery({
    queryKey: keyOf(projectId),
    queryFn: () =>
      requireSession(session).api.call(endpoints.listLinks, { projectId }).catch(noneIfUnsent),
  })
}

/** A project that has not reached the server has no links. */
function noneIfUnsent(error: unknown): Link[] {
  if (hasCode(error, "not_found")) return []
  throw error
}

/** A change to a link can change its items' statuses too. */
export function useRefreshLinks(projectId: string) {
  const session = useSession()
  const queries = useQueryClient()
  return () => {
    void session?.sync.inBackground()
    return queries.invalidateQueries({ queryKey: keyOf(projectId) })
  }
}
