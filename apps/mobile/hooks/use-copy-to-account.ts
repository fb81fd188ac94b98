import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { limitPassedByCopy } from "@/lib/plan-room"
import type { Routes } from "@/navigation/routes"
import { copyProject, findCopy } from "@/store/copy-project"
import { rethrowIfCutOff } from "@/sync/cut-off"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"
import { requireSession, useSession, useSessionState } from "./use-session"
import { useSignInFirst } from "./use-sign-in-first"

type Start = NonNullable<Routes["CopyToAccount"]["start"]>

/** Copies a project into the account on the phone, and sends it from there like any other work. */
export function useCopyToAccount(source: OpenProject) {
  const session = useSession()
  const plan = usePlan()
  const signInFirst = useSignInFirst()
  const copy = useSessionState(session?.store.state, ({ summaries }) =>
    findCopy(Object.values(summaries), source.id),
  )
  const [files, setFiles] = useState<{ done: number; total: number }>()
  const pending = (start: Start) =>
    ({ type: "CopyToAccount", payload: { projectId: source.id, start } }) as const

  const { mutate, isPending } = useMutation({
    // If she leaves and starts again, the second run waits for the first and finds its copy.
    scope: { id: `copy ${source.id}` },
    async mutationFn(start: Start) {
      const { store, sync, userId } = requireSession(session)
      await sync.records().catch(rethrowIfCutOff)

      if (start === "another" || !findCopy(store.summaries(), source.id)) {
        const owner = { ownerType: "user", ownerId: userId, role: "owner" } as const
        const limit = limitPassedByCopy(sync.state.getState().account, store.summaries(), source)
        if (limit) return plan.showPaywall(limit, owner, pending(start))

        const onProgress = (done: number, total: number) => setFiles({ done, total })
        await copyProject(source, store, owner, onProgress).finally(() => setFiles(undefined))
      }
      await sync.sendAll().catch(rethrowIfCutOff)
    },
  })

  return {
    copy,
    files,
    busy: isPending,
    start: (start: Start) => (session ? mutate(start) : signInFirst(pending(start))),
  }
}
