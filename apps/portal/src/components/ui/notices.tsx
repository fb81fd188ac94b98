import { CircleAlert, CircleCheck, X } from "lucide-react"
import { dismissNotice, useNotices } from "@/lib/notices"
import { Button, IconButton } from "./button"

export function Notices() {
  const { notices } = useNotices()
  return (
    <section
      aria-label="Notices"
      aria-live="polite"
      className="pointer-events-none fixed inset-x-4 top-1.5 z-50 flex flex-col items-center gap-2"
    >
      {notices.map((notice) => (
        <div
          key={notice.message}
          className="pointer-events-auto flex max-w-lg items-center rounded-lg border bg-card p-1 pl-3 shadow-lg"
        >
          {notice.failed ? (
            <CircleAlert className="text-danger-text" />
          ) : (
            <CircleCheck className="text-success-text" />
          )}
          <p className="px-2.5 py-1.5 wrap-anywhere">{notice.message}</p>
          {notice.undo && (
            <Button
              variant="ghost"
              onClick={() => {
                dismissNotice(notice)
                notice.undo?.()
              }}
            >
              Undo
            </Button>
          )}
          <IconButton icon={X} label="Dismiss" onClick={() => dismissNotice(notice)} />
        </div>
      ))}
    </section>
  )
}
