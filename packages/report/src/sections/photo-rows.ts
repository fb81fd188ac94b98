import { type Block, onGround, sideBySide, space, stack } from "../layout/blocks"
import { COLORS, TYPE } from "../layout/theme"
import { fitInside, type Image } from "../pdf/image"
import type { Size } from "../pdf/page"
import type { Setting } from "./parts"

export const PHOTO_GUTTER = 8
const COLUMNS = { small: 4, large: 2 }
const SMALL_PHOTO_HEIGHT = 120

interface Figure {
  /** Null for a photo that could not be had. */
  image: Image | null
  caption: string
}

export interface ItemFigures {
  size: keyof typeof COLUMNS
  before: Figure[]
  completion: Figure[]
}

/**
 * Before photos on the left and completion photos on the right. When one kind runs out, the other
 * takes the whole width.
 */
export function photoRows(setting: Setting, photos: ItemFigures): Block[] {
  const columns = COLUMNS[photos.size]
  const pitch = (setting.width + PHOTO_GUTTER) / columns
  const height = photos.size === "large" ? setting.largePhotoHeight : SMALL_PHOTO_HEIGHT
  const frame = { width: pitch - PHOTO_GUTTER, height }
  const before = [...photos.before]
  const completion = [...photos.completion]

  const rows: Block[] = []
  while (before.length + completion.length > 0) {
    const share = before.length > 0 && completion.length > 0 ? columns / 2 : columns
    const sides = [before.splice(0, share), completion.splice(0, share)]
      .filter((figures) => figures.length > 0)
      .map((figures) => figures.map((figure) => captioned(setting, figure, frame)))
    const tallest = Math.max(...sides.flat().map((block) => block.height))
    const onBaseline = (block: Block) => ({
      width: pitch,
      blocks: [space(tallest - block.height), block],
    })
    const row = sideBySide(
      sides.map((blocks) => ({ width: share * pitch, blocks: sideBySide(blocks.map(onBaseline)) })),
    )
    rows.push(stack([space(PHOTO_GUTTER), ...row]))
  }
  return rows
}

function captioned(setting: Setting, { image, caption }: Figure, frame: Size): Block {
  return stack([
    image ? picture(image, frame) : gap(setting, frame),
    space(2),
    ...setting.lines(caption, TYPE.label, frame.width),
  ])
}

function picture(image: Image, frame: Size): Block {
  const size = fitInside(image, frame.width, frame.height)
  return { height: size.height, draw: (page, x, y) => page.image(image, { x, y, ...size }) }
}

function gap({ lines }: Setting, { width, height }: Size): Block {
  const notice = lines("Photo not available", { ...TYPE.quiet, align: "centre" }, width)
  return onGround(stack([space(height / 4), ...notice, space(height / 4)]), width, COLORS.panel)
}
