// A report is built of blocks. A block knows its height, and no page break runs through it.
import type { Page } from "../pdf/page"
import { COLORS } from "./theme"

const LINES_PER_PART = 8

export interface Block {
  height: number
  draw(page: Page, x: number, y: number): void
}

interface Column {
  width: number
  blocks: Block[]
}

export function heightOf(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0)
}

export function space(height: number): Block {
  return { height, draw() {} }
}

export function rule(width: number, color = COLORS.hairline, height = 0.5): Block {
  return { height, draw: (page, x, y) => page.rectangle({ x, y, width, height }, color) }
}

/** Blocks under each other, as one. */
export function stack(blocks: Block[]): Block {
  return {
    height: heightOf(blocks),
    draw(page, x, top) {
      let y = top
      for (const block of blocks) {
        block.draw(page, x, y)
        y += block.height
      }
    },
  }
}

/**
 * Columns side by side. Each is drawn whole, so that its text is read and found in order. Only a
 * long row is cut across, into parts between which a page can end.
 */
export function sideBySide(columns: Column[]): Block[] {
  const lines = Math.max(...columns.map(({ blocks }) => blocks.length))
  const parts: Block[] = []
  for (let line = 0; line < lines; line += LINES_PER_PART) {
    const cells = columns.map(({ width, blocks }) => ({
      width,
      block: stack(blocks.slice(line, line + LINES_PER_PART)),
    }))
    parts.push({
      height: Math.max(...cells.map(({ block }) => block.height)),
      draw(page, left, y) {
        let x = left
        for (const { width, block } of cells) {
          block.draw(page, x, y)
          x += width
        }
      },
    })
  }
  return parts
}

/** A block on a coloured ground, which reaches `bleed` past it on both sides. */
export function onGround(block: Block, width: number, color: string, bleed = 0): Block {
  const { height } = block
  return {
    height,
    draw(page, x, y) {
      page.rectangle({ x: x - bleed, y, width: width + 2 * bleed, height }, color)
      block.draw(page, x, y)
    },
  }
}
