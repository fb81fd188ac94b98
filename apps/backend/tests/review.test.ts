import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf } from "./support/changes"
import { linkedProject, openLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const ACCEPT = { decision: "accepted" }
const RETURN = { decision: "returned", reason: "Grout is missing" }

async function submittedWork() {
  const sent = await linkedProject(user, { items: 1 })
  const { projectId } = sent
  const browser = await openLink(sent)
  const submissionId = await browser.submit(sent.itemIds[0], { note: "Done" })
  return {
    ...sent,
    browser,
    decide: (decision, by = user) =>
      by.api.call(endpoints.decideSubmission, { projectId, submissionId, ...decision }),
    records: async () => (await user.pull(projectId)).records,
  }
}

test("accepting closes the item and records who decided", async () => {
  const { decide, records } = await submittedWork()
  await decide(ACCEPT)
  expect(await records()).toMatchObject({
    items: [{ status: "accepted" }],
    submissions: [{ decision: "accepted", decidedBy: user.id }],
  })
})

test.for(["", "  no  "])("Acceptance 8: a return with the reason %j is refused", async (reason) => {
  const { decide } = await submittedWork()
  const { message } = await problemOf(decide({ ...RETURN, reason }))
  expect(message).toBe("Give a reason of at least 3 characters.")
})

test("Acceptance 8: a returned item shows its reason on the same link", async () => {
  const { decide, browser } = await submittedWork()
  await decide(RETURN)
  expect(await browser.items()).toMatchObject([
    { status: "returned", returnReason: "Grout is missing" },
  ])
})

test("returned work can be submitted again, and the first round stays", async () => {
  const { decide, browser, itemIds } = await submittedWork()
  await decide(RETURN)
  await browser.submit(itemIds[0], { note: "Grouted" })
  expect((await browser.items())[0]).toMatchObject({
    status: "awaiting_review",
    returnReason: null,
    rounds: [
      { note: "Done", reason: "Grout is missing" },
      { note: "Grouted", reason: null },
    ],
  })
})

test("one's own decision, repeated after a lost reply, succeeds", async () => {
  const { decide } = await submittedWork()
  await decide(RETURN)
  expect(await decide(RETURN)).toEqual({ ok: true })
})

test("a late repeat of a return does not touch the next round", async () => {
  const { decide, browser, itemIds, records } = await submittedWork()
  await decide(RETURN)
  await browser.submit(itemIds[0])
  await decide(RETURN)
  expect((await records()).items).toMatchObject([{ status: "awaiting_review" }])
})

test("a decision cannot be changed", async () => {
  const { decide } = await submittedWork()
  await decide(RETURN)
  expect(await problemOf(decide(ACCEPT))).toEqual({
    code: "conflict",
    message: "You already returned this work: “Grout is missing”",
  })
})

test("an edit made offline before a return does not undo it", async () => {
  const { decide, projectId, items, records } = await submittedWork()
  await decide(RETURN)
  await user.push(projectId, editOf(items[0], { notes: "White" }, { at: Date.now() - 60_000 }))
  expect((await records()).items).toMatchObject([{ status: "returned", notes: "White" }])
})

test("work can still be accepted after its link is revoked", async () => {
  const { decide, projectId, linkId, records } = await submittedWork()
  await user.api.call(endpoints.revokeLink, { projectId, linkId })
  await decide(ACCEPT)
  expect((await records()).items).toMatchObject([{ status: "accepted" }])
})

test("a stranger cannot decide", async () => {
  const { decide } = await submittedWork()
  expect((await problemOf(decide(ACCEPT, await signIn(server)))).code).toBe("forbidden")
})
