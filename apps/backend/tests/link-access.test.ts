import { randomUUID } from "node:crypto"
import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf, newItem, newPhoto } from "./support/changes"
import { contractorBrowser, linkedProject, openLink, sendLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const INACTIVE = { code: "link_inactive", message: "This link is no longer active." }
const withPin = () => linkedProject(user, { pin: "1234" })
const deletion = () => ({ deletedAt: new Date().toISOString() })
const revoke = ({ projectId, linkId }) => user.api.call(endpoints.revokeLink, { projectId, linkId })
const changePin = ({ projectId, linkId }, pin) =>
  user.api.call(endpoints.changeLinkPin, { projectId, linkId, pin })

async function guessWrong(sent, times) {
  const problems = []
  while (problems.length < times) problems.push(await problemOf(openLink(sent, "0000")))
  return problems
}

async function addPhoto({ projectId }, itemId) {
  const key = await user.upload(projectId)
  const photo = newPhoto(itemId, { remoteKey: key })
  await user.push(projectId, photo)
  return { key, photo }
}

test("before the PIN, the answer says nothing of the project", async () => {
  expect(await problemOf(openLink(await withPin()))).toEqual({
    code: "pin_needed",
    message: "Enter the PIN to open this link.",
  })
})

test("a wrong PIN says how many tries are left", async () => {
  const problems = await guessWrong(await withPin(), 4)
  expect(problems.at(-1).message).toBe("That PIN is wrong. You have 1 try left.")
})

test("Acceptance 5: the fifth wrong PIN locks the link for 15 minutes", async () => {
  expect((await guessWrong(await withPin(), 5)).at(-1)).toEqual({
    code: "link_locked",
    message: "Too many wrong PINs. Try again in 15 minutes.",
    retryAfterSeconds: 900,
  })
})

test("a locked link refuses the right PIN too", async () => {
  const sent = await withPin()
  await guessWrong(sent, 5)
  server.moveClock({ minutes: 13 })
  expect((await problemOf(openLink(sent, "1234"))).code).toBe("link_locked")
})

test("after 15 minutes there are five tries again", async () => {
  const sent = await withPin()
  await guessWrong(sent, 5)
  server.moveClock({ minutes: 15 })
  const codes = (await guessWrong(sent, 5)).map((problem) => problem.code)
  expect(codes).toEqual(["wrong_pin", "wrong_pin", "wrong_pin", "wrong_pin", "link_locked"])
})

test("the right PIN on the fifth try opens the link and clears the count", async () => {
  const sent = await withPin()
  await guessWrong(sent, 4)
  await openLink(sent, "1234")
  expect((await guessWrong(sent, 1))[0].message).toBe("That PIN is wrong. You have 4 tries left.")
})

test("50 guesses sent at once get five tries", async () => {
  const sent = await withPin()
  const guesses = Array.from({ length: 50 }, (_, index) => openLink(sent, String(5000 + index)))
  const codes = (await Promise.all(guesses.map(problemOf))).map((problem) => problem.code)
  expect(codes.sort()).toEqual([...Array(46).fill("link_locked"), ...Array(4).fill("wrong_pin")])
})

test("a link's addresses share one count of tries", async () => {
  const sent = await withPin()
  await guessWrong(sent, 4)
  const again = await user.api.call(endpoints.shareLinkAgain, sent)
  expect((await guessWrong(again, 1))[0].code).toBe("link_locked")
})

test("a stranger's guesses do not throw out a browser that gave the PIN", async () => {
  const sent = await withPin()
  const browser = await openLink(sent, "1234")
  await guessWrong(sent, 5)
  expect((await browser.open()).items).toHaveLength(2)
})

test("changing the PIN asks every browser again", async () => {
  const sent = await withPin()
  const browser = await openLink(sent, "1234")
  await changePin(sent, "567890")
  expect((await problemOf(browser.items())).code).toBe("pin_needed")
  expect((await problemOf(browser.open("1234"))).code).toBe("wrong_pin")
})

test("changing the PIN lifts a lock", async () => {
  const sent = await withPin()
  await guessWrong(sent, 5)
  await changePin(sent, "567890")
  expect((await contractorBrowser(sent).open("567890")).items).toHaveLength(2)
})

test("a link does not count as opened until the PIN is right", async () => {
  const { projectId, ...sent } = await withPin()
  await guessWrong(sent, 1)
  const [link] = await user.api.call(endpoints.listLinks, { projectId })
  expect(link.lastOpenedAt).toBeNull()
})

test("the cookie is kept from scripts and from other sites", async () => {
  const token = new URL((await linkedProject(user)).url).hash.slice(1)
  const response = await fetch(`${server.url}/api/visits`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Cookie: "fixvouch_visitor=planted" },
    body: JSON.stringify({ token }),
  })
  expect(response.headers.get("Set-Cookie")).toMatch(
    /^fixvouch_visitor=[\w-]{43};.* HttpOnly; SameSite=Strict$/,
  )
})

