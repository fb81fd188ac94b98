import { randomUUID } from "node:crypto"
import { createApi, endpoints } from "@fixvouch/api"
import axios from "axios"
import { newProject } from "./changes"
import { jpeg } from "./images"
import type { TestServer } from "./test-server"

type Reachable = Pick<TestServer, "url" | "inbox">

export function anonymousApi({ url }: Pick<Reachable, "url">) {
  return createApi({ http: axios.create({ baseURL: url, proxy: false }) })
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`
}

export type TestUser = Awaited<ReturnType<typeof signIn>>

/** Signs in by e-mail code. Each call is another device, and by default another user. */
export async function signIn(server: Reachable, email = newEmail()) {
  const anonymous = anonymousApi(server)
  await anonymous.call(endpoints.requestCode, { email })
  const code = server.inbox.codeFor(email)
  const { token, account } = await anonymous.call(endpoints.signIn, { email, code })

  const api = createApi({ http: axios.create({ baseURL: server.url, proxy: false }), token })
  const deviceId = randomUUID()
  const push = (projectId: string, ...changes: { id: string }[]) =>
    api.call(endpoints.push, { projectId, deviceId, sentAt: Date.now(), changes })

  return {
    id: account.id,
    email,
    token,
    api,
    push,
    pull: (projectId: string, cursor?: string) => api.call(endpoints.pull, { projectId, cursor }),
    overview: () => api.call(endpoints.getOverview, {}),
    /** Makes a personal project with these records, and returns its id. */
    async createProject(...changes: { id: string }[]) {
      const project = newProject()
      await push(project.id, project, ...changes)
      return project.id
    },
    /** Uploads a photo's file, and returns its key. */
    async upload(projectId: string) {
      return (await api.uploadImage({ projectId }, await jpeg())).remoteKey
    },
  }
}
