// An id or a key of another project, sent through a project or a link that the caller does hold.
import { randomUUID } from "node:crypto"
import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf, newItem, newPhoto, newProject } from "./support/changes"
import { createCompany } from "./support/companies"
import { linkedProject, openLink, sendLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()

async function site() {
  const user = await signIn(server)
  const sent = await linkedProject(user)
  const [itemId, submittedId] = sent.itemIds
  const photoKey = await user.upload(sent.projectId)
  const photo = newPhoto(itemId, { remoteKey: photoKey })
  await user.push(sent.projectId, photo)

  const browser = await openLink(sent)
  const uploadId = randomUUID()
  const uploadKey = await browser.upload(itemId, undefined, uploadId)
  const submissionId = await browser.submit(submittedId)
  return { ...sent, user, browser, itemId, photo, photoKey, uploadId, uploadKey, submissionId }
}

const [own, other] = await Promise.all([site(), site()])
const { user, projectId } = own
const codeOf = async (call) => (await problemOf(call)).code

test.for([
  { type: "item", id: other.itemId, code: "not_found" },
  { type: "contractor", id: other.contractorId, code: "not_found" },
  { type: "photo", id: other.photo.id, code: "not_found" },
  { type: "project", id: other.projectId, code: "invalid" },
])("a push cannot delete someone else's $type", async ({ code, ...record }) => {
  const deletion = editOf(record, { deletedAt: new Date().toISOString() })
  expect((await user.push(projectId, deletion)).refusals).toMatchObject([{ code }])
})

test("the answer to a push does not hold someone else's record", async () => {
  const { records } = await user.push(projectId, editOf(other.photo, {}))
  expect(records.photos.map((photo) => photo.id)).toEqual([own.photo.id])
})

test("a new item with the id of someone else's leaves that one alone", async () => {
  await user.push(projectId, { ...newItem(9, { description: "Mine" }), id: other.itemIds[1] })
  const descriptions = (await other.browser.items()).map((item) => item.description)
  expect(descriptions).toEqual(["Cracked tile", "Cracked tile"])
})

test("a markup cannot name another project's file", async () => {
  const marking = editOf(own.photo, { markup: { marks: [], remoteKey: other.photoKey } })
  expect((await user.push(projectId, marking)).refusals).toMatchObject([{ code: "file_missing" }])
})

test("a push cannot make a project in someone else's company", async () => {
  const project = newProject({}, (await createCompany(server, other.user)).id)
  expect(await codeOf(user.push(project.id, project))).toBe("forbidden")
})

test("a link cannot go to another project's contractor", async () => {
  const link = { projectId, contractorId: other.contractorId, itemIds: [own.itemId] }
  expect(await codeOf(sendLink(user, link))).toBe("invalid")
})

test.for(["shareLinkAgain", "addLinkItems", "extendLink", "changeLinkPin", "revokeLink"])(
  "%s does not reach another project's link",
  async (name) => {
    const input = { projectId, linkId: other.linkId, itemIds: [own.itemId], days: 30, pin: null }
    expect(await codeOf(user.api.call({ ...endpoints }[name], input))).toBe("not_found")
  },
)

test("a decision does not reach another project's submission", async () => {
  const decision = { projectId, submissionId: other.submissionId, decision: "accepted" }
  expect(await codeOf(user.api.call(endpoints.decideSubmission, decision))).toBe("not_found")
})

test.for(["upload", "submit"])("a contractor cannot %s for another project's item", async (act) => {
  expect(await codeOf(own.browser[act](other.itemId))).toBe("not_found")
})

test.for([
  ["another project's photo", other.photoKey],
  ["another link's upload", other.uploadKey],
  ["the item's own before photo", own.photoKey],
])("a submission cannot name %s", async ([, key]) => {
  expect(await codeOf(own.browser.submit(own.itemId, { photoKeys: [key] }))).toBe("file_missing")
})

test("a contractor cannot remove another link's upload", async () => {
  const removal = { linkId: own.linkId, uploadId: other.uploadId }
  await own.browser.api.call(endpoints.removeUpload, removal)
  expect((await other.browser.items())[0].uploads).toHaveLength(1)
})
