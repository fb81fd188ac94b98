import { can, type Item } from "@fixvouch/domain"
import { X } from "lucide-react"
import { Banner, IconButton, LinkButton, StatusBadge } from "@/components/ui"
import { useFileDrop } from "@/hooks/use-file-drop"
import { usePhotoUpload } from "@/hooks/use-photo-upload"
import { useProject } from "@/hooks/use-project"
import { useShortcut } from "@/hooks/use-shortcut"
import { ItemActions } from "./item-actions"
import { ItemFacts } from "./item-facts"
import { ItemForm } from "./item-form"
import { ItemHistory } from "./item-history"
import { ItemPhotos } from "./item-photos"
import { ItemStepper, type ItemStepperProps } from "./item-stepper"

interface ItemPanelProps extends ItemStepperProps {
  item: Item
  onClose: () => void
}

function borrowFocus(panel: HTMLElement) {
  const opener = document.activeElement
  panel.focus()
  return () => {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true })
  }
}

export function ItemPanel({ item, onPrevious, onNext, onClose }: ItemPanelProps) {
  const { role } = useProject()
  const { over, dropProps } = useFileDrop(usePhotoUpload(item).upload)
  useShortcut("escape", onClose)

  return (
    <section
      ref={borrowFocus}
      tabIndex={-1}
      aria-label={`Item #${item.number}`}
      className="relative z-30 flex w-116 max-w-full shrink-0 flex-col border-l bg-card outline-none max-xl:absolute max-xl:inset-y-0 max-xl:right-0 max-xl:shadow-2xl"
      {...dropProps}
    >
      <div className="flex h-14 shrink-0 items-center border-b pr-3 pl-5">
        <h2 className="mr-3 text-base font-semibold">#{item.number}</h2>
        <StatusBadge status={item.status} />
        <p className="flex-1 truncate px-3 text-muted-foreground">
          {item.reference && `Ref. ${item.reference}`}
        </p>
        <ItemStepper onPrevious={onPrevious} onNext={onNext} />
        <IconButton icon={X} label="Close panel" shortcut="Escape" onClick={onClose} />
      </div>
      <div
        tabIndex={0}
        className="flex flex-1 flex-col gap-5 overflow-y-auto p-5 -outline-offset-2"
      >
        <ItemBanner item={item} />
        <ItemPhotos item={item} />
        {can(role, "edit") ? <ItemForm item={item} /> : <ItemFacts item={item} />}
        <ItemHistory item={item} />
      </div>
      {can(role, "edit") && (
        <div className="flex min-h-15 shrink-0 flex-wrap items-center gap-2 border-t px-5 py-2">
          <ItemActions items={[item]} variant="secondary" />
        </div>
      )}
      {over && (
        <p className="pointer-events-none absolute inset-2 grid place-items-center rounded-lg border-2 border-dashed border-info bg-info-tint/95 font-semibold text-info-text">
          Drop to add to item #{item.number}
        </p>
      )}
    </section>
  )
}

function ItemBanner({ item }: { item: Item }) {
  if (item.deletedAt)
    return <Banner title="This item is deleted">Its photos and history are kept.</Banner>
  if (item.returnReason)
    return (
      <Banner tone="danger" title="Returned">
        {item.returnReason}
      </Banner>
    )
  if (item.status !== "awaiting_review") return null
  return (
    <Banner
      tone="warning"
      action={<LinkButton to={`../review?item=${item.id}`}>Review</LinkButton>}
    >
      The contractor has submitted this work.
    </Banner>
  )
}
