import { availableParallelism } from "node:os"
import { ApiError } from "@fixvouch/api"
import { PHOTO_FORMATS, type PhotoSize } from "@fixvouch/domain"
import pLimit from "p-limit"
import sharp from "sharp"

const MAX_MEGAPIXELS = 64
const FORMATS = ["jpeg", "png", "webp"]

// Image work shares Node's four worker threads with gzip and files. It gets two at most, and half
// the cores, so that a burst of uploads does not stall sync.
const inTurn = pLimit(availableParallelism() >= 4 ? 2 : 1)
sharp.concurrency(1)
sharp.cache(false)

export interface PreparedImage {
  jpegs: Record<PhotoSize, Buffer>
  width: number
  height: number
}

/** Upright JPEGs of every size. Encoding anew drops all metadata, the location included. */
export function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  return inTurn(async () => {
    const { format, width, height } = await readHeader(bytes).catch(refuseAsNoPhoto)
    if (!FORMATS.includes(format)) refuseAsNoPhoto()
    if (width * height > MAX_MEGAPIXELS * 1_000_000) {
      throw new ApiError("too_large", `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`)
    }

    const full = await encode(bytes, "full").catch(refuseAsNoPhoto)
    const print = await encode(full.data, "print")
    const thumb = await encode(print.data, "thumb")
    const jpegs = { full: full.data, print: print.data, thumb: thumb.data }
    return { jpegs, width: full.info.width, height: full.info.height }
  })
}

async function readHeader(bytes: Buffer) {
  return sharp(bytes, { limitInputPixels: false }).metadata()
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
