import { randomUUID } from "node:crypto"
import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf, newPhoto } from "./support/changes"
import { contractorBrowser, linkedProject, openLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

async function visit(options?) {
  const sent = await linkedProject(user, options)
  const browser = await openLink(sent)
  const { projectId, linkId } = sent
  const records = async () => (await user.pull(projectId)).records
  const uploads = async () => (await browser.items())[0].uploads
  return { sent, projectId, linkId, itemId: sent.itemIds[0], browser, records, uploads }
}

test("opening a link says who sent it, for which site and until when", async () => {
  const sent = await linkedProject(user)
  expect(await contractorBrowser(sent).open()).toMatchObject({
    senderName: user.email,
    projectName: "Harbour View",
    contractorName: "Novak Tiling",
    expiresAt: sent.link.expiresAt,
  })
})

test("opening a long link gives the top of its list, and counts the rest", async () => {
  const sent = await linkedProject(user, { items: 120 })
  await user.push(sent.projectId, editOf(sent.items[119], { location: "Basement" }))
  const { items, counts, more } = await contractorBrowser(sent).open()
  expect([items.length, items.at(-1).location, counts.sent, more]).toEqual([
    50,
    "Basement",
    120,
    true,
  ])
})

test("an item shows a marked photo with its original, and a gap for one that is stuck", async () => {
  const { projectId, itemId, browser } = await visit()
  const [original, marked] = [await user.upload(projectId), await user.upload(projectId)]
  const markup = { marks: [], remoteKey: marked }
  await user.push(projectId, newPhoto(itemId, { remoteKey: original, markup }))
  await user.push(projectId, newPhoto(itemId))
  expect((await browser.items())[0].photos).toEqual([
    { key: marked, originalKey: original },
    { key: null, originalKey: null },
  ])
})

test("Acceptance 6: a submitted photo and note reach the manager as awaiting review", async () => {
  const { itemId, browser, records } = await visit({ items: 1 })
  const key = await browser.upload(itemId)
  const submissionId = await browser.submit(itemId, { note: "Tile replaced", photoKeys: [key] })
  expect(await records()).toMatchObject({
    items: [{ status: "awaiting_review" }],
    submissions: [{ note: "Tile replaced", contractorName: "Novak Tiling", decision: "pending" }],
    photos: [{ kind: "completion", remoteKey: key, submissionId }],
  })
})

test("a submission sent twice at once is made once, and both get an answer", async () => {
  const { itemId, browser, records } = await visit()
  const work = { submissionId: randomUUID(), photoKeys: [await browser.upload(itemId)] }
  await Promise.all([browser.submit(itemId, work), browser.submit(itemId, work)])
  expect(await records()).toMatchObject({ submissions: [{ itemId }], photos: [{ itemId }] })
})

test("a second browser is told that the item has been submitted", async () => {
  const { sent, itemId, browser } = await visit()
  await browser.submit(itemId)
  const { message } = await problemOf((await openLink(sent)).submit(itemId))
  expect(message).toBe("This item has already been submitted.")
})

test("a submission keeps the item as it stood", async () => {
  const { sent, projectId, itemId, browser, records } = await visit()
  await browser.submit(itemId)
  await user.push(projectId, editOf(sent.items[0], { description: "Retile the whole wall" }))
  expect((await records()).submissions[0].snapshot.description).toBe("Cracked tile")
})

test("a contractor's photo cannot be deleted through sync", async () => {
  const { projectId, itemId, browser, records } = await visit()
  await browser.submit(itemId, { photoKeys: [await browser.upload(itemId)] })
  const photo = { type: "photo", id: (await records()).photos[0].id }
  const pushed = await user.push(projectId, editOf(photo, { deletedAt: new Date().toISOString() }))
  expect(pushed.refusals).toMatchObject([{ code: "forbidden" }])
})

test("a note with NUL and half an emoji is stored as clean text", async () => {
  const { itemId, browser, records } = await visit()
  await browser.submit(itemId, { note: "Do\0ne \ud83d" })
  expect((await records()).submissions[0].note).toBe("Done \ufffd")
})

test("a submission cannot name a photo that was uploaded for another item", async () => {
  const { sent, itemId, browser } = await visit()
  const photoKeys = [await browser.upload(sent.itemIds[1])]
  expect((await problemOf(browser.submit(itemId, { photoKeys }))).code).toBe("file_missing")
})

test("of twelve photos sent at once, ten are kept and two are told why not", async () => {
  const { itemId, browser, uploads } = await visit()
  const outcomes = await Promise.allSettled(
    Array.from({ length: 12 }, () => browser.upload(itemId)),
  )
  const refusals = outcomes.flatMap((outcome) => outcome.reason?.message ?? [])
  expect(refusals).toEqual(Array(2).fill("An item can have at most 10 photos."))
  expect(await uploads()).toHaveLength(10)
})

test("an upload that is repeated after a lost reply is kept once", async () => {
  const { itemId, browser, uploads } = await visit()
  const id = randomUUID()
  const upload = () => browser.upload(itemId, undefined, id)
  const [key, ...repeats] = [...(await Promise.all([upload(), upload()])), await upload()]
  expect(repeats).toEqual([key, key])
  expect(await uploads()).toEqual([{ id, key }])
})

test("an upload can be removed until it is submitted", async () => {
  const { linkId, itemId, browser, uploads } = await visit()
  const uploadId = randomUUID()
  await browser.upload(itemId, undefined, uploadId)
  await browser.api.call(endpoints.removeUpload, { linkId, uploadId })
  expect(await uploads()).toEqual([])
})

test("removing a photo that has been submitted changes nothing", async () => {
  const { linkId, itemId, browser } = await visit()
  const uploadId = randomUUID()
  const key = await browser.upload(itemId, undefined, uploadId)
  await browser.submit(itemId, { photoKeys: [key] })
  await browser.api.call(endpoints.removeUpload, { linkId, uploadId })
  expect(await browser.photoStatus(key)).toBe(200)
})

test("a file that is not a photo takes up none of the ten places", async () => {
  const { itemId, browser, uploads } = await visit()
  await problemOf(browser.upload(itemId, Buffer.from("not a photo")))
  expect(await uploads()).toEqual([])
})

test("a link takes 5,000 photos a day", async () => {
  const { itemId, browser } = await visit()
  await browser.upload(itemId)
  await server.context.db.query("update rate_limits set points = 5000 where key like 'photos %'")
  const { message } = await problemOf(browser.upload(itemId))
  expect(message).toMatch(/^Too many photos through this link today\. Try again in /)
})

test("an unsubmitted upload outlives the sweep while its link is live", async () => {
  const { projectId, linkId, itemId, browser } = await visit({ days: 30 })
  const key = await browser.upload(itemId)
  server.moveClock({ days: 29 })
  await user.api.call(endpoints.extendLink, { projectId, linkId, days: 30 })
  server.moveClock({ days: 29 })
  await server.runJobs()
  expect(await browser.photoStatus(key)).toBe(200)
})

test("an unsubmitted upload is swept after its link has ended", async () => {
  const { itemId, browser } = await visit()
  const key = await browser.upload(itemId)
  server.moveClock({ days: 32 })
  await server.runJobs()
  expect(await server.context.db.query("select from media where key = $1", [key])).toEqual([])
})
