import { endpoints } from "@fixvouch/api"
import { milliseconds } from "date-fns"
import { newContractor, newItems } from "../../../apps/backend/tests/support/changes"
import { startTestServer } from "../../../apps/backend/tests/support/test-server"
import { signIn } from "../../../apps/backend/tests/support/users"
import { startPhone } from "../support/phone"

export const DAY = milliseconds({ days: 1 })

type Stage = Awaited<ReturnType<typeof startStage>>
export type World = Awaited<ReturnType<typeof createWorld>>

/** The real backend on a clock that moves only between steps, so that "later" is exact. */
export async function startStage() {
  const clock = { ms: Date.now() }
  return { clock, server: await startTestServer({ now: () => new Date(clock.ms) }) }
}

/** One project on three phones: one with the right time, one a day fast and one a day slow. */
export async function createWorld({ server, clock }: Stage) {
  // A long soak signs in more often than one network may.
  await server.context.db.query("delete from rate_limits")
  const user = await signIn(server)
  await server.makePro(user.email)
  const contractors = [newContractor(), newContractor({ name: "Harbour Joinery" })]
  const items = newItems(3)
  const projectId = await user.createProject(...contractors, ...items)

  const { account } = await user.api.call(endpoints.getOverview, {})
  const phones = await Promise.all(
    [0, DAY, -DAY].map(async (wrongBy) => {
      const now = () => new Date(clock.ms + wrongBy)
      const phone = await startPhone({ url: server.url, token: user.token, account, now })
      await phone.sync.records()
      return phone
    }),
  )

  const links: { url: string; link: { id: string } }[] = []
  /** By record id: for each field, the last value that any phone saved. */
  const lastSaved = new Map<string, object>(items.map(({ id }) => [id, {}]))
  return {
    server,
    clock,
    user,
    projectId,
    phones,
    links,
    lastSaved,
    contractorIds: contractors.map(({ id }) => id),
    noteSaved: (id: string, values: object) =>
      lastSaved.set(id, { ...lastSaved.get(id), ...values }),
    onServer: async () => (await user.pull(projectId)).records,
    /** Pushes that reached the server, and that the network may deliver once more. */
    echoes: new Array<() => Promise<unknown>>(),
  }
}
