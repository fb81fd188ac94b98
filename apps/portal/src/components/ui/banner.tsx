import { limitLabel, type PlanLimit, type Tone } from "@fixvouch/domain"
import { Info, TriangleAlert } from "lucide-react"
import type { ReactNode } from "react"
import { cn } from "@/lib/cn"
import { UPGRADE_HINT } from "@/lib/messages"
import { TINTS } from "./tones"

interface BannerProps {
  tone?: Tone
  title?: string
  action?: ReactNode
  className?: string
  children?: ReactNode
}

export function Banner({ tone = "neutral", title, action, className, children }: BannerProps) {
  const Icon = tone === "danger" || tone === "warning" ? TriangleAlert : Info
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={cn("flex items-center gap-3 rounded-lg px-3 py-2.5", TINTS[tone], className)}
    >
      <div className="flex min-w-0 flex-1 gap-2.5">
        <Icon className="mt-0.5" />
        <div className="wrap-anywhere whitespace-pre-line">
          {title && <p className="font-semibold">{title}</p>}
          {children}
        </div>
      </div>
      {action}
    </div>
  )
}

export function LimitBanner({ limit }: { limit: PlanLimit }) {
  return (
    <Banner tone="warning" title={limitLabel(limit)}>
      {UPGRADE_HINT} Then carry on here.
    </Banner>
  )
}
