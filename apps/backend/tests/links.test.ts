import { randomUUID } from "node:crypto"
import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf, newContractor, newItem } from "./support/changes"
import { contractorBrowser, linkedProject, openLink, sendLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const DAY_MS = 86_400_000
const call = (endpoint, input) => user.api.call(endpoint, input)
const linksOf = ({ projectId }) => call(endpoints.listLinks, { projectId })
const one = ({ projectId, linkId }, more = {}) => ({ projectId, linkId, ...more })

async function itemsOf({ projectId }) {
  return (await user.pull(projectId)).records.items.sort((a, b) => a.number - b.number)
}

async function statusesOf(sent) {
  return (await itemsOf(sent)).map((item) => item.status)
}

async function addRecord({ projectId }, record) {
  await user.push(projectId, record)
  return record
}

test("sending marks the items as sent and assigns them to the contractor", async () => {
  const sent = await linkedProject(user, { items: 1 })
  expect(await itemsOf(sent)).toMatchObject([{ status: "sent", contractorId: sent.contractorId }])
})

test("sending is a step in the item's history", async () => {
  const sent = await linkedProject(user, { items: 1 })
  expect((await user.pull(sent.projectId)).records.events).toMatchObject([
    { kind: "sent", actorId: user.id, contractorName: "Novak Tiling" },
  ])
})

test("the address carries 32 random bytes in its fragment", async () => {
  const { pathname, hash } = new URL((await linkedProject(user)).url)
  expect([pathname, Buffer.from(hash.slice(1), "base64url").length]).toEqual(["/link", 32])
})

test("the token and the PIN are neither stored nor logged", async () => {
  const sent = await linkedProject(user, { pin: "907153" })
  await openLink(sent, "907153")
  const rows = await server.context.db.query(
    "select token_hash, pin_hash from link_tokens join contractor_links on id = link_id",
  )
  const kept = JSON.stringify([rows, server.logLines])
  expect(kept).not.toContain(new URL(sent.url).hash.slice(1))
  expect(kept).not.toMatch(/\b907153\b/)
})

test("a repeat after a lost reply makes no second link", async () => {
  const sent = await linkedProject(user)
  await sendLink(user, sent)
  expect(await linksOf(sent)).toMatchObject([{ id: sent.linkId, itemCount: 2 }])
})

test("a PIN that is added before the repeat holds", async () => {
  const sent = await linkedProject(user)
  const again = await sendLink(user, { ...sent, pin: "1234" })
  expect((await problemOf(openLink(again))).code).toBe("pin_needed")
})

test("the id of someone else's link cannot be taken over", async () => {
  const theirs = await linkedProject(await signIn(server))
  const mine = await linkedProject(user)
  const problem = await problemOf(sendLink(user, { ...mine, linkId: theirs.linkId }))
  expect(problem.code).toBe("conflict")
})

test("taking items from another contractor's link asks first", async () => {
  const sent = await linkedProject(user)
  const other = await addRecord(sent, newContractor({ name: "Okafor Joinery" }))
  const moving = sendLink(user, { ...sent, linkId: randomUUID(), contractorId: other.id })
  expect(await problemOf(moving)).toEqual({
    code: "confirmation_needed",
    message:
      "2 items are assigned to Novak Tiling. Sending gives them to Okafor Joinery. " +
      "2 items are on another active link. Sending moves them to this one.",
  })
  expect(await linksOf(sent)).toHaveLength(1)
})

test("once confirmed, an item moves to the new link", async () => {
  const sent = await linkedProject(user)
  const itemIds = [sent.itemIds[0]]
  await sendLink(user, { ...sent, linkId: randomUUID(), itemIds, confirmed: true })
  expect((await contractorBrowser(sent).open()).items).toMatchObject([{ number: 2 }])
})

test("an assignment made offline before the link was sent loses to it", async () => {
  const sent = await linkedProject(user, { items: 1 })
  const earlier = { at: Date.now() - 60_000 }
  await user.push(sent.projectId, editOf(sent.items[0], { contractorId: null }, earlier))
  expect(await itemsOf(sent)).toMatchObject([{ status: "sent", contractorId: sent.contractorId }])
})

test("an item that awaits review cannot be sent", async () => {
  const sent = await linkedProject(user)
  await (await openLink(sent)).submit(sent.itemIds[1])
  const { message } = await problemOf(sendLink(user, { ...sent, linkId: randomUUID() }))
  expect(message).toBe("Item #2 is awaiting review, so it cannot be sent.")
})

test("another project's item cannot be sent", async () => {
  const [sent, { itemIds }] = [await linkedProject(user), await linkedProject(user)]
  const problem = await problemOf(call(endpoints.addLinkItems, one(sent, { itemIds })))
  expect(problem.code).toBe("not_found")
})

test("added items show on the same address", async () => {
  const sent = await linkedProject(user)
  const added = await addRecord(sent, newItem(3))
  await call(endpoints.addLinkItems, one(sent, { itemIds: [added.id] }))
  expect((await contractorBrowser(sent).open()).items).toHaveLength(3)
})

test("a link holds 2,000 items and no more", async () => {
  const sent = await linkedProject(user, { items: 2000 })
  const itemIds = [(await addRecord(sent, newItem(2001))).id]
  const { message } = await problemOf(call(endpoints.addLinkItems, one(sent, { itemIds })))
  expect(message).toBe("A link can hold at most 2000 items.")
})

test("the list says how many items are done and when the link was last opened", async () => {
  const sent = await linkedProject(user, { items: 3 })
  await (await openLink(sent)).submit(sent.itemIds[0])
  expect(await linksOf(sent)).toMatchObject([
    { state: "active", itemCount: 3, doneCount: 1, lastOpenedAt: expect.any(String) },
  ])
})

test("sharing again gives a second address, and the first still works", async () => {
  const sent = await linkedProject(user)
  const again = await call(endpoints.shareLinkAgain, one(sent))
  expect(again.url).not.toBe(sent.url)
  expect((await contractorBrowser(again).open()).linkId).toBe(sent.linkId)
  expect((await contractorBrowser(sent).open()).linkId).toBe(sent.linkId)
})

test.for([
  [30, 30],
  [1, 7],
])("a 7-day link extended by %i days ends %i days ahead", async ([days, ahead]) => {
  const sent = await linkedProject(user)
  const { createdAt, expiresAt } = await call(endpoints.extendLink, one(sent, { days }))
  expect(Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / DAY_MS)).toBe(ahead)
})

