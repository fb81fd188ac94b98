import { X } from "lucide-react"
import { type ReactNode, type SyntheticEvent, useId } from "react"
import { createPortal } from "react-dom"
import { cn } from "@/lib/cn"
import { IconButton } from "./button"

interface DialogProps {
  title: string
  onClose: () => void
  className?: string
  children: ReactNode
}

function showWhileMounted(dialog: HTMLDialogElement) {
  dialog.showModal()
  return () => dialog.close()
}

/** Open while it is mounted. It holds a `DialogBody` and, mostly, a `DialogFooter`. */
export function Dialog({ title, onClose, className, children }: DialogProps) {
  const titleId = useId()

  // The owner closes it, perhaps after a question, so the browser must not.
  function askToClose(event: SyntheticEvent) {
    event.preventDefault()
    event.stopPropagation()
    onClose()
  }

  return createPortal(
    <dialog
      ref={showWhileMounted}
      aria-labelledby={titleId}
      onKeyDown={(event) => event.key === "Escape" && askToClose(event)}
      onCancel={(event) => event.target === event.currentTarget && askToClose(event)}
      className={cn(
        "m-auto max-h-[calc(100dvh-2rem)] w-120 max-w-[calc(100vw-2rem)] flex-col rounded-xl border bg-card text-foreground shadow-2xl open:flex",
        // In older browsers a backdrop cannot read the theme's variables.
        "backdrop:bg-[#00000080]",
        className,
      )}
    >
      <h2 id={titleId} className="pt-5 pr-14 pb-2 pl-5 text-base font-semibold wrap-anywhere">
        {title}
      </h2>
      {children}
      <IconButton icon={X} label="Close" onClick={onClose} className="absolute top-3.5 right-3" />
    </dialog>,
    document.body,
  )
}

export function DialogBody({ children }: { children: ReactNode }) {
  return <div className="flex flex-col gap-4 overflow-y-auto px-5 pt-2 pb-5">{children}</div>
}

export function DialogFooter({ children }: { children: ReactNode }) {
  return (
    <div className="flex flex-wrap items-center justify-end gap-2 border-t px-5 py-3">
      {children}
    </div>
  )
}
