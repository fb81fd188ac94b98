import { useEffect } from "react"
import { notify } from "@/lib/notify"
import { takeInPhotos } from "@/lib/photo-intake"
import { interruptedPick } from "@/lib/photo-library"
import type { Device } from "@/session/device"
import { useDevice } from "./use-device"

/** On start, adds the photos that she was picking when Android closed the app. */
export function useInterruptedPick() {
  const device = useDevice()
  useEffect(() => {
    finishPick(device).catch(notify.error)
  }, [device])
}

async function finishPick(device: Device) {
  const pick = await interruptedPick()
  if (!pick || pick.uris.length === 0) return

  const { projectId } = pick.target
  const stores = [device.guest, device.state.getState().session?.store]
  const store = stores.find((candidate) => candidate?.summary(projectId))
  if (!store) return

  notify.info("Adding the photos you picked to their item")
  await store.open(projectId)
  await takeInPhotos(device.services, store, pick.target, pick.uris)
}
