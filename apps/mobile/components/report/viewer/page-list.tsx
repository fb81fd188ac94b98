import type { PDFDocumentProxy } from "pdfjs-dist"
import { type CSSProperties, useEffect, useRef, useState } from "react"
import { PdfPage } from "./pdf-page"
import { useZoom } from "./use-zoom"

const PAGES_EITHER_SIDE = 2
// Pages that only fly past are not drawn.
const SETTLE_MS = 80

interface PageListProps {
  pdf: PDFDocumentProxy
  /** Width over height. It is the same for every page of a report. */
  aspectRatio: number
  onError: () => void
}

/** The pages under each other. It zooms by itself, because the web view's own zoom is off. */
export function PageList({ pdf, aspectRatio, onError }: PageListProps) {
  const scrollerRef = useRef<HTMLDivElement>(null)
  const zoom = useZoom(scrollerRef)
  const [current, setCurrent] = useState(1)
  const [settled, setSettled] = useState(1)

  useEffect(() => {
    const timer = setTimeout(() => setSettled(current), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [current])

  function followScroll({ scrollTop, scrollHeight, clientHeight }: Element) {
    const share = Math.min(1, Math.max(0, scrollTop / (scrollHeight - clientHeight || 1)))
    setCurrent(1 + Math.round(share * (pdf.numPages - 1)))
  }

  const numbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1)
  return (
    <>
      <div
        ref={scrollerRef}
        style={styles.scroller}
        onScroll={(event) => followScroll(event.currentTarget)}
      >
        <div style={{ ...styles.pages, width: `${zoom * 100}%` }}>
          {numbers.map((number) => (
            <div key={number} style={{ ...styles.paper, aspectRatio }}>
              {Math.abs(number - settled) <= PAGES_EITHER_SIDE && (
                <PdfPage pdf={pdf} number={number} onError={onError} />
              )}
            </div>
          ))}
        </div>
      </div>
      <div style={styles.counter}>
        {current} of {pdf.numPages}
      </div>
    </>
  )
}

// Paper is white in both themes. The app's own background shows between the pages.
const styles = {
  scroller: { position: "absolute", inset: 0, overflow: "auto", touchAction: "pan-x pan-y" },
  pages: { display: "grid", gap: 12, padding: 12, boxSizing: "border-box" },
  paper: { position: "relative", background: "white", boxShadow: "0 1px 4px #0003" },
  counter: {
    position: "absolute",
    right: 20,
    bottom: 12,
    padding: "6px 12px",
    borderRadius: 16,
    background: "#171717d9",
    color: "white",
    font: "600 13px system-ui, sans-serif",
  },
} satisfies Record<string, CSSProperties>
