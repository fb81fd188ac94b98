import { parseToRgba } from "color2k"
import { type PDFDocument, PDFName, type PDFRef } from "pdf-lib/cjs/index.js"
import { addStream } from "./byte-stream"
import type { Font, Run } from "./font"
import type { Image } from "./image"

export interface Size {
  width: number
  height: number
}

/** In points, from the top left corner of the page. */
interface Box extends Size {
  x: number
  y: number
}

interface Ink {
  font: Font
  size: number
  color: string
}

/** One page's drawing, kept as PDF operators (PDF 1.7, annex A) until it joins the document. */
export class Page {
  private readonly paper: Size
  private readonly operators: string[] = []
  private readonly fonts = new Set<PDFRef>()
  private readonly images = new Set<PDFRef>()

  constructor(paper: Size) {
    this.paper = paper
  }

  text(run: Run, x: number, baseline: number, { font, size, color }: Ink): void {
    this.fonts.add(font.ref)
    const pen = `/${nameOf(font.ref)} ${size} Tf ${rgb(color)} rg`
    this.operators.push(`BT ${pen} ${this.point(x, baseline)} Td <${run.codes}> Tj ET`)
  }

  rectangle({ x, y, width, height }: Box, color: string): void {
    const shape = `${this.point(x, y + height)} ${round(width)} ${round(height)} re`
    this.operators.push(`${rgb(color)} rg ${shape} f`)
  }

  /** A box with round ends, which is a thick line with round caps. */
  pill({ x, y, width, height }: Box, color: string): void {
    const radius = height / 2
    const from = this.point(x + radius, y + radius)
    const to = this.point(x + width - radius, y + radius)
    this.operators.push(`${rgb(color)} RG ${height} w 1 J ${from} m ${to} l S`)
  }

  image({ ref }: Image, { x, y, width, height }: Box): void {
    this.images.add(ref)
    const matrix = `${round(width)} 0 0 ${round(height)} ${this.point(x, y + height)}`
    this.operators.push(`q ${matrix} cm /${nameOf(ref)} Do Q`)
  }

  addTo(document: PDFDocument): void {
    const { node } = document.addPage([this.paper.width, this.paper.height])
    for (const ref of this.fonts) node.setFontDictionary(PDFName.of(nameOf(ref)), ref)
    for (const ref of this.images) node.setXObject(PDFName.of(nameOf(ref)), ref)
    node.addContentStream(addStream(document.context, this.operators.join("\n")))
  }

  /** PDF measures from the bottom of the page. */
  private point(x: number, y: number): string {
    return `${round(x)} ${round(this.paper.height - y)}`
  }
}

function nameOf(ref: PDFRef): string {
  return `R${ref.objectNumber}`
}

function round(value: number): number {
  return Math.round(value * 1000) / 1000
}

const operands = new Map<string, string>()

function rgb(color: string): string {
  let channels = operands.get(color)
  if (!channels) {
    const [red, green, blue] = parseToRgba(color)
    channels = [red, green, blue].map((channel) => round(channel / 255)).join(" ")
    operands.set(color, channels)
  }
  return channels
}
