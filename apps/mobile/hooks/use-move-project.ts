import { type Company, endpoints, hasCode } from "@fixvouch/api"
import { useMutation } from "@tanstack/react-query"
import { notify } from "@/lib/notify"
import { rethrowIfCutOff } from "@/sync/cut-off"
import { usePlan } from "./use-plan"
import { requireSession, useSession } from "./use-session"

export function useMoveProject(projectId: string, onMoved: () => void) {
  const session = useSession()
  const plan = usePlan()

  return useMutation({
    async mutationFn(company: Company) {
      const { api, sync } = requireSession(session)
      // The company's plan is checked against all of the project, so unsent work goes up first.
      await sync.records().catch(rethrowIfCutOff)
      await api.call(endpoints.moveProject, { projectId, companyId: company.id })
      void sync.inBackground()
    },
    onSuccess(_, company) {
      notify.success(`Moved to ${company.name}`)
      onMoved()
    },
    onError(error, company) {
      const limit = hasCode(error, "plan_limit") && error.problem.limit
      const owner = { ownerType: "company", ownerId: company.id } as const
      if (limit) plan.showPaywall(limit, owner, { type: "Project", payload: { projectId } })
      else notify.error(error)
    },
  })
}
