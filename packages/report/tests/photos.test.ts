import { expect, test, vi } from "vitest"
import { DEFAULT_REPORT_OPTIONS, reportPictures } from "../src"
import { at, item, jpeg, makePdf, numbered, photo, recordsOf, report } from "./fixtures"

const items = [item(1)]

test("a completion photo stands beside the before photo", async () => {
  const photos = [photo("a", 1, { kind: "completion" }), photo("b", 1)]
  const { pages } = await report({ items, photos })
  const [before, completion] = pages[2].texts.filter(({ text }) => /^(Before|Compl)/.test(text))
  expect(before).toMatchObject({ text: "Before", x: 40 })
  expect(completion).toMatchObject({ text: "Completion", x: 301.64, y: before.y })
})

test("a portrait beside a landscape photo keeps its shape", async () => {
  const photos = [photo("a", 1, { width: 60, height: 80 }), photo("b", 1)]
  const { images } = await report({ items, photos })
  expect(images.map(({ width, height }) => (width / height).toFixed(2))).toEqual(["0.75", "1.33"])
})

test.each([
  ["cannot be had", null],
  ["is no JPEG", new TextEncoder().encode("<html>Sign in to Wi-Fi</html>")],
  ["is empty", new Uint8Array()],
])("a photo that %s leaves a labelled gap", async (_, file) => {
  const pdf = await report({ items, photos: [photo("a", 1)] }, { loadPicture: async () => file })
  expect(pdf.images).toEqual([])
  expect(pdf.text).toContain("Photo not available Before")
})

test("a photo that is a view into a larger buffer is printed", async () => {
  const view = Uint8Array.from([1, 2, 3, ...(await jpeg())]).subarray(3)
  const pdf = await report({ items, photos: [photo("a", 1)] }, { loadPicture: async () => view })
  expect(pdf.images).toHaveLength(1)
})

test("50 photos add little more to the file than their own bytes", async () => {
  const file = await jpeg(800, 600)
  const photos = numbered(50, (number) => photo(`p${number}`, 1))
  const without = await makePdf({ items })
  const pdf = await makePdf({ items, photos }, { loadPicture: async () => file })
  expect(Buffer.from(pdf).includes(file)).toBe(true)
  expect(pdf.length - without.length).toBeLessThan(50 * (file.length + 1000))
})

test.each([
  ["none", []],
  ["small", ["kept thumb", "done thumb"]],
  ["large", ["kept print", "done print"]],
])("with photo size %s, a report loads just the pictures it listed", async (photoSize, copies) => {
  const records = {
    items: [item(1), item(2, { status: "accepted" })],
    photos: [
      photo("kept", 1),
      photo("done", 1, { kind: "completion" }),
      photo("deleted", 1, { deletedAt: at("2027-02-02T10:00") }),
      photo("of an item left out", 2),
    ],
  }
  const options = { ...DEFAULT_REPORT_OPTIONS, photoSize, statuses: ["open"] }
  const loadPicture = vi.fn(() => jpeg())
  await makePdf(records, { options, loadPicture })

  const listed = reportPictures(recordsOf(records), options)
  expect(listed.map(({ photo: { id }, size }) => [id, size].join(" "))).toEqual(copies)
  expect(loadPicture.mock.calls.map(([{ id }, size]) => [id, size].join(" "))).toEqual(copies)
})
