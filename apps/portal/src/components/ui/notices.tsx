import { CircleAlert, CircleCheck, X } from "lucide-react"
import { useSyncExternalStore } from "react"
import { currentNotices, dismissNotice, watchNotices } from "@/lib/notices"
import { Button, IconButton } from "./button"

export function Notices() {
  const notices = useSyncExternalStore(watchNotices, currentNotices)
  return (
    <section
      aria-label="Notices"
      aria-live="polite"
      className="pointer-events-none fixed inset-x-4 top-1.5 z-50 flex flex-col items-center gap-2"
    >
      {notices.map(({ id, message, failed, undo }) => (
        <div
          key={id}
          className="pointer-events-auto flex max-w-lg items-center rounded-lg border bg-card p-1 pl-3 shadow-lg"
        >
          {failed ? (
            <CircleAlert className="text-danger-text" />
          ) : (
            <CircleCheck className="text-success-text" />
          )}
          <p className="px-2.5 py-1.5 wrap-anywhere">{message}</p>
          {undo && (
            <Button
              variant="ghost"
              onClick={() => {
                dismissNotice(id)
                undo()
              }}
            >
              Undo
            </Button>
          )}
          <IconButton icon={X} label="Dismiss" onClick={() => dismissNotice(id)} />
        </div>
      ))}
    </section>
  )
}
