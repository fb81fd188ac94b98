import { allows, can, type Item } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import {
  ArchiveRestore,
  Check,
  ClipboardCheck,
  type LucideIcon,
  RotateCcw,
  Send,
} from "@/components/ui/icons"
import { useBulkActions } from "./use-bulk-actions"
import type { OpenProject } from "./use-project"

interface Step {
  label: string
  icon: LucideIcon
  onPress: () => void
}

/** What this user can do next with the item, the likeliest last. */
export function useItemSteps(project: OpenProject, item: Item, askToClose: () => void): Step[] {
  const navigation = useNavigation()
  const { change, restore } = useBulkActions(project, [item])
  const { id: projectId, role } = project

  if (item.deletedAt) {
    return can(role, "edit") ? [{ label: "Restore", icon: ArchiveRestore, onPress: restore }] : []
  }
  if (allows(item, "accept")) {
    const label = can(role, "acceptWork") ? "Review work" : "View submission"
    const review = () => navigation.navigate("Review", { projectId, itemId: item.id })
    return [{ label, icon: ClipboardCheck, onPress: review }]
  }

  const steps: Step[] = []
  if (can(role, "acceptWork") && allows(item, "reopen")) {
    const reopen = () => change({ closed: false }, "reopened")
    steps.push({ label: "Reopen", icon: RotateCcw, onPress: reopen })
  }
  if (can(role, "acceptWork") && allows(item, "close")) {
    steps.push({ label: "Close on site", icon: Check, onPress: askToClose })
  }
  if (can(role, "sendLinks") && allows(item, "send")) {
    const send = () => navigation.navigate("SendLink", { projectId, itemIds: [item.id] })
    steps.push({ label: item.status === "open" ? "Send" : "Send again", icon: Send, onPress: send })
  }
  // A guest has to copy the project to an account before she can send anything.
  return project.store.synced ? steps : steps.toReversed()
}
