import { EmptyState, Screen } from "@/components/ui"
import { ImageOff } from "@/components/ui/icons"

/** A colleague can delete a photo while it is open here. */
export function PhotoGone() {
  return (
    <Screen title="Photo">
      <EmptyState
        icon={ImageOff}
        title="This photo has been deleted"
        message="Go back to see the item's other photos."
      />
    </Screen>
  )
}
