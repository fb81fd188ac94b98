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
