import { z } from "zod"

/** A release cannot use plain http, and would only ever say that it is offline. */
export function releaseAddress(setting: string | undefined): string | undefined {
  return z.url({ protocol: /^https$/ }).safeParse(setting).data
}
