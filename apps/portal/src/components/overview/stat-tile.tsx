import { ArrowUpRight } from "lucide-react"
import { Link } from "react-router"
import { cn } from "@/lib/cn"

interface StatTileProps {
  label: string
  count: number
  to: string
  /** The colour of a count above zero. */
  className?: string
}

export function StatTile({ label, count, to, className }: StatTileProps) {
  return (
    <Link to={to} className="group rounded-lg border bg-card px-5 py-4 hover:bg-muted/50">
      <span className="flex items-center justify-between whitespace-nowrap text-muted-foreground">
        {label}
        <ArrowUpRight className="opacity-0 group-hover:opacity-100" />
      </span>
      <span
        className={cn("mt-1 block text-3xl font-semibold tracking-tight", count > 0 && className)}
      >
        {count}
      </span>
    </Link>
  )
}
