import { hasCode } from "@fixvouch/api"
import { itemsWithStuckPhotos, MOVE_QUESTION, stuckPhotosQuestion } from "@fixvouch/domain"
import { useConfirm } from "@/components/ui"
import { useProject } from "./use-project"

/**
 * Asks what has to be asked before items go on a link: about photos that are stuck, and about
 * taking items from another contractor or link. It gives undefined if the user backs out.
 */
export function useSending() {
  const { items, photos } = useProject().records
  const confirm = useConfirm()

  return async <T>(itemIds: string[], send: (confirmed: boolean) => Promise<T>) => {
    const ids = new Set(itemIds)
    const stuck = itemsWithStuckPhotos(
      items.filter(({ id }) => ids.has(id)),
      photos,
    )
    if (stuck.length > 0 && !(await confirm(stuckPhotosQuestion(stuck)))) return undefined

    return send(false).catch(async (error: unknown) => {
      if (!hasCode(error, "confirmation_needed")) throw error
      return (await confirm({ ...MOVE_QUESTION, message: error.message })) ? send(true) : undefined
    })
  }
}
