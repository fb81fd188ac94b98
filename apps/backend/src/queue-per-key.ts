import pLimit, { type LimitFunction } from "p-limit"

/** Returns a function that lets only so much work with the same key run at once in this process. */
export function queuePerKey(atOnce: number) {
  const queues = new Map<string, { inTurn: LimitFunction; length: number }>()

  return async <T>(key: string, work: () => Promise<T>): Promise<T> => {
    const queue = queues.get(key) ?? { inTurn: pLimit(atOnce), length: 0 }
    queues.set(key, queue)
    queue.length += 1
    try {
      return await queue.inTurn(work)
    } finally {
      queue.length -= 1
      if (queue.length === 0) queues.delete(key)
    }
  }
}
