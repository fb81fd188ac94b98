import { JpegEmbedder, type PDFContext, type PDFRef } from "pdf-lib/cjs/index.js"
import { addStream } from "./byte-stream"

export interface Image {
  ref: PDFRef
  width: number
  height: number
}

/** Null for a file that is missing or is no JPEG: one bad photo must not stop a report. */
export async function embedJpeg(
  context: PDFContext,
  file: Uint8Array | null,
): Promise<Image | null> {
  if (!file) return null
  // pdf-lib reads from the start of the buffer behind a view.
  const bytes = file.byteOffset === 0 ? file : new Uint8Array(file)
  const jpeg = await JpegEmbedder.for(bytes).catch(() => null)
  if (!jpeg) return null

  const { width, height } = jpeg
  const dict = context.obj({
    Type: "XObject",
    Subtype: "Image",
    Filter: "DCTDecode",
    Width: width,
    Height: height,
    ColorSpace: jpeg.colorSpace,
    BitsPerComponent: jpeg.bitsPerComponent,
  })
  return { ref: addStream(context, bytes, dict), width, height }
}

/** The largest size of the image's own shape that fits a frame. */
export function fitInside(image: Image, width: number, height: number) {
  const scale = Math.min(width / image.width, height / image.height)
  return { width: image.width * scale, height: image.height * scale }
}
