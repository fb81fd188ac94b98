"use dom"
// This folder runs in a web view, as an Expo DOM component. Android's web view shows no PDF itself.
import type { DOMProps } from "expo/dom"
import type { PDFDocumentProxy } from "pdfjs-dist"
import { useEffect, useState } from "react"
import { openPdf, type ReadRange } from "./open-pdf"
import { PageList } from "./page-list"

interface PdfViewerProps {
  byteLength: number
  readRange: ReadRange
  onError: () => void
  dom: DOMProps
}

export default function PdfViewer(props: PdfViewerProps) {
  // Expo makes the functions anew whenever the app renders, which must not reopen the file.
  const [{ byteLength, readRange, onError }] = useState(props)
  const [opened, setOpened] = useState<{ pdf: PDFDocumentProxy; aspectRatio: number }>()

  useEffect(() => {
    const task = openPdf(byteLength, readRange)
    task.promise
      .then(async (pdf) => {
        const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 })
        setOpened({ pdf, aspectRatio: width / height })
      })
      .catch(() => {
        if (!task.destroyed) onError()
      })
    return () => void task.destroy()
  }, [byteLength, readRange, onError])

  return opened ? <PageList {...opened} onError={onError} /> : null
}
