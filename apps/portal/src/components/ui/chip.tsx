import type { ComponentProps } from "react"
import { cn } from "@/lib/cn"

export function Chip({ active, ...props }: { active?: boolean } & ComponentProps<"button">) {
  return (
    <button
      type="button"
      className={cn(
        "flex h-8 max-w-64 shrink-0 items-center gap-1 rounded-full border px-3 text-[13px] font-medium pointer-coarse:h-11",
        active ? "border-primary bg-primary text-primary-foreground" : "hover:bg-muted",
      )}
      {...props}
    />
  )
}
