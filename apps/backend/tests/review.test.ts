import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf, newContractor, newItem } from "./support/changes"
import { createCompany } from "./support/companies"
import { openLink, sendLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)
const company = await createCompany(server, user)

const ACCEPT = { decision: "accepted" }
const RETURN = { decision: "returned", reason: "Grout is missing" }

async function submittedWork() {
  const [contractor, item] = [newContractor(), newItem(1)]
  const projectId = await company.createProject(contractor, item)
  const sent = await sendLink(user, { projectId, contractorId: contractor.id, itemIds: [item.id] })
  const browser = await openLink(sent)
  const submissionId = await browser.submit(item.id, { note: "Done" })
  return {
    projectId,
    linkId: sent.link.id,
    item,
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
  const { decide, browser, item } = await submittedWork()
  await decide(RETURN)
  await browser.submit(item.id, { note: "Grouted" })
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
  const { decide, browser, item, records } = await submittedWork()
  await decide(RETURN)
  await browser.submit(item.id)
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
  const { decide, projectId, item, records } = await submittedWork()
  await decide(RETURN)
  await user.push(projectId, editOf(item, { notes: "White" }, { at: Date.now() - 60_000 }))
  expect((await records()).items).toMatchObject([{ status: "returned", notes: "White" }])
})

test("work that has gone to another contractor is not returned to the first", async () => {
  const { projectId, item, browser, decide } = await submittedWork()
  const plumber = newContractor({ name: "Flow Plumbing" })
  await user.push(projectId, plumber, editOf(item, { contractorId: plumber.id }))
  await decide(RETURN)
  expect(await browser.items()).toEqual([])
})

test("returned work leaves its link if it went to another contractor offline before", async () => {
  const { projectId, item, browser, decide, records } = await submittedWork()
  const plumber = newContractor({ name: "Flow Plumbing" })
  const timing = { at: Date.now() - 60_000, seen: (await records()).project.version }
  await decide(RETURN)
  await user.push(projectId, plumber, editOf(item, { contractorId: plumber.id }, timing))
  expect(await browser.items()).toEqual([])
})

test("work can still be accepted after its link is revoked", async () => {
  const { decide, projectId, linkId, records } = await submittedWork()
  await user.api.call(endpoints.revokeLink, { projectId, linkId })
  await decide(ACCEPT)
  expect((await records()).items).toMatchObject([{ status: "accepted" }])
})

test("of two managers who decide at once, one wins and the other is told who did what", async () => {
  const { decide, records } = await submittedWork()
  const colleague = await company.add("manager")
  const outcomes = await Promise.allSettled([decide(ACCEPT), decide(RETURN, colleague)])

  const told = {
    accepted: `${user.email} already accepted this work.`,
    returned: `${colleague.email} already returned this work: “Grout is missing”`,
  }
  const { status } = (await records()).items[0]
  expect(outcomes.flatMap((outcome) => outcome.reason?.message ?? [])).toEqual([told[status]])
})

test("a viewer cannot decide", async () => {
  const { decide } = await submittedWork()
  expect((await problemOf(decide(ACCEPT, await company.add("viewer")))).code).toBe("forbidden")
})
