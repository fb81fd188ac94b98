import { type Api, hasCode } from "@fixvouch/api"
import { itemsWithStuckPhotos, MOVE_QUESTION, stuckPhotosQuestion } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useConfirm } from "@/components/ui"
import type { ProjectRef } from "@/store/record-store"
import { sendItemPhotos, sendItemRecords } from "@/sync/send-first"
import { useRefreshLinks } from "./use-links"
import { requireSession, useSession } from "./use-session"

/** The call that puts the items on a link. */
type Put<Result> = (api: Api, confirmed: boolean) => Promise<Result>

/** The steps around putting items on a link: unsent work goes up, and doubts are asked about. */
export function useSendItems(project: ProjectRef) {
  const session = useSession()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const refreshLinks = useRefreshLinks(project.id)
  const [upload, setUpload] = useState<{ stopWaiting: () => void }>()

  async function acceptsStuckPhotos(itemIds: Set<string>): Promise<boolean> {
    const { items, photos } = await project.store.read(project.id, (rows) => rows.lists())
    const stuck = itemsWithStuckPhotos(items, photos).filter(({ id }) => itemIds.has(id))
    if (stuck.length === 0) return true
    return confirm(stuckPhotosQuestion(stuck.sort((a, b) => a.number - b.number)))
  }

  async function askToMove<Result>(error: unknown, api: Api, put: Put<Result>) {
    if (!hasCode(error, "confirmation_needed")) throw error
    return (await confirm({ ...MOVE_QUESTION, message: error.message })) ? put(api, true) : null
  }

  /** Null if the user thought better of it. */
  async function send<Result>(ids: string[], put: Put<Result>): Promise<Result | null> {
    const { api, sync } = requireSession(session)
    const itemIds = new Set(ids)
    await sendItemRecords(sync, project, itemIds)
    await new Promise<void>((resolve, reject) => {
      setUpload({ stopWaiting: resolve })
      sendItemPhotos(sync, project, itemIds).then(resolve, reject)
    }).finally(() => setUpload(undefined))

    // A link made after she has left would be shared with nobody.
    if (!navigation.isFocused() || !(await acceptsStuckPhotos(itemIds))) return null
    const result = await put(api, false).catch((error: unknown) => askToMove(error, api, put))
    void refreshLinks()
    return result
  }

  return { send, stopWaiting: upload?.stopWaiting }
}
