import type { ReactNode } from "react"
import { cn } from "@/lib/cn"

interface PageProps {
  title: string
  subtitle?: string | null
  actions?: ReactNode
  children: ReactNode
}

/** A title bar above content that fills the window. Most pages put a `PageBody` in it. */
export function Page({ title, subtitle, actions, children }: PageProps) {
  return (
    <>
      <title>{`${title} · FixVouch`}</title>
      <header className="flex min-h-14 shrink-0 flex-wrap items-center gap-2 border-b px-4 py-2 lg:px-6">
        <div className="flex min-w-0 flex-1 basis-32 items-baseline gap-3">
          <h1 className="truncate text-base font-semibold">{title}</h1>
          {subtitle && <p className="flex-1 truncate text-muted-foreground">{subtitle}</p>}
        </div>
        <div className="flex flex-wrap gap-2">{actions}</div>
      </header>
      {children}
    </>
  )
}

/** A centred column that scrolls. */
export function PageBody({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <div className="@container relative flex-1 overflow-y-auto">
      <div className={cn("mx-auto flex max-w-6xl flex-col gap-4 p-4 lg:p-6", className)}>
        {children}
      </div>
    </div>
  )
}
