import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react"
import { flushSync } from "react-dom"

const MAX_ZOOM = 3
const TAP_ZOOM = 2

/** Pinch and double tap, for a scroller whose content is as wide as the zoom says. */
export function useZoom(scrollerRef: RefObject<HTMLElement | null>): number {
  const [zoom, setZoom] = useState(1)
  /** How far apart the fingers of this pinch would be at a zoom of 1. */
  const unitSpread = useRef(1)

  /** Keeps the given point of the screen over the same spot of the page. */
  function zoomTo(next: number, clientX: number, clientY: number) {
    const scroller = scrollerRef.current
    if (!scroller) return
    const { left, top } = scroller.getBoundingClientRect()
    const [x, y] = [clientX - left, clientY - top]
    const across = (scroller.scrollLeft + x) / scroller.scrollWidth
    const down = (scroller.scrollTop + y) / scroller.scrollHeight
    flushSync(() => setZoom(Math.min(MAX_ZOOM, Math.max(1, next))))
    scroller.scrollTo(across * scroller.scrollWidth - x, down * scroller.scrollHeight - y)
  }

  const onTouch = useEffectEvent((event: TouchEvent) => {
    const [a, b] = Array.from(event.touches)
    if (!a || !b) return
    if (event.cancelable) event.preventDefault()
    const spread = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)
    if (event.type === "touchstart") unitSpread.current = spread / zoom
    zoomTo(spread / unitSpread.current, (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2)
  })

  const onDoubleTap = useEffectEvent(({ clientX, clientY }: MouseEvent) =>
    zoomTo(zoom > 1 ? 1 : TAP_ZOOM, clientX, clientY),
  )

  useEffect(() => {
    // React's own touch listeners are passive, and could not stop a pinch from scrolling.
    const listening = new AbortController()
    const options = { passive: false, signal: listening.signal }
    scrollerRef.current?.addEventListener("touchstart", onTouch, options)
    scrollerRef.current?.addEventListener("touchmove", onTouch, options)
    scrollerRef.current?.addEventListener("dblclick", onDoubleTap, options)
    return () => listening.abort()
  }, [scrollerRef])

  return zoom
}
