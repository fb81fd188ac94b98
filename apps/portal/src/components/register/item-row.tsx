import { type Item, type Photo, shownKey } from "@fixvouch/domain"
import { Camera, LoaderCircle } from "lucide-react"
import { memo, type ReactNode, useEffect, useState } from "react"
import { DueDate, PriorityLabel } from "@/components/items/item-labels"
import { PhotoImage } from "@/components/photos/photo-image"
import { Checkbox, StatusBadge } from "@/components/ui"
import { useFileDrop } from "@/hooks/use-file-drop"
import { usePhotoUpload } from "@/hooks/use-photo-upload"
import type { Selection } from "@/hooks/use-selection"
import { cn } from "@/lib/cn"
import type { RegisterView, SortKey } from "@/lib/register-view"
import { COLUMN_CLASSES } from "./columns"

const THUMBNAIL_DELAY_MS = 120

interface ItemRowProps {
  rowIndex: number
  item: Item
  photo: Photo | undefined
  contractorName: string
  today: string
  open: boolean
  selection?: Selection
  onChangeView: (change: Partial<RegisterView>) => void
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { rowIndex, item, photo, contractorName, today, open, selection, onChangeView } = props
  const { upload, uploading } = usePhotoUpload(item)
  const { over, dropProps } = useFileDrop(upload)
  const selected = selection?.ids.has(item.id) ?? false

  return (
    <div
      role="row"
      aria-rowindex={rowIndex}
      className={cn(
        "relative flex items-center gap-3 border-b px-4 text-muted-foreground hover:bg-muted/50 lg:px-6",
        (selected || open) && "bg-muted hover:bg-muted",
        open && "shadow-[inset_2px_0_0] shadow-primary",
        over && "bg-info-tint outline-2 -outline-offset-2",
      )}
      {...dropProps}
    >
      {selection && (
        <div role="cell" className="z-1 flex">
          <label className="-m-3 flex cursor-pointer p-3">
            <Checkbox
              aria-label={`Select item ${item.number}`}
              checked={selected}
              readOnly
              onClick={(event) => selection.toggle(item, event.shiftKey)}
            />
          </label>
        </div>
      )}
      <Cell column="number" className="tabular-nums">
        {item.number}
      </Cell>
      <Cell column="description" className="flex items-center gap-3">
        <div className="flex size-9 shrink-0 items-center justify-center overflow-hidden rounded-md bg-foreground/5 @max-md:hidden">
          {uploading > 0 ? <LoaderCircle className="animate-spin" /> : <Thumbnail photo={photo} />}
        </div>
        <div className="min-w-0">
          <button
            type="button"
            aria-expanded={open}
            onClick={() => onChangeView({ itemId: item.id })}
            className="block max-w-full truncate font-medium text-foreground after:absolute after:inset-0"
          >
            {item.description}
          </button>
          <p className="truncate text-xs @5xl:hidden">
            {item.location}
            <span className="@3xl:hidden"> · {contractorName}</span>
          </p>
        </div>
      </Cell>
      <Cell column="location" className="truncate">
        {item.location}
      </Cell>
      <Cell column="contractor" className="truncate">
        {contractorName}
      </Cell>
      <Cell column="priority">
        <PriorityLabel priority={item.priority} />
      </Cell>
      <Cell column="dueDate">
        <DueDate item={item} today={today} />
      </Cell>
      <Cell column="status">
        <StatusBadge status={item.status} />
      </Cell>
    </div>
  )
})

interface CellProps {
  column: SortKey
  className?: string
  children: ReactNode
}

function Cell({ column, className, children }: CellProps) {
  return (
    <div role="cell" className={cn(COLUMN_CLASSES[column], className)}>
      {children}
    </div>
  )
}

/** It waits a moment, so that the rows which a fast scroll passes ask the server for nothing. */
function Thumbnail({ photo }: { photo: Photo | undefined }) {
  const [settled, setSettled] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), THUMBNAIL_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!photo) return <Camera className="opacity-40" />
  return settled && <PhotoImage remoteKey={shownKey(photo)} size="thumb" alt="" />
}
