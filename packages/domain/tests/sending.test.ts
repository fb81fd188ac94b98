import { expect, test } from "vitest"
import {
  blankPhoto,
  extensionsOf,
  itemsAwaiting,
  itemsWithStuckPhotos,
  shareText,
  STATUSES,
  stuckPhotosQuestion,
} from "../src"
import { sampleItem } from "./sample-item"

const NOW = "2027-03-01T12:00:00.000Z"

const item = (number, values = {}) =>
  sampleItem({ id: `item-${number}`, number, contractorId: "novak", ...values })

function photo(number, values = {}) {
  const fixed = { id: `photo-${number}`, itemId: `item-${number}`, width: 4, height: 3 }
  return { ...blankPhoto({ ...fixed, kind: "before" }, NOW), ...values }
}

const shared = (values) => ({
  link: { itemCount: 2, expiresAt: "2027-03-08T12:00:00.000Z", hasPin: false, ...values },
  url: "https://example.com/link#token",
})

test("choosing a contractor ticks his open and returned items", () => {
  const items = STATUSES.map((status, index) => item(index, { status }))
  expect(itemsAwaiting("novak", items).map(({ status }) => status)).toEqual(["open", "returned"])
})

test("choosing a contractor ticks no item that is deleted, unassigned or another's", () => {
  const others = [{ deletedAt: NOW }, { contractorId: null }, { contractorId: "reid" }]
  const items = others.map((values, index) => item(index, values))
  expect(itemsAwaiting("novak", items)).toEqual([])
})

test("a photo is stuck while the server lacks its file or its marked copy", () => {
  const photos = [
    photo(1),
    photo(2, { remoteKey: "key", markup: { marks: [], remoteKey: null } }),
    photo(3, { remoteKey: "key" }),
    photo(4, { deletedAt: NOW }),
  ]
  const stuck = itemsWithStuckPhotos([item(1), item(2), item(3), item(4)], photos)
  expect(stuck.map(({ number }) => number)).toEqual([1, 2])
})

test("the warning about stuck photos names five items and counts the rest", () => {
  const items = [1, 2, 3, 4, 5, 6, 7].map((number) => item(number))
  expect(stuckPhotosQuestion(items).message).toContain(
    "#4 Cracked tile\n#5 Cracked tile\nand 2 more",
  )
})

test("a link is offered only the extensions that make it last longer", () => {
  expect(extensionsOf(shared({}).link, new Date(NOW))).toEqual([
    { days: 14, until: "2027-03-15T12:00:00.000Z" },
    { days: 30, until: "2027-03-31T12:00:00.000Z" },
  ])
})

test("the shared text names the site, the work and the last day, and ends with the address", () => {
  const expiresAt = new Date(2027, 2, 8, 12).toISOString()
  expect(shareText("Harbour View", shared({ expiresAt }))).toBe(
    "Harbour View: 2 items for you. Open the link to see the work and send your photos by 8 Mar 2027.\nhttps://example.com/link#token",
  )
})

test("the shared text says that a PIN will follow", () => {
  expect(shareText("Harbour View", shared({ hasPin: true }))).toContain(
    "I'll give you the PIN separately.",
  )
})
