import { newItem } from "../../../apps/backend/tests/support/changes"
import { createCompany } from "../../../apps/backend/tests/support/companies"
import type { TestServer } from "../../../apps/backend/tests/support/test-server"
import { signIn, type TestUser } from "../../../apps/backend/tests/support/users"
import { startPhone } from "./phone"

/** A phone of the user's, on the server's clock. */
export async function phoneOf(server: Pick<TestServer, "url" | "context">, user: TestUser) {
  const { account } = await user.overview()
  return startPhone({ url: server.url, token: user.token, account, now: server.context.now })
}

/** A new user whose phone has a project with one item, all sent. */
export async function syncedSite(server: TestServer) {
  const user = await signIn(server)
  const phone = await phoneOf(server, user)
  const projectId = await phone.createProject()
  const itemId = await phone.addItem(projectId)
  await phone.sync.sendAll()
  const onServer = async () => (await user.pull(projectId)).records
  return { user, phone, projectId, itemId, onServer }
}

/** A company's project with one item, on a manager's phone. */
export async function companySite(server: TestServer) {
  const admin = await signIn(server)
  const company = await createCompany(server, admin)
  const manager = await company.add("manager")
  const projectId = await company.createProject(newItem(1, { description: "A colleague's item" }))
  const phone = await phoneOf(server, manager)
  await phone.sync.sendAll()
  return { admin, company, manager, phone, projectId }
}
