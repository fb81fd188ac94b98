import type { Account, ProjectListing } from "@fixvouch/api"
import { createContext, use } from "react"

interface Session {
  account: Account
  projects: ProjectListing[]
}

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
  const session = use(SessionContext)
  if (!session) throw new Error("useSession needs a signed-in user.")
  return session
}
