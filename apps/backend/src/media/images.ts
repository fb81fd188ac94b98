import { availableParallelism } from "node:os"
import { ApiError } from "@fixvouch/api"
import { MAX_PHOTO_BYTES, PHOTO_FORMATS, type PhotoSize } from "@fixvouch/domain"
import pLimit from "p-limit"
import sharp from "sharp"
import type { Exchange } from "../http/body"
import { type LargeBody, withLargeBody } from "../http/large-body"

const MAX_MEGAPIXELS = 64
// Told by their first bytes, so that sharp's readers of SVG and other formats never see a file.
const JPEG_PNG_OR_WEBP = /^(\xFF\xD8|\x89PNG|RIFF.{4}WEBP)/s

// Image work shares Node's four worker threads with gzip and files. It gets two at most, and a
// quarter of the cores, so that a burst of uploads does not stall sync.
const PHOTO: LargeBody = {
  maxBytes: MAX_PHOTO_BYTES,
  inTurn: pLimit(availableParallelism() >= 8 ? 2 : 1),
}
sharp.concurrency(1)
sharp.cache(false)

export interface PreparedImage {
  jpegs: Record<PhotoSize, Buffer>
  width: number
  height: number
}

/** The request's body as upright JPEGs of every size. */
export function readImage(exchange: Exchange): Promise<PreparedImage> {
  return withLargeBody(exchange, PHOTO, prepareImage)
}

/** Encoding anew drops all metadata, the location included. */
async function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString("latin1", 0, 12))) refuseAsNoPhoto()
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseAsNoPhoto)
  if (header.width * header.height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError("too_large", `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`)
  }

  const full = await encode(bytes, "full").catch(refuseAsNoPhoto)
  const print = await encode(full.data, "print")
  const thumb = await encode(print.data, "thumb")
  const jpegs = { full: full.data, print: print.data, thumb: thumb.data }
  return { jpegs, width: full.info.width, height: full.info.height }
}

function encode(bytes: Buffer, size: PhotoSize) {
  const { longEdge, quality } = PHOTO_FORMATS[size]
  // Some phones write JPEGs that raise warnings and are whole all the same.
  return sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(longEdge, longEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: quality * 100 })
    .toBuffer({ resolveWithObject: true })
}

function refuseAsNoPhoto(): never {
  throw new ApiError("not_an_image", "That file is not a photo. Use a JPEG, PNG or WebP image.")
}
