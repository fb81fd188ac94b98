// pdf-lib's main entry crashes in Metro's web bundle. Its CommonJS build loads everywhere.
import { type PDFContext, type PDFDict, type PDFRef, PDFStream } from "pdf-lib/cjs/index.js"

const encoder = new TextEncoder()
const OPENING = encoder.encode("\nstream\n")
const CLOSING = encoder.encode("\nendstream")

/** pdf-lib's own streams are saved a byte at a time, which takes seconds without a JIT. */
class ByteStream extends PDFStream {
  private readonly bytes: Uint8Array

  constructor(dict: PDFDict, bytes: Uint8Array) {
    super(dict)
    this.bytes = bytes
  }

  override getContentsSize(): number {
    return this.bytes.length
  }

  override copyBytesInto(buffer: Uint8Array, start: number): number {
    let offset = start + this.dict.copyBytesInto(buffer, start)
    for (const part of [OPENING, this.bytes, CLOSING]) {
      buffer.set(part, offset)
      offset += part.length
    }
    return offset - start
  }
}

/** Adds a stream to the file as it is. Deflating would cost a phone more time than all the rest. */
export function addStream(
  context: PDFContext,
  contents: Uint8Array | string,
  dict: PDFDict = context.obj({}),
): PDFRef {
  const bytes = typeof contents === "string" ? encoder.encode(contents) : contents
  const stream = new ByteStream(dict, bytes)
  stream.updateDict()
  return context.register(stream)
}
