import { checkFakeReceipt } from "../../../../dev/billing/fake-receipt"

/** The backend's own test helpers: `signIn`, `newItem`, `jpeg` and the rest of backend.mts. */
export let backend

/** The real server, with a database and an SMTP inbox for this test file alone. */
export let server

beforeAll(async () => {
  backend = await globalThis.loadBackend()
  server = await backend.startTestServer({ checkReceipt: checkFakeReceipt })
})

afterAll(() => server.stop())
