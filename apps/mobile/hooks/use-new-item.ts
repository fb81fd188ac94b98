import { progressOf, roomLeft } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import type { CaptureParams } from "@/navigation/routes"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"

export function useNewItem(project: OpenProject) {
  const navigation = useNavigation()
  const plan = usePlan()
  const { total } = progressOf(project.summary.counts)
  const hasRoom = roomLeft("items", total, plan.isUnlimited(project.project)) > 0

  /** Opens the camera, by way of the paywall if the plan is full. */
  function start(previous?: Pick<CaptureParams, "carried" | "torch">) {
    const payload = { ...previous, projectId: project.id, itemId: project.store.newId() }
    if (hasRoom) navigation.navigate("Camera", payload)
    else plan.showPaywall("items", project.project, { type: "Camera", payload })
  }

  return { hasRoom, start }
}
