import type { ReactNode } from "react"

/** Styles the plain `thead`, `tbody`, `th` and `td` inside it. */
export function Table({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto rounded-lg border bg-card"
    >
      <table className="w-full text-left [&_tr>*]:pl-4 [&_tr>:last-child]:pr-4 @3xl:[&_tr>*]:pr-4 [&_tbody_tr]:border-t [&_td]:h-14 [&_td]:py-2 [&_th]:h-10 [&_th]:text-xs [&_th]:font-medium [&_th]:whitespace-nowrap [&_th]:text-muted-foreground">
        {children}
      </table>
    </div>
  )
}
