import type { LucideIcon } from "lucide-react"
import type { ReactNode } from "react"

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  /** What to do next. */
  children?: ReactNode
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  return (
    <div className="m-auto flex max-w-md flex-col items-center px-6 py-16 text-center">
      <div className="grid size-14 place-items-center rounded-full bg-muted">
        <Icon className="size-6 text-muted-foreground" />
      </div>
      <h2 className="mt-4 text-base font-semibold">{title}</h2>
      <p className="mt-1 text-balance wrap-anywhere text-muted-foreground">{message}</p>
      <div className="mt-5 flex max-w-full flex-wrap justify-center gap-2">{children}</div>
    </div>
  )
}
