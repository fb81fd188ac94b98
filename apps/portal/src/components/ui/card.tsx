import { type ReactNode, useId } from "react"
import { cn } from "@/lib/cn"

interface CardProps {
  title: string
  /** Stands opposite the title. */
  aside?: ReactNode
  className?: string
  children: ReactNode
}

export function Card({ title, aside, className, children }: CardProps) {
  const titleId = useId()
  return (
    <section
      aria-labelledby={titleId}
      className={cn("flex min-w-0 flex-col gap-4 rounded-lg border bg-card p-5", className)}
    >
      <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-1">
        <h2 id={titleId} className="font-semibold">
          {title}
        </h2>
        {aside}
      </div>
      {children}
    </section>
  )
}
