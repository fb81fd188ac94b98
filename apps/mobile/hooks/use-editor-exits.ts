import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useEffect, useEffectEvent, useState } from "react"
import { Keyboard } from "react-native"
import { useConfirm } from "@/components/ui"
import { haptics } from "@/lib/haptics"
import { notify } from "@/lib/notify"
import type { CaptureParams } from "@/navigation/routes"
import { discardUnsent } from "@/store/discard"
import { settleDraft } from "@/store/draft-actions"
import { useDiscardGuard } from "./use-discard-guard"
import type { ItemForm } from "./use-item-form"
import { useNewItem } from "./use-new-item"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"

/** The ways out of the Item Editor: saving, discarding the draft, and just going back. */
export function useEditorExits(project: OpenProject, params: CaptureParams, form: ItemForm) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const plan = usePlan()
  const newItem = useNewItem(project)
  const [exit, setExit] = useState<"done" | "next" | "discarded">()
  useDiscardGuard(form.unsaved && !exit)

  // After a render, so that the item has its number and counts towards the plan.
  const leave = useEffectEvent(() => {
    const { location, contractorId, dueDate } = form.values
    if (form.item) {
      haptics.success()
      notify.success(`Item ${form.item.number} saved`)
    }
    Keyboard.dismiss()
    navigation.goBack()
    if (exit === "next") {
      newItem.start({ carried: { location, contractorId, dueDate }, torch: params.torch })
    }
  })
  useEffect(() => {
    if (exit) leave()
  }, [exit])

  const settle = useEffectEvent(() => {
    if (!form.unsaved) settleDraft(project, params.itemId, newItem.hasRoom).catch(notify.error)
  })
  useEffect(() => navigation.addListener("beforeRemove", () => settle()), [navigation])

  function save(onward: "done" | "next") {
    if (form.item || newItem.hasRoom) {
      form.finish.mutate(undefined, { onSuccess: () => setExit(onward) })
    } else plan.showPaywall("items", project.project, { type: "ItemEditor", payload: params })
  }

  const discard = useMutation({
    async mutationFn() {
      const confirmed = await confirm({
        title: "Discard this draft?",
        message: "Its photos and text are removed from this phone.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      })
      if (!confirmed) return
      await discardUnsent(project, [params.itemId])
      setExit("discarded")
    },
  })

  return {
    save,
    discard: () => discard.mutate(),
    leaving: form.finish.isPending || exit !== undefined,
  }
}
