import pLimit from "p-limit"
import { isCutOff } from "./cut-off"

/**
 * Does the work for each entry, so that one failure holds up no other. It rejects only once all
 * work has ended, and starts no more after a failure that is `hopeless` for the rest too.
 */
export async function workThrough<T>(
  entries: T[],
  work: (entry: T) => Promise<void>,
  { atOnce = 1, hopeless = isCutOff } = {},
): Promise<void> {
  const failures: unknown[] = []
  let givenUp = false
  await pLimit(atOnce).map(entries, async (entry) => {
    if (givenUp) return
    await work(entry).catch((error: unknown) => {
      failures.push(error)
      givenUp ||= hopeless(error)
    })
  })
  if (failures.length > 0) throw failures.find(hopeless) ?? failures[0]
}
