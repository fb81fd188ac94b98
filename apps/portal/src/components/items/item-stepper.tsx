import { ChevronDown, ChevronUp } from "lucide-react"
import { IconButton } from "@/components/ui"
import { useShortcut } from "@/hooks/use-shortcut"

/** Each is left out at its end of the list. */
export interface ItemStepperProps {
  onPrevious?: () => void
  onNext?: () => void
}

export function ItemStepper({ onPrevious, onNext }: ItemStepperProps) {
  useShortcut("k", onPrevious)
  useShortcut("j", onNext)
  return (
    <>
      <IconButton
        icon={ChevronUp}
        label="Previous item"
        shortcut="K"
        disabled={!onPrevious}
        onClick={onPrevious}
      />
      <IconButton
        icon={ChevronDown}
        label="Next item"
        shortcut="J"
        disabled={!onNext}
        onClick={onNext}
      />
    </>
  )
}
