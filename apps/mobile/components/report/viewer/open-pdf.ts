import { toByteArray } from "base64-js"
import { getDocument, PDFDataRangeTransport } from "pdfjs-dist/legacy/build/pdf.mjs"
// A page loaded from a file cannot start a worker. With this loaded, pdf.js works without one.
import "pdfjs-dist/legacy/build/pdf.worker.mjs"

/** Part of the file in base64, since only JSON crosses from the app to a web view. */
export type ReadRange = (begin: number, end: number) => Promise<string>

class RangeSource extends PDFDataRangeTransport {
  constructor(
    length: number,
    private readonly readRange: ReadRange,
  ) {
    super(length, null)
  }

  override requestDataRange(begin: number, end: number): void {
    void this.readRange(begin, end).then((part) => this.onDataRange(begin, toByteArray(part)))
  }
}

/** Asks only for the parts of the file that the pages on screen need. */
export function openPdf(length: number, readRange: ReadRange) {
  return getDocument({
    range: new RangeSource(length, readRange),
    rangeChunkSize: 128 * 1024,
    disableAutoFetch: true,
    disableStream: true,
  })
}
