import type { Font, Run } from "../pdf/font"
import type { Block } from "./blocks"
import type { TextStyle } from "./theme"

// Joiners, direction marks and emoji selectors show nothing, so they get no placeholder either.
const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/
const SLACK_BEFORE = { left: 0, centre: 0.5, right: 1 }
const HALF_CAP_HEIGHT = 0.36

export type Typesetter = ReturnType<typeof createTypesetter>

export function createTypesetter(fonts: Record<TextStyle["weight"], Font>) {
  return {
    widthOf: (text: string, style: TextStyle) => fonts[style.weight].runOf(text).width * style.size,

    /** The text wrapped to a width, one block per line. */
    lines: (text: string, style: TextStyle, width: number): Block[] => {
      const { size, leading, color, align = "left" } = style
      const ink = { font: fonts[style.weight], size, color }
      const baseline = leading / 2 + size * HALF_CAP_HEIGHT
      return text
        .normalize("NFC")
        .replace(INVISIBLE, "")
        .split(LINE_BREAK)
        .flatMap((paragraph) => wrap(paragraph, ink.font, width / size))
        .map((run) => {
          const indent = (width - run.width * size) * SLACK_BEFORE[align]
          return {
            height: leading,
            draw: (page, x, y) => page.text(run, x + indent, y + baseline, ink),
          }
        })
    },
  }
}

/** For a name in a block that cannot break across pages, whatever was typed or pasted. */
export function oneLine(text: string): string {
  return text.replace(/[,\s]*[\n\r\u2028\u2029]\s*/g, ", ")
}

/** Breaks between words, and inside a word only when it is wider than a whole line. */
function wrap(paragraph: string, font: Font, width: number): Run[] {
  let line: Run = { codes: "", width: 0 }
  const lines = [line]
  const noGap = font.runOf("")
  const wordGap = font.runOf(" ")

  function append(run: Run, gap: Run) {
    if (!line.codes) Object.assign(line, run)
    else if (line.width + gap.width + run.width <= width) {
      line.codes += gap.codes + run.codes
      line.width += gap.width + run.width
    } else {
      line = { ...run }
      lines.push(line)
    }
  }

  for (const word of paragraph.match(/[^ \t]+/g) ?? []) {
    const run = font.runOf(word)
    if (run.width <= width) append(run, wordGap)
    else Array.from(word).forEach((letter, at) => append(font.runOf(letter), at ? noGap : wordGap))
  }
  return lines
}
