// A company's project with one of everything, and every kind of caller that might reach for it.
import { randomUUID } from "node:crypto"
import { endpoints } from "@fixvouch/api"
import { newContractor, newItems, newPhoto } from "./changes"
import { createCompany } from "./companies"
import { contractorBrowser, linkedProject, openLink, sendLink } from "./contractor"
import type { TestServer } from "./test-server"
import { signIn } from "./users"

export const PIN = "4821"

export type AccessSite = Awaited<ReturnType<typeof createAccessSite>>

export async function createAccessSite(server: TestServer) {
  const [stranger, invited, viewer, manager, admin, removed, deleted, otherAdmin] =
    await Promise.all(Array.from({ length: 8 }, () => signIn(server)))
  const people = { stranger, invited, viewer, manager, admin, removed, deleted }

  await server.makePro(admin.email)
  const company = await createCompany(server, admin)
  const invitationId = await company.invite(invited.email, "admin")
  await company.add("viewer", viewer)
  await company.add("manager", manager)
  for (const member of [removed, deleted, otherAdmin]) await company.add("admin", member)

  const contractor = newContractor()
  const items = newItems(3)
  const [itemId, submittedId, openItemId] = items.map((item) => item.id)
  const projectId = await company.createProject(contractor, ...items)
  const key = await admin.upload(projectId)
  await admin.push(projectId, newPhoto(itemId, { remoteKey: key }))

  const itemIds = [itemId, submittedId]
  const link = await sendLink(admin, { projectId, contractorId: contractor.id, itemIds, pin: PIN })
  const browser = await openLink(link, PIN)
  const uploadId = randomUUID()
  await browser.upload(itemId, undefined, uploadId)
  const submissionId = await browser.submit(submittedId)

  await company.remove(removed)
  await deleted.api.call(endpoints.deleteAccount, { confirmation: "DELETE" })
  const email = "newcomer@example.com"
  await stranger.api.call(endpoints.requestCode, { email })

  const linkId = link.link.id
  return {
    people,
    browser,
    otherBrowser: await openLink(await linkedProject(stranger)),
    /** What stands for each parameter in a route's path. */
    params: {
      ...(await company.keyOf(otherAdmin)),
      projectId,
      linkId,
      submissionId,
      invitationId,
      uploadId,
      key,
      ownerId: company.id,
      size: "thumb",
    },
    itemId,
    openItemId,
    contractorId: contractor.id,
    personalProjectId: await manager.createProject(),
    token: new URL(link.url).hash.slice(1),
    newcomer: { email, code: server.inbox.codeFor(email) },
    revokeLink: () => admin.api.call(endpoints.revokeLink, { projectId, linkId }),
    lockLink: () =>
      Promise.allSettled(Array.from({ length: 5 }, () => contractorBrowser(link).open("0000"))),
  }
}
