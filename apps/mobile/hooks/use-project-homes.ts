import { can } from "@fixvouch/domain"
import type { Home } from "@/store/owner"
import { useAccount } from "./use-session"

interface ProjectHome extends Home {
  name: string
  hint: string
}

const GUEST_HOME: ProjectHome = {
  ownerType: "guest",
  ownerId: null,
  role: "owner",
  name: "Guest",
  hint: "Stays on this phone",
}

/** Where the user may create a project. */
export function useProjectHomes(): [ProjectHome, ...ProjectHome[]] {
  const account = useAccount()
  if (!account) return [GUEST_HOME]

  const companies = account.companies
    .filter(({ role }) => can(role, "addProject"))
    .map(({ id, role, name }): ProjectHome => ({
      ownerType: "company",
      ownerId: id,
      role,
      name,
      hint: "Shared with its members",
    }))
  return [
    {
      ownerType: "user",
      ownerId: account.id,
      role: "owner",
      name: "My projects",
      hint: "Only you, on all your devices",
    },
    ...companies,
    GUEST_HOME,
  ]
}
