import { allows, can, type Item, type Permission, type Transition } from "@fixvouch/domain"
import { ArchiveRestore, CircleCheck, RotateCcw, Send, Trash2 } from "lucide-react"
import { useState } from "react"
import { SendDialog } from "@/components/links/send-dialog"
import { Button, IconButton } from "@/components/ui"
import { useItemActions } from "@/hooks/use-item-actions"
import { useProject } from "@/hooks/use-project"
import { CloseDialog } from "./close-dialog"

interface ItemActionsProps {
  items: Item[]
  variant: "secondary" | "ghost"
}

/** Each action is offered if the role and some item's status allow it, and takes those items. */
export function ItemActions({ items, variant }: ItemActionsProps) {
  const { role } = useProject()
  const actions = useItemActions()
  const [sending, setSending] = useState<Item[]>()
  const [closing, setClosing] = useState<Item[]>()

  const allowing = (permission: Permission, transition: Transition) =>
    can(role, permission) ? items.filter((item) => allows(item, transition)) : []
  const sendable = allowing("sendLinks", "send")
  const closable = allowing("acceptWork", "close")
  const reopenable = allowing("acceptWork", "reopen")
  const look = { variant, disabled: actions.busy }

  if (items.some((item) => item.deletedAt)) {
    return (
      <Button {...look} icon={ArchiveRestore} onClick={() => actions.restore(items)}>
        Restore
      </Button>
    )
  }
  return (
    <>
      {sendable.length > 0 && (
        <Button {...look} icon={Send} onClick={() => setSending(sendable)}>
          Send
        </Button>
      )}
      {closable.length > 0 && (
        <Button {...look} icon={CircleCheck} onClick={() => setClosing(closable)}>
          Close on site
        </Button>
      )}
      {reopenable.length > 0 && (
        <Button {...look} icon={RotateCcw} onClick={() => actions.reopen(reopenable)}>
          Reopen
        </Button>
      )}
      <IconButton
        icon={Trash2}
        label="Delete"
        disabled={actions.busy}
        onClick={() => actions.remove(items)}
        className="ml-auto text-danger-text"
      />
      {sending && <SendDialog items={sending} onClose={() => setSending(undefined)} />}
      {closing && <CloseDialog items={closing} onClose={() => setClosing(undefined)} />}
    </>
  )
}
