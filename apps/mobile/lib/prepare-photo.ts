import { PHOTO_FORMATS, type PhotoSize } from "@fixvouch/domain"
import { toByteArray } from "base64-js"
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from "expo-image-manipulator"
import pLimit from "p-limit"
import type { PreparedPhoto } from "@/store/photo-actions"
import { explainSaveFailure } from "@/store/save-failure"

type Shape = Pick<ImageResult, "width" | "height">

// A photo is decoded whole, which takes 190 MB at 48 megapixels.
const inTurn = pLimit(1)

/** Makes the three upright JPEGs of any picture that the phone can read. They carry no EXIF. */
export function preparePhoto(uri: string): Promise<PreparedPhoto> {
  return inTurn(async () => {
    const context = ImageManipulator.manipulate(uri)
    try {
      // Each size is made from the one before, so the source is decoded once.
      const full = await shrink(context, await measure(context), "full")
      const print = await shrink(context, full, "print")
      const thumb = await shrink(context, print, "thumb")
      const uris = { full: full.uri, print: print.uri, thumb: thumb.uri }
      return { uris, width: full.width, height: full.height }
    } finally {
      context.release()
    }
  })
}

/** A logo stays a PNG, since a JPEG would turn a clear background black. */
export async function prepareLogo(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri)
  try {
    const encoding = { format: SaveFormat.PNG, base64: true }
    const { base64 = "" } = await shrink(context, await measure(context), "print", encoding)
    return toByteArray(base64)
  } finally {
    context.release()
  }
}

/** The picker's own figures can be 0, or those from before the picture was turned upright. */
async function measure(context: ImageManipulatorContext): Promise<Shape> {
  const image = await context.renderAsync().catch(explainUnreadable)
  const { width, height } = image
  image.release()
  return { width, height }
}

async function shrink(
  context: ImageManipulatorContext,
  { width, height }: Shape,
  size: PhotoSize,
  encoding: SaveOptions = { format: SaveFormat.JPEG },
) {
  const { longEdge, quality } = PHOTO_FORMATS[size]
  if (Math.max(width, height) > longEdge) {
    context.resize(width >= height ? { width: longEdge } : { height: longEdge })
  }
  const image = await context.renderAsync().catch(explainUnreadable)
  return image
    .saveAsync({ ...encoding, compress: quality })
    .catch(explainSaveFailure)
    .finally(() => image.release())
}

function explainUnreadable(cause: unknown): never {
  throw new Error("That picture could not be read. Try another one.", { cause })
}
