// Reads a PDF with pdf.js, which shares no code with the library that wrote it.
import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs"

export async function readPdf(data) {
  const document = await getDocument({ data, stopAtErrors: true }).promise
  const pages = []
  for (let number = 1; number <= document.numPages; number++) {
    pages.push(await readPage(await document.getPage(number)))
  }
  await document.destroy()
  return {
    pages,
    text: pages.map((page) => page.text).join(" "),
    images: pages.flatMap((page) => page.images),
  }
}

/** Boxes are in points from the bottom left corner. */
async function readPage(page) {
  const { items } = await page.getTextContent()
  const texts = items
    .filter(({ str }) => str.trim())
    .map(({ str, width, height, transform: [, , , , x, baseline] }) => ({
      text: str.trim(),
      x,
      y: baseline - height / 4,
      width,
      height,
    }))

  const { fnArray, argsArray } = await page.getOperatorList()
  const images = fnArray.flatMap((operator, index) => {
    if (operator !== OPS.paintImageXObject) return []
    const [width, , , height, x, y] = argsArray[fnArray.lastIndexOf(OPS.transform, index)]
    return [{ text: "an image", x, y, width, height }]
  })
  const colors = argsArray.filter((_, index) => fnArray[index] === OPS.setFillRGBColor).flat()
  const textColors = fnArray.flatMap((operator, index) =>
    operator === OPS.showText ? argsArray[fnArray.lastIndexOf(OPS.setFillRGBColor, index)] : [],
  )

  const [, , width, height] = page.view
  const text = texts.map((box) => box.text).join(" ")
  return { width, height, text, texts, images, colors, textColors }
}

const PRINTER_MARGIN = 18
const TOLERANCE = 0.05

/** Whatever a printer would cut off, and whatever lies on something else. */
export function layoutFaults({ pages }) {
  return pages.flatMap((page, index) => {
    const boxes = [...page.texts, ...page.images]
    const outside = boxes.filter((box) => !isPrintable(box, page))
    const clashes = boxes.flatMap((a, position) =>
      boxes
        .slice(position + 1)
        .filter((b) => overlap(a, b))
        .map((b) => `${a.text} overlaps ${b.text}`),
    )
    return [...outside.map((box) => `${box.text} is cut off`), ...clashes].map(
      (fault) => `Page ${index + 1}: ${fault}`,
    )
  })
}

function isPrintable({ x, y, width, height }, page) {
  return Math.min(x, y, page.width - x - width, page.height - y - height) >= PRINTER_MARGIN
}

function overlap(a, b) {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x)
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y)
  return across > TOLERANCE && down > TOLERANCE
}
