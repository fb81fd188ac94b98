import { signal } from "@preact/signals"
import { useLayoutEffect } from "preact/hooks"

const target = signal<string | null>(history.state)

// Once he scrolls for himself, the page stops pulling him back.
for (const type of ["touchmove", "wheel"]) {
  addEventListener(type, () => (target.value = null), { passive: true })
}

/** Scrolls to the element with this id, and stays with it while the list above it fills in. */
export function jumpTo(id: string): void {
  target.value = id
}

/** For the list, which carries the jumps out. */
export function useJump(isComplete: boolean): void {
  const id = target.value
  useLayoutEffect(() => {
    if (!id) return
    document.getElementById(id)?.scrollIntoView()
    if (isComplete) target.value = null
  })
}

/** Opening the camera can reload the page, which then comes back to this element. */
export function rememberPlace(id: string | null): void {
  history.replaceState(id, "")
}
