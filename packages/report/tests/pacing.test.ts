import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { item, makePdf, numbered, photo } from "./fixtures"

const records = {
  items: numbered(6, item),
  photos: numbered(6, (number) => photo(`p${number}`, number)),
}

/** Takes a tenth of a second by the clock, without ever leaving the thread. */
const slowPicture = vi.fn(async () => {
  vi.setSystemTime(Date.now() + 100)
  return null
})

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }))
afterEach(() => void vi.useRealTimers().clearAllMocks())

test("progress rises to 1", async () => {
  const fractions = []
  await makePdf(records, { loadPicture: slowPicture, onProgress: (done) => fractions.push(done) })
  expect(fractions).toEqual([0.48, 0.6, 0.72, 0.84, 0.96, 0.96, 1])
})

test("a press of Cancel gets its turn, and stops the work", async () => {
  const cancel = new AbortController()
  setTimeout(() => cancel.abort())
  const making = makePdf(records, { loadPicture: slowPicture, signal: cancel.signal })
  await expect(making).rejects.toThrow("The report was cancelled.")
  expect(slowPicture).toHaveBeenCalledTimes(1)
})
