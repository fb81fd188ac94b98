import type { ComponentChildren } from "preact"

interface PanelProps {
  title: string
  children: ComponentChildren
}

/** A panel takes the place of the button that opened it, so it takes over the focus too. */
function takeFocus(panel: HTMLElement | null) {
  if (document.activeElement === document.body) panel?.focus({ preventScroll: true })
}

export function Panel({ title, children }: PanelProps) {
  return (
    <div class="panel stack" role="group" aria-label={title} tabIndex={-1} ref={takeFocus}>
      <h5>{title}</h5>
      {children}
    </div>
  )
}
