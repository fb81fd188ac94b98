import { PHOTO_FORMATS } from "@fixvouch/domain"

const MAX_MEGABYTES = 40

function isTooLarge(file: File): boolean {
  return file.size > MAX_MEGABYTES * 1024 * 1024
}

/** An upright JPEG of the size that the app takes, without its location. Null if it cannot be. */
export async function shrinkPhoto(file: File): Promise<Blob | null> {
  if (isTooLarge(file) || file.type.includes("svg")) return null
  const image = await loadImage(file)
  if (!image) return null

  const { longEdge, quality } = PHOTO_FORMATS.full
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height))
  const canvas = document.createElement("canvas")
  const width = (canvas.width = Math.round(image.width * scale))
  const height = (canvas.height = Math.round(image.height * scale))

  const context = canvas.getContext("2d")
  if (!context) return null
  context.fillStyle = "white"
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = "high"
  context.drawImage(image, 0, 0, width, height)

  const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, "image/jpeg", quality))
  // Safari keeps a canvas's memory until it has no size.
  canvas.width = 0
  return jpeg
}

/** Why `shrinkPhoto` gave nothing. */
export function refusalOf(file: File): string {
  return isTooLarge(file)
    ? `“${file.name}” is too large. The limit is ${MAX_MEGABYTES} MB.`
    : `“${file.name}” is not a photo that this browser can read. Use a JPEG or PNG.`
}

function loadImage(file: File): Promise<HTMLImageElement | null> {
  const image = new Image()
  return new Promise<HTMLImageElement | null>((resolve) => {
    image.onload = () => resolve(image)
    image.onerror = () => resolve(null)
    image.src = URL.createObjectURL(file)
  }).finally(() => URL.revokeObjectURL(image.src))
}
