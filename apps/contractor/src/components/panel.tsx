import type { ComponentChildren } from "preact"

interface PanelProps {
  title: string
  /** False for one that a reload has brought back. */
  isAskedFor: boolean
  children: ComponentChildren
}

/** It takes the place of the button that opened it, which may have been at the screen's edge. */
function present(panel: HTMLElement | null) {
  panel?.focus({ preventScroll: true })
  panel?.scrollIntoView({ block: "nearest" })
}

export function Panel({ title, isAskedFor, children }: PanelProps) {
  return (
    <div
      class="panel stack"
      role="group"
      aria-label={title}
      tabIndex={-1}
      ref={isAskedFor ? present : undefined}
    >
      <h5>{title}</h5>
      {children}
    </div>
  )
}
