import type { People, Photo, PhotoSize } from "@fixvouch/domain"
import type { ReportOptions } from "./options"
import type { ReportRecords } from "./selection"

/** What a report says. */
export interface ReportContent<P extends Photo = Photo> {
  records: ReportRecords<P>
  people: People
  options: ReportOptions
  /** Null for a guest. */
  author: string | null
  now: Date
  /** Null on the free plan. The logo is a JPEG. */
  branding: { name: string | null; color: string | null; logo: Uint8Array | null } | null
}

export interface ReportInput<P extends Photo> extends ReportContent<P> {
  /** TrueType files of Inter. */
  fonts: { regular: Uint8Array; bold: Uint8Array }
  /** The JPEG of a photo, with its markup. Null leaves a labelled gap. */
  loadPicture: (photo: P, size: PhotoSize) => Promise<Uint8Array | null>
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}
