import type { ReactNode } from "react"

interface TableProps {
  label: string
  headings: string[]
  /** Each row ends with one more cell, for its menu. */
  hasActions?: boolean
  /** Plain `tr` and `td` elements. */
  children: ReactNode
}

export function Table({ label, headings, hasActions, children }: TableProps) {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto rounded-lg border bg-card"
    >
      <table className="w-full text-left [&_tr>*]:pl-4 [&_tr>:last-child]:pr-4 @3xl:[&_tr>*]:pr-4">
        <thead>
          <tr className="h-10 text-xs whitespace-nowrap text-muted-foreground *:font-medium">
            {headings.map((heading) => (
              <th key={heading}>{heading}</th>
            ))}
            {hasActions && (
              <th>
                <span className="sr-only">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="*:h-14 *:border-t [&_td]:py-2">{children}</tbody>
      </table>
    </div>
  )
}
