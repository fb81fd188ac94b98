import { strFromU8 } from "fflate"
import { z } from "zod"

/**
 * One JSON route under `/api`, as the client calls it and the server serves it. `input` holds the
 * path's parameters together with the query (GET, DELETE) or the body.
 */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  method: "get" | "post" | "put" | "patch" | "delete"
  path: string
  input: Input
  output: Output
  /**
   * The client sends the JSON as `application/gzip`. It cannot use `Content-Encoding`, which React
   * Native on Android drops from a binary body. The server takes plain JSON too.
   */
  gzip?: boolean
}

export function endpoint<Input extends z.ZodType, Output extends z.ZodType>(
  definition: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return definition
}

export const id = z.guid().toLowerCase()
export const noInput = z.object({})
export const done = z.object({ ok: z.literal(true) })

/** A body that was asked for as bytes. Node's adapter gives a view, and the others a buffer. */
export const bytesSchema = z
  .custom<ArrayBuffer | Uint8Array>(
    (body) => z.object({ byteLength: z.number() }).safeParse(body).success,
  )
  .transform((body) => new Uint8Array(body))

/** A file that is known by its first bytes, so that a Wi-Fi login page is never saved as one. */
export function fileStarting(signature: RegExp) {
  return bytesSchema.refine((file) => signature.test(strFromU8(file.subarray(0, 8), true)))
}
