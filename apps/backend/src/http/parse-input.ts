import { ApiError } from "@fixvouch/api"
import type { z } from "zod"

/** Refuses bad input with a sentence that names the field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const parsed = schema.safeParse(input)
  if (parsed.success) return parsed.data

  const sentences = parsed.error.issues.slice(0, 3).map(({ message, path }) =>
    // Our own messages are sentences that name their field. Zod's are neither.
    message.endsWith(".") ? message : `${path.join(".") || "The request"}: ${message}.`,
  )
  throw new ApiError("invalid", sentences.join(" "))
}
