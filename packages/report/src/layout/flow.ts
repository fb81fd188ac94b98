import { Page, type Size } from "../pdf/page"
import { type Block, heightOf } from "./blocks"
import { MARGIN } from "./theme"

// Anything taller than this share of a page may break, rather than leave most of a page empty.
const KEPT_SHARE = 0.6
// What breaks still starts with this much on its first page, so no heading stands alone.
const OPENING_HEIGHT = 130

/** Lays blocks down the page, and starts a new page when the next one does not fit. */
export class Flow {
  readonly pages: Page[]
  /** Drawn under the running head of each new page: a table's header, say. */
  carryOver: Block | null = null
  private readonly paper: Size
  private readonly runningHead: Block
  private page: Page
  /** The first page has no running head, and starts at the edge of the paper. */
  private y = 0

  constructor(paper: Size, runningHead: Block) {
    this.paper = paper
    this.runningHead = runningHead
    this.page = new Page(paper)
    this.pages = [this.page]
  }

  add(blocks: Block[]): void {
    for (const block of blocks) {
      if (!this.hasRoom(block.height)) this.turnPage()
      this.place(block)
    }
  }

  /** Space that is dropped at the foot of a page. */
  skip(height: number): void {
    this.y += height
  }

  /** Turns the page unless these blocks, which belong together, can start well on this one. */
  makeRoomFor(blocks: Block[]): void {
    const height = heightOf(blocks)
    const mayBreak = height > this.paper.height * KEPT_SHARE
    if (!this.hasRoom(mayBreak ? OPENING_HEIGHT : height)) this.turnPage()
  }

  addTogether(blocks: Block[]): void {
    this.makeRoomFor(blocks)
    this.add(blocks)
  }

  turnPage(): void {
    this.page = new Page(this.paper)
    this.pages.push(this.page)
    this.y = MARGIN.top
    this.place(this.runningHead)
    if (this.carryOver) this.place(this.carryOver)
  }

  private hasRoom(height: number): boolean {
    return this.y + height <= this.paper.height - MARGIN.bottom
  }

  private place(block: Block): void {
    block.draw(this.page, MARGIN.side, this.y)
    this.y += block.height
  }
}
