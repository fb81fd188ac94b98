import { type Block, onGround, sideBySide, space, stack } from "../layout/blocks"
import { COLORS, TYPE } from "../layout/theme"
import { fitInside, type Image } from "../pdf/image"
import type { Size } from "../pdf/page"
import type { Setting } from "./parts"

export const PHOTO_GUTTER = 8
const GRIDS = {
  small: { columns: 4, maxHeight: 120 },
  large: { columns: 2, maxHeight: 197 },
}

interface Figure {
  /** Null for a photo that could not be had. */
  image: Image | null
  caption: string
}

export interface ItemFigures {
  size: keyof typeof GRIDS
  before: Figure[]
  completion: Figure[]
}

/**
 * Before photos on the left and completion photos on the right. When one kind runs out, the other
 * takes the whole width.
 */
export function photoRows(setting: Setting, photos: ItemFigures): Block[] {
  const { columns, maxHeight } = GRIDS[photos.size]
  const pitch = (setting.width + PHOTO_GUTTER) / columns
  const before = [...photos.before]
  const completion = [...photos.completion]

  const rows: Block[] = []
  while (before.length + completion.length > 0) {
    const share = before.length > 0 && completion.length > 0 ? columns / 2 : columns
    const sides = [before.splice(0, share), completion.splice(0, share)]
    const frame = frameFor(sides.flat(), pitch - PHOTO_GUTTER, maxHeight)
    const row = sideBySide(
      sides
        .filter((figures) => figures.length > 0)
        .map((figures) => ({
          width: share * pitch,
          blocks: sideBySide(
            figures.map((figure) => ({ width: pitch, blocks: [framed(setting, figure, frame)] })),
          ),
        })),
    )
    rows.push(stack([space(PHOTO_GUTTER), ...row]))
  }
  return rows
}

/** The frames of a row are as tall as its tallest photo. */
function frameFor(figures: Figure[], width: number, maxHeight: number): Size {
  const heights = figures.map(({ image }) =>
    image ? fitInside(image, width, maxHeight).height : 0,
  )
  return { width, height: Math.max(maxHeight / 2, ...heights) }
}

function framed({ lines }: Setting, { image, caption }: Figure, frame: Size): Block {
  const picture: Block = {
    height: frame.height,
    draw(page, x, y) {
      if (image) {
        const { width, height } = fitInside(image, frame.width, frame.height)
        const corner = { x: x + (frame.width - width) / 2, y: y + (frame.height - height) / 2 }
        page.image(image, { ...corner, width, height })
      } else {
        const style = { ...TYPE.quiet, align: "centre" } as const
        const notice = stack(lines("Photo not available", style, frame.width))
        notice.draw(page, x, y + (frame.height - notice.height) / 2)
      }
    },
  }
  return stack([
    onGround(picture, frame.width, COLORS.panel),
    space(2),
    ...lines(caption, TYPE.label, frame.width),
  ])
}
