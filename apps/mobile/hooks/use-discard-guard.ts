import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useConfirm } from "@/components/ui"

/** Asks before the user leaves a screen on which typed text is not saved yet. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation()
  const confirm = useConfirm()

  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: "Discard your changes?",
      message: "What you typed here is not saved yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      destructive: true,
    })
    if (discard) navigation.dispatch(data.action)
  })
}
