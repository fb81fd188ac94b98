import { endpoints, hasCode, portalPath } from "@fixvouch/api"
import { compareNaturally } from "@fixvouch/domain"
import { queryOptions } from "@tanstack/react-query"
import { api } from "@/lib/api"
import { queryClient, REFRESH_MS } from "@/lib/query-client"

/** The account and its projects, or null while nobody is signed in. */
export const sessionQuery = queryOptions({
  queryKey: ["session"],
  queryFn: () =>
    fetchOverview().catch((error: unknown) => {
      if (hasCode(error, "signed_out", "account_deleted")) return null
      throw error
    }),
  refetchInterval: REFRESH_MS,
})

async function fetchOverview() {
  const overview = await api.call(endpoints.getOverview, {})
  overview.projects.sort((a, b) => compareNaturally(a.project.name, b.project.name))
  return overview
}

export function refreshSession(): Promise<void> {
  return queryClient.invalidateQueries(sessionQuery)
}

export async function requestCode(email: string): Promise<void> {
  await api.call(endpoints.requestCode, { email })
}

export async function signIn(email: string, code: string): Promise<void> {
  await api.call(endpoints.signInToPortal, { email, code })
  await queryClient.resetQueries()
}

/** Loads the page anew, so that nothing of the account stays in memory. */
export async function signOut(): Promise<void> {
  await api.call(endpoints.signOut, {})
  location.replace(portalPath())
}
