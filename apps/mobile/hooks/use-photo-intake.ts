import { roomLeft } from "@fixvouch/domain"
import { CommonActions, useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { openSettings } from "expo-linking"
import { useEffect } from "react"
import { useStore } from "zustand"
import { useConfirm } from "@/components/ui"
import { photosOf } from "@/lib/item-photos"
import { arrivingPhotos, type PhotoTarget, takeInPhotos } from "@/lib/photo-intake"
import { pickFromLibrary } from "@/lib/photo-library"
import type { PendingAction } from "@/navigation/pending-action"
import type { Routes } from "@/navigation/routes"
import { useServices } from "./use-device"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"

const LIBRARY_REFUSED = {
  title: "Photo library access is off",
  message: "Allow FixVouch to use your photos in Settings. You can still use the camera.",
  confirmLabel: "Open Settings",
  cancelLabel: "Not now",
}

export type PhotoIntake = ReturnType<typeof usePhotoIntake>

/** An item's photos, and the ways to add to them within the plan's limit. */
export function usePhotoIntake(
  project: OpenProject,
  screen: "Camera" | "ItemEditor",
  params: Routes["Camera"],
) {
  const navigation = useNavigation()
  const services = useServices()
  const confirm = useConfirm()
  const plan = usePlan()
  const { projectId, itemId, carried, closing, openLibrary } = params
  const target: PhotoTarget = {
    projectId,
    itemId,
    carried,
    kind: closing ? "completion" : "before",
  }

  const photos = photosOf(project, itemId, target.kind)
  const arriving = useStore(arrivingPhotos, (counts) => counts[itemId] ?? 0)
  const count = photos.length + arriving
  const room = closing ? Infinity : roomLeft("photos", count, plan.isUnlimited(project.project))

  const add = (uris: string[]) => void takeInPhotos(services, project.store, target, uris)

  function withRoom(pending: PendingAction, proceed: () => void) {
    if (room > 0) proceed()
    else plan.showPaywall("photos", project.project, pending)
  }

  const { mutate: pick, isPending: picking } = useMutation({
    async mutationFn() {
      const picked = await pickFromLibrary(target, room)
      if (picked !== "refused") add(picked)
      else if (await confirm(LIBRARY_REFUSED)) await openSettings()
    },
  })
  const chooseFromLibrary = () =>
    withRoom({ type: screen, payload: { ...params, openLibrary: true } }, pick)

  const resumesLibrary = openLibrary && room > 0
  useEffect(() => {
    if (!resumesLibrary) return
    navigation.dispatch(CommonActions.setParams({ openLibrary: false }))
    pick()
  }, [resumesLibrary, navigation, pick])

  return { target, photos, arriving, count, picking, add, withRoom, chooseFromLibrary }
}
