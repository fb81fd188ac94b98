import { countOf } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { type MenuAction, useConfirm } from "@/components/ui"
import { ArchiveRestore, Camera, Pencil, RotateCw, Sparkles, Trash2 } from "@/components/ui/icons"
import type { Holdup, UnsentWork } from "@/lib/holdups"
import { notify } from "@/lib/notify"
import { discardUnsent } from "@/store/discard"
import { editItems } from "@/store/item-actions"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"
import { useSendAll } from "./use-send-all"

/** What can be done about a holdup, for all of its work or for one piece. */
export function useRemedies(project: OpenProject, { cause, problem }: Holdup) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const plan = usePlan()
  const { sendAll } = useSendAll()
  const projectId = project.id

  function upgrade() {
    const pending = { type: "Sync", payload: undefined } as const
    plan.showPaywall(problem?.limit ?? "items", project.project, pending)
  }

  function restore(work: UnsentWork[]) {
    const itemIds = work.map(({ id }) => id)
    run(editItems(project, itemIds, { deletedAt: null }))
  }

  const edit = (itemId: string) => navigation.navigate("ItemEditor", { projectId, itemId })

  /** The lost photo goes first, or it would count against the plan's photos for the item. */
  async function retake({ id, recordIds }: UnsentWork) {
    const confirmed = await confirm({
      title: "Retake the photo?",
      message: "What is left of the lost one is discarded.",
      confirmLabel: "Open the camera",
    })
    if (!confirmed) return
    await discardUnsent(project, recordIds)
    navigation.navigate("Camera", { projectId, itemId: id })
  }

  async function discard(work: UnsentWork[]) {
    const recordIds = work.flatMap((piece) => piece.recordIds)
    const isWholeProject = project.project.version === 0 && recordIds.includes(projectId)
    const confirmed = await confirm({
      title: isWholeProject ? "Discard the whole project?" : "Discard this work?",
      message: `${isWholeProject ? project.project.name : summaryOf(work)}\n\nIt has not reached the server, so it cannot be brought back.`,
      confirmLabel: "Discard for good",
      destructive: true,
    })
    if (!confirmed) return
    if (isWholeProject) await project.store.removeProject(projectId)
    else await discardUnsent(project, recordIds)
  }

  function mendFor(work: UnsentWork[]): MenuAction | false {
    const oneItem = work.length === 1 && work[0]?.item ? work[0] : false
    switch (cause) {
      case "limit":
        return { label: "Upgrade", icon: Sparkles, onPress: upgrade }
      case "deleted": {
        const areItems = work.every(({ item }) => item?.deletedAt)
        return areItems && { label: "Restore", icon: ArchiveRestore, onPress: () => restore(work) }
      }
      case "invalid":
        return oneItem && { label: "Edit", icon: Pencil, onPress: () => edit(oneItem.id) }
      case "fileGone":
        return oneItem && { label: "Retake", icon: Camera, onPress: () => run(retake(oneItem)) }
      case "failed":
        return { label: "Retry", icon: RotateCw, onPress: sendAll }
      default:
        return false
    }
  }

  return (work: UnsentWork[]): MenuAction[] => {
    const onPress = () => run(discard(work))
    const giveUp = { label: "Discard", icon: Trash2, destructive: true, onPress }
    return [mendFor(work), giveUp].filter((action) => action !== false)
  }
}

function run(action: Promise<void>): void {
  action.catch(notify.error)
}

function summaryOf([first, ...others]: UnsentWork[]): string {
  const named = `${first?.detail}: ${first?.title}`
  return others.length > 0 ? `${named}, and ${countOf(others.length, "other")}` : named
}