test("of five links sent at once on a free plan with one in use, two are made", async () => {
  const free = await signIn(server)
  const sent = await linkedProject(free)
  const sending = Array.from({ length: 5 }, () =>
    sendLink(free, { ...sent, linkId: randomUUID(), confirmed: true }).then(
      () => "made",
      (error) => error.problem.limit,
    ),
  )
  expect((await Promise.all<string>(sending)).sort()).toEqual([
    "links",
    "links",
    "links",
    "made",
    "made",
  ])
})

test("Acceptance 9: revoking returns the unsubmitted items to open", async () => {
  const sent = await linkedProject(user)
  await (await openLink(sent)).submit(sent.itemIds[0])
  await call(endpoints.revokeLink, one(sent))
  expect(await statusesOf(sent)).toEqual(["awaiting_review", "open"])
})

test("revoking twice succeeds", async () => {
  const sent = await linkedProject(user)
  const first = await call(endpoints.revokeLink, one(sent))
  expect(await call(endpoints.revokeLink, one(sent))).toEqual({ ...first, state: "revoked" })
})

test("a submission that races a revoke is either whole or absent", async () => {
  const sent = await linkedProject(user, { items: 8 })
  const browser = await openLink(sent)
  const submitting = sent.itemIds.map((id) =>
    browser.submit(id).then(
      () => "awaiting_review",
      () => "open",
    ),
  )
  await Promise.race(submitting)
  await call(endpoints.revokeLink, one(sent))
  const answered = await Promise.all(submitting)
  expect(await statusesOf(sent)).toEqual(answered)
})

test("deleting a project revokes its links", async () => {
  const sent = await linkedProject(user)
  const project = { type: "project", id: sent.projectId }
  await user.push(sent.projectId, editOf(project, { deletedAt: new Date().toISOString() }))
  expect(await linksOf(sent)).toMatchObject([{ state: "revoked" }])
})

test("expiry returns the items to open though nobody opens the link", async () => {
  const sent = await linkedProject(user, { days: 1 })
  server.moveClock({ days: 1 })
  await server.runJobs()
  expect(await statusesOf(sent)).toEqual(["open", "open"])
})

test("an expired link cannot be extended", async () => {
  const sent = await linkedProject(user, { days: 1 })
  server.moveClock({ days: 1 })
  const problem = await problemOf(call(endpoints.extendLink, one(sent, { days: 7 })))
  expect(problem.code).toBe("link_inactive")
})

test("the items of a link that has just expired are sent again without a question", async () => {
  const sent = await linkedProject(user, { days: 1 })
  server.moveClock({ days: 1 })
  const { link } = await sendLink(user, { ...sent, linkId: randomUUID() })
  expect(link.itemCount).toBe(2)
})
