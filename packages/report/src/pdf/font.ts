// pdf-lib's `embedFont` shapes a text again each time it is measured, blocks for seconds on a phone
// while it describes every glyph, and maps some glyphs back to the wrong letter (Greek ι to Latin
// ɩ), which breaks searching. Here each letter gets a code of its own when it is first used.
import fontkit, { type Font as Typeface, type Glyph } from "@pdf-lib/fontkit"
import { type PDFContext, type PDFRef, PDFString } from "pdf-lib/cjs/index.js"
import { addStream } from "./byte-stream"

const PLACEHOLDER = "□"

/** Text that is ready to draw: its codes in hex, and its width at a size of 1. */
export interface Run {
  codes: string
  width: number
}

export class Font {
  readonly ref: PDFRef
  private readonly context: PDFContext
  private readonly file: Uint8Array
  private readonly typeface: Typeface
  /** A letter's code is its place here, counted from 1. */
  private readonly used: { letter: string; glyph: Glyph }[] = []
  private readonly runs = new Map<string, Run>()

  constructor(context: PDFContext, trueTypeFile: Uint8Array) {
    this.context = context
    this.file = trueTypeFile
    this.typeface = fontkit.create(trueTypeFile)
    this.ref = context.nextRef()
  }

  runOf(word: string): Run {
    let run = this.runs.get(word)
    if (!run) {
      const letters = Array.from(word)
      run = letters.length === 1 ? this.addLetter(word) : this.join(letters)
      this.runs.set(word, run)
    }
    return run
  }

  private join(letters: string[]): Run {
    const run = { codes: "", width: 0 }
    for (const letter of letters) {
      const { codes, width } = this.runOf(letter)
      run.codes += codes
      run.width += width
    }
    return run
  }

  private addLetter(letter: string): Run {
    const glyph = this.typeface.glyphForCodePoint(letter.codePointAt(0) ?? 0)
    if (glyph.id === 0 && letter !== PLACEHOLDER) return this.runOf(PLACEHOLDER)
    const code = this.used.push({ letter, glyph })
    return { codes: hex(code), width: glyph.advanceWidth / this.typeface.unitsPerEm }
  }

  /** Writes the font into the file. Call it once, after the last text has been drawn. */
  embed(): void {
    const { context, typeface, used } = this
    const name = typeface.postscriptName ?? "Font"
    const scaled = (units: number) => (units * 1000) / typeface.unitsPerEm
    const { minX, minY, maxX, maxY } = typeface.bbox
    const descriptor = context.obj({
      Type: "FontDescriptor",
      FontName: name,
      Flags: 4,
      FontBBox: [minX, minY, maxX, maxY].map(scaled),
      ItalicAngle: 0,
      Ascent: scaled(typeface.ascent),
      Descent: scaled(typeface.descent),
      CapHeight: scaled(typeface.capHeight),
      StemV: 0,
      // Whole, because fontkit's subsets of Inter lose glyphs.
      FontFile2: addStream(context, this.file, context.obj({ Length1: this.file.length })),
    })
    const glyphs = context.obj({
      Type: "Font",
      Subtype: "CIDFontType2",
      BaseFont: name,
      CIDSystemInfo: {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of("Identity"),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: addStream(context, this.codesToGlyphs()),
      W: [1, used.map(({ glyph }) => scaled(glyph.advanceWidth))],
    })
    const font = context.obj({
      Type: "Font",
      Subtype: "Type0",
      BaseFont: name,
      Encoding: "Identity-H",
      DescendantFonts: [context.register(glyphs)],
      ToUnicode: addStream(context, this.codesToLetters()),
    })
    context.assign(this.ref, font)
  }

  private codesToGlyphs(): Uint8Array {
    const ids = [0, ...this.used.map(({ glyph }) => glyph.id)]
    return Uint8Array.from(ids.flatMap((id) => [id >> 8, id & 0xff]))
  }

  /** The table that makes the text searchable (PDF 1.7, section 9.10.3). */
  private codesToLetters(): string {
    const entries = this.used.map(({ letter }, index) => {
      const utf16 = letter.split("").map((unit) => hex(unit.charCodeAt(0)))
      return `1 beginbfchar <${hex(index + 1)}> <${utf16.join("")}> endbfchar`
    })
    return [
      "/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
      "/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
      "/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
      "1 begincodespacerange <0000> <ffff> endcodespacerange",
      ...entries,
      "endcmap CMapName currentdict /CMap defineresource pop end end",
    ].join("\n")
  }
}

function hex(code: number): string {
  return code.toString(16).padStart(4, "0")
}
