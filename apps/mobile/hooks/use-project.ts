import type { People, Project, Role } from "@fixvouch/domain"
import { useQuery } from "@tanstack/react-query"
import { useStore } from "zustand"
import { keepPhotos } from "@/store/project-actions"
import type { ProjectLists } from "@/store/project-rows"
import type { ProjectRef, RecordStore } from "@/store/record-store"
import type { ProjectSummary } from "@/store/summary"
import { useDevice } from "./use-device"
import { useAccount, useSession } from "./use-session"

/** A project with its records. It serves as domain's `ProjectRecords` and as a `ProjectRef`. */
export interface OpenProject extends ProjectRef, ProjectLists {
  project: Project
  role: Role
  people: People
  summary: ProjectSummary
}

type Opening =
  | { state: "open"; project: OpenProject }
  | { state: "loading" }
  | { state: "gone" }
  | { state: "failed"; error: Error; retry: () => void }

/** The store of the area that holds the project. */
export function useProjectStore(projectId: string): RecordStore {
  const { guest } = useDevice()
  const isGuests = useStore(guest.state, (state) => projectId in state.summaries)
  const session = useSession()
  return isGuests || !session ? guest : session.store
}

export function useProject(id: string): Opening {
  const store = useProjectStore(id)
  const account = useAccount()
  const summary = useStore(store.state, (state) => state.summaries[id])
  const lists = useStore(store.state, (state) => state.opened[id])

  const { error, refetch } = useQuery({
    queryKey: ["open-project", store.userId, id],
    queryFn: () => open({ store, id }),
    enabled: summary !== undefined && !lists,
    networkMode: "always",
    staleTime: 0,
    gcTime: 0,
  })

  if (!summary) return { state: "gone" }
  if (!lists) {
    return error ? { state: "failed", error, retry: () => void refetch() } : { state: "loading" }
  }

  // The server names her only once it has had an edit of hers.
  const herself = account && store.synced && { [account.id]: account.displayName ?? account.email }
  const people = { ...summary.people, ...herself }
  const { project, role } = summary
  return { state: "open", project: { ...lists, store, id, project, role, people, summary } }
}

async function open(project: ProjectRef): Promise<true> {
  const { store, id } = project
  await store.open(id)
  const summary = store.summary(id)
  if (store.synced && !summary?.keep && !summary?.removed) await keepPhotos(project, "thumbnails")
  return true
}
