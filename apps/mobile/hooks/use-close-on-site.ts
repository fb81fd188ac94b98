import { allows } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { haptics } from "@/lib/haptics"
import { notify } from "@/lib/notify"
import { editItems } from "@/store/item-actions"
import type { OpenProject } from "./use-project"

export function useCloseOnSite(project: OpenProject, itemId: string) {
  return useMutation({
    async mutationFn() {
      // A submission or a colleague's decision can arrive while she takes the after photo.
      const item = project.items.find(({ id }) => id === itemId)
      if (!item || !allows(item, "close")) {
        return notify.error("This item has changed in the meantime, so it was not closed.")
      }
      await editItems(project, [itemId], { closed: true })
      haptics.success()
      notify.success(`Item ${item.number} closed`)
    },
  })
}
