import pLimit from "p-limit"

/**
 * Runs `work` once at a time. A call during a run gets the next run, which all such calls share, so
 * each caller's run starts after its call.
 */
export function oneAtATime<T>(work: () => Promise<T>): () => Promise<T> {
  const inTurn = pLimit(1)
  let next: Promise<T> | undefined
  return () =>
    (next ??= inTurn(() => {
      next = undefined
      return work()
    }))
}
