import { endpoints } from "@fixvouch/api"
import { expect, onTestFinished, test } from "vitest"
import { newContractor, newItem } from "./support/changes"
import { createCompany } from "./support/companies"
import { contractorBrowser, linkedProject, openLink, sendLink } from "./support/contractor"
import { startInbox } from "./support/inbox"
import { newEmail, signIn } from "./support/users"
import { serverForFile } from "./support/vitest"

const server = await serverForFile()

const PIN = "907153"
const mailsTo = (email, inbox = server.inbox) =>
  inbox.mailsTo(email).filter((mail) => /submission|returned/.test(mail.subject))
const subjectsTo = (email, inbox?) => mailsTo(email, inbox).map((mail) => mail.subject)

async function after(duration) {
  server.moveClock(duration)
  await server.runJobs()
}

async function site() {
  const user = await signIn(server)
  const contactEmail = newEmail()
  const sent = await linkedProject(user, { items: 3, pin: PIN, contractor: { contactEmail } })
  const browser = await openLink(sent, PIN)
  const submit = (index) => browser.submit(sent.itemIds[index])

  async function submitAndReturn(index, reason = "Grout is missing") {
    const decision = { submissionId: await submit(index), decision: "returned", reason }
    await user.api.call(endpoints.decideSubmission, { projectId: sent.projectId, ...decision })
  }
  return { user, contactEmail, sent, submit, submitAndReturn }
}

test("the link's sender hears which work is waiting", async () => {
  const { user, submit } = await site()
  await submit(0)
  await after({ minutes: 1 })
  expect(mailsTo(user.email)).toMatchObject([
    { text: expect.stringContaining("#1 Cracked tile (Level 2, Bathroom 3), from Novak Tiling") },
  ])
})

test("further submissions wait for the hour, and come as one mail", async () => {
  const { user, submit } = await site()
  await submit(0)
  await after({ minutes: 1 })
  await submit(1)
  await after({ minutes: 30 })
  await submit(2)
  await after({ minutes: 30 })
  expect(subjectsTo(user.email)).toEqual([
    "1 new submission to review",
    "2 new submissions to review",
  ])
})

test("a sender who has turned the mails off gets none", async () => {
  const { user, submit } = await site()
  await user.api.call(endpoints.updateAccount, { submissionEmails: false })
  await submit(0)
  await after({ minutes: 1 })
  expect(mailsTo(user.email)).toEqual([])
})

test("a sender who has left the company hears nothing more of its projects", async () => {
  const company = await createCompany(server, await signIn(server))
  const manager = await company.add("manager")
  const [contractor, item] = [newContractor(), newItem(1)]
  const projectId = await company.createProject(contractor, item)
  const sent = await sendLink(manager, {
    projectId,
    contractorId: contractor.id,
    itemIds: [item.id],
  })
  await company.remove(manager, false)

  await (await openLink(sent)).submit(item.id)
  await after({ minutes: 1 })
  expect(mailsTo(manager.email)).toEqual([])
})

test("returns made in one sitting reach the contractor as one mail", async () => {
  const { contactEmail, submitAndReturn } = await site()
  await submitAndReturn(0)
  await after({ minutes: 2 })
  await submitAndReturn(1, "Wrong colour")
  await after({ minutes: 5 })
  await after({ minutes: 5 })
  expect(mailsTo(contactEmail)).toMatchObject([
    {
      subject: "Harbour View: 2 items returned",
      text: expect.stringMatching(/#1 .*\nReason: Grout is missing\n\n#2 .*\nReason: Wrong colour/),
    },
  ])
})

test("the contractor's mail has a working address and not the PIN", async () => {
  const { contactEmail, sent, submitAndReturn } = await site()
  await submitAndReturn(0)
  await after({ minutes: 5 })

  const [{ text }] = mailsTo(contactEmail)
  const [url] = text.match(/http\S+/)
  expect((await contractorBrowser({ url }).open(PIN)).linkId).toBe(sent.linkId)
  expect(text).not.toContain(PIN)
})

test("after a revoke, the contractor's mail has no address", async () => {
  const { user, contactEmail, sent, submitAndReturn } = await site()
  await submitAndReturn(0)
  await user.api.call(endpoints.revokeLink, { projectId: sent.projectId, linkId: sent.linkId })
  await after({ minutes: 5 })
  expect(mailsTo(contactEmail)[0].text).toMatch(/missing\n\nAsk the site manager for a new link/)
})

test("a return that he has already answered is not mailed", async () => {
  const { contactEmail, submit, submitAndReturn } = await site()
  await submitAndReturn(0)
  await submit(0)
  await after({ minutes: 5 })
  expect(mailsTo(contactEmail)).toEqual([])
})

test("an item that is returned twice is in the mail once", async () => {
  const { contactEmail, submitAndReturn } = await site()
  await submitAndReturn(0)
  await submitAndReturn(0)
  await after({ minutes: 5 })
  expect(subjectsTo(contactEmail)).toEqual(["Harbour View: 1 item returned"])
})

test("both mails go out once the mail server is back", async () => {
  const { user, contactEmail, submit, submitAndReturn } = await site()
  await server.inbox.stop()
  await submitAndReturn(0)
  await submit(1)
  await after({ minutes: 5 })

  const inbox = await startInbox(server.inbox.port)
  onTestFinished(inbox.stop)
  await after({ minutes: 5 })
  expect(subjectsTo(user.email, inbox)).toEqual(["1 new submission to review"])
  expect(subjectsTo(contactEmail, inbox)).toEqual(["Harbour View: 1 item returned"])
})
