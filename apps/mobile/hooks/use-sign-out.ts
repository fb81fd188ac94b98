import { countOf } from "@fixvouch/domain"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { holdsUnsentWork } from "@/store/summary"
import { useDevice } from "./use-device"
import { useSession } from "./use-session"

/** Asks first, and says what becomes of work that has not been sent. */
export function useSignOut() {
  const device = useDevice()
  const session = useSession()
  const confirm = useConfirm()

  return async () => {
    const unsent = session?.store.summaries().filter(holdsUnsentWork).length
    const sure = await confirm({
      title: unsent ? "Sign out with unsynced work?" : "Sign out?",
      message: unsent
        ? `Work in ${countOf(unsent, "project")} has not synced yet. It stays on this phone, and syncs the next time you sign in here.`
        : "Your account's projects come back when you sign in again. Guest projects stay.",
      confirmLabel: "Sign out",
    })
    if (sure) await device.signOut().catch(notify.error)
  }
}