test("one cookie serves two links in one browser", async () => {
  const [first, second] = [await withPin(), await linkedProject(user)]
  const browser = await openLink(first, "1234")
  await browser.open(undefined, second)
  const items = await browser.api.call(endpoints.listVisitItems, { linkId: first.linkId })
  expect(items).toHaveLength(2)
})

test("opening one link does not open another", async () => {
  const { linkId } = await linkedProject(user)
  const browser = await openLink(await linkedProject(user))
  const problem = await problemOf(browser.api.call(endpoints.listVisitItems, { linkId }))
  expect(problem.code).toBe("pin_needed")
})

test("a link can be opened 1,000 times in 15 minutes", async () => {
  const browser = await openLink(await linkedProject(user))
  await server.context.db.query("update rate_limits set points = 999 where key like 'openings %'")
  await browser.open()
  expect((await problemOf(browser.open())).code).toBe("rate_limited")
})

test("an unknown token is no longer active", async () => {
  expect(await problemOf(openLink({ url: `${server.url}/link#nonsense` }))).toEqual(INACTIVE)
})

test.for([
  ["a revoked", revoke],
  ["an expired", () => server.moveClock({ days: 7 })],
])("%s link answers no request of a browser that had it open", async ([, end]) => {
  const sent = await linkedProject(user)
  const [itemId] = sent.itemIds
  const { key } = await addPhoto(sent, itemId)
  const browser = await openLink(sent)
  await end(sent)

  const calls = [browser.open(), browser.items(), browser.upload(itemId), browser.submit(itemId)]
  expect(await Promise.all(calls.map(problemOf))).toEqual([INACTIVE, INACTIVE, INACTIVE, INACTIVE])
  expect(await browser.photoStatus(key)).toBe(404)
})

test("a link shows its items' photos", async () => {
  const sent = await linkedProject(user)
  const { key } = await addPhoto(sent, sent.itemIds[0])
  expect(await (await openLink(sent)).photoStatus(key)).toBe(200)
})

test("a link does not reach the project's other items", async () => {
  const sent = await linkedProject(user)
  const other = newItem(3)
  await user.push(sent.projectId, other)
  const { key } = await addPhoto(sent, other.id)
  const browser = await openLink(sent)

  expect(await browser.photoStatus(key)).toBe(404)
  expect((await problemOf(browser.upload(other.id))).code).toBe("not_found")
  expect((await problemOf(browser.submit(other.id))).code).toBe("not_found")
})

test("a deleted item leaves the link with its photos", async () => {
  const sent = await linkedProject(user)
  const { key } = await addPhoto(sent, sent.itemIds[0])
  await user.push(sent.projectId, editOf(sent.items[0], deletion()))
  const browser = await openLink(sent)
  expect(await browser.items()).toMatchObject([{ number: 2 }])
  expect(await browser.photoStatus(key)).toBe(404)
})

test("a deleted photo is not served", async () => {
  const sent = await linkedProject(user)
  const { key, photo } = await addPhoto(sent, sent.itemIds[0])
  await user.push(sent.projectId, editOf(photo, deletion()))
  expect(await (await openLink(sent)).photoStatus(key)).toBe(404)
})

test("what was uploaded through one link does not follow the item to the next", async () => {
  const sent = await linkedProject(user, { items: 1 })
  const key = await (await openLink(sent)).upload(sent.itemIds[0])
  const next = await sendLink(user, { ...sent, linkId: randomUUID(), confirmed: true })
  expect(await (await openLink(next)).photoStatus(key)).toBe(404)
})

test("a browser with a portal session and a link sees the photos of both", async () => {
  const sent = await linkedProject(user)
  const { key } = await addPhoto(sent, sent.itemIds[0])
  const builder = await signIn(server)
  const ownKey = await builder.upload(await builder.createProject())
  const browser = await openLink(sent)
  browser.headers.Cookie += `; fixvouch_session=${builder.token}`
  expect([await browser.photoStatus(key), await browser.photoStatus(ownKey)]).toEqual([200, 200])
})
