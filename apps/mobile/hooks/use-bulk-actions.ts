import { allows, countOf, type Item, type ItemValues, progressOf, roomLeft } from "@fixvouch/domain"
import { useConfirm } from "@/components/ui"
import { haptics } from "@/lib/haptics"
import { type Notice, notify } from "@/lib/notify"
import { deleteItems, editItems } from "@/store/item-actions"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"

/** What can be done to some items at once. Each action reports its outcome in a notice. */
export function useBulkActions(project: OpenProject, items: Item[], onDone?: () => void) {
  const confirm = useConfirm()
  const plan = usePlan()
  const ids = idsOf(items)

  function report(saving: Promise<void>, message: string, action?: Notice["action"]) {
    saving.then(() => {
      haptics.success()
      notify.success(message, action)
      onDone?.()
    }, notify.error)
  }

  function change(values: ItemValues, verb = "updated", changed = items) {
    report(editItems(project, idsOf(changed), values), `${counted(changed)} ${verb}`)
  }

  async function assign(contractorId: string | null) {
    const onLinks = items.filter(
      (item) => allows(item, "withdraw") && item.contractorId !== contractorId,
    )
    const question = {
      title: "Change the contractor?",
      message: `${counted(onLinks)} will leave another contractor's link and be open again.`,
      confirmLabel: "Change contractor",
    }
    if (onLinks.length === 0 || (await confirm(question))) change({ contractorId })
  }

  async function close() {
    const closable = items.filter((item) => allows(item, "close"))
    const inReview = items.filter((item) => allows(item, "accept"))
    const leftOut =
      inReview.length > 0
        ? ` ${counted(inReview)} awaiting review can be closed only in Review.`
        : ""
    const confirmed = await confirm({
      title: `Close ${counted(closable)} on site?`,
      message: `The work counts as checked by you and accepted.${leftOut}`,
      confirmLabel: "Close on site",
    })
    if (confirmed) change({ closed: true }, "closed", closable)
  }

  function remove() {
    const undo = () => void editItems(project, ids, { deletedAt: null }).catch(notify.error)
    report(deleteItems(project, ids), `${counted(items)} deleted`, { label: "Undo", onPress: undo })
  }

  function restore() {
    const { total } = progressOf(project.summary.counts)
    if (roomLeft("items", total, plan.isUnlimited(project.project)) >= items.length) {
      change({ deletedAt: null }, "restored")
      return
    }
    const payload = { projectId: project.id, restoreIds: ids }
    onDone?.()
    plan.showPaywall("items", project.project, { type: "Project", payload })
  }

  return { change, assign, close, remove, restore }
}

const idsOf = (items: Item[]) => items.map(({ id }) => id)
const counted = (items: Item[]) => countOf(items.length, "item")
