import type { PDFDocumentProxy } from "pdfjs-dist"
import { useEffect, useRef } from "react"

// Finer than the screen, so that a zoom needs no redrawing, but no more than 15 MB a page.
const CANVAS_WIDTH = Math.min(1600, 2 * screen.width * devicePixelRatio)

interface PdfPageProps {
  pdf: PDFDocumentProxy
  number: number
  onError: () => void
}

/** Mounted only while it is near the screen. It gives its memory back when it leaves. */
export function PdfPage({ pdf, number, onError }: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null)

  useEffect(() => {
    const canvas = canvasRef.current
    if (!canvas) return
    const leaving = new AbortController()
    draw(pdf, number, canvas, leaving.signal).catch(() => {
      if (!leaving.signal.aborted) onError()
    })
    return () => {
      leaving.abort()
      // Safari keeps a removed canvas's pixels until they are collected, and soon runs out.
      canvas.width = 0
    }
  }, [pdf, number, onError])

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  )
}

async function draw(
  pdf: PDFDocumentProxy,
  number: number,
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
) {
  const page = await pdf.getPage(number)
  if (signal.aborted) return
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width })
  canvas.width = viewport.width
  canvas.height = viewport.height
  const task = page.render({ canvas, viewport })
  signal.addEventListener("abort", () => task.cancel())
  await task.promise.finally(() => page.cleanup())
}
