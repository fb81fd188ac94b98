import sharp from "sharp"

/** A plain picture, to be finished with a format such as `.jpeg().toBuffer()`. */
export function picture(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: "#8a7f72" } })
}

export function jpeg(width?: number, height?: number): Promise<Buffer> {
  return picture(width, height).jpeg().toBuffer()
}
