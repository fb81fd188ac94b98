import type { Item } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { notify } from "@/lib/notify"
import { deleteItems, editItems } from "@/store/item-actions"
import { useNewItem } from "./use-new-item"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"

export function useItemActions(project: OpenProject, { id, number }: Item) {
  const navigation = useNavigation()
  const plan = usePlan()
  const { hasRoom } = useNewItem(project)

  const reopening = useMutation({
    mutationFn: () => editItems(project, [id], { closed: false }),
    onSuccess: () => notify.success(`Item ${number} reopened`),
  })
  const restoring = useMutation({
    mutationFn: () => editItems(project, [id], { deletedAt: null }),
    onSuccess: () => notify.success(`Item ${number} restored`),
  })
  const deleting = useMutation({
    mutationFn: () => deleteItems(project, [id]),
    onSuccess: () =>
      notify.success(`Item ${number} deleted`, {
        label: "Undo",
        onPress: () => restoring.mutate(),
      }),
  })

  function restore() {
    const payload = { projectId: project.id, itemId: id }
    if (hasRoom) restoring.mutate()
    else plan.showPaywall("items", project.project, { type: "Item", payload })
  }

  return {
    reopen: () => reopening.mutate(),
    remove: () => deleting.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    restore,
  }
}
