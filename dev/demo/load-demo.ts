import { endpoints } from "@fixvouch/api"
import { addYears, milliseconds } from "date-fns"
import { pino } from "pino"
import { grantPro } from "../../apps/backend/src/billing/operations"
import type { Context } from "../../apps/backend/src/context"
import { startServer } from "../../apps/backend/src/server"
import { readSettings } from "../../apps/backend/src/settings"
import { createCompany } from "../../apps/backend/tests/support/companies"
import { freePort } from "../../apps/backend/tests/support/environment"
import { startInbox } from "../../apps/backend/tests/support/inbox"
import { signIn } from "../../apps/backend/tests/support/users"
import { checkFakeReceipt } from "../billing/fake-receipt"
import { HARBOUR_VIEW, HOUSE } from "./handover"
import { LOGINS } from "./logins"
import { recordWalk } from "./record-walk"
import { runHandover } from "./run-handover"

type Reachable = Parameters<typeof signIn>[0]

/**
 * Fills an empty database. It goes through the API of a server whose clock starts twelve days ago,
 * so the demo obeys every rule and has a history.
 */
export async function loadDemoOnce(variables: Record<string, string>): Promise<void> {
  let daysAgo = 12
  const inbox = await startInbox()
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`
  const settings = { ...readSettings(variables), SMTP_URL: inbox.url, PUBLIC_URL: url, PORT: port }
  const server = await startServer(settings, {
    log: pino({ level: "warn" }),
    now: () => new Date(Date.now() - milliseconds({ days: daysAgo })),
    checkReceipt: checkFakeReceipt,
  })

  try {
    const users = await server.context.db.query("select from users limit 1")
    if (users.length > 0) return
    console.log("Loading the demo data…")
    await loadDemo({ url, inbox }, server.context, (days) => (daysAgo -= days))
  } finally {
    await server.stop()
    await inbox.stop()
  }
}

async function loadDemo(server: Reachable, context: Context, passDays: (days: number) => void) {
  const admin = await signUp(server, LOGINS.admin)
  await grantPro(context, admin.email, addYears(new Date(), 1))
  const company = await createCompany(server, admin, "Keel Construction")
  const manager = await company.add("manager", await signUp(server, LOGINS.manager))
  await company.add("viewer", await signUp(server, LOGINS.viewer))

  const free = await signUp(server, LOGINS.free)
  await recordWalk(
    free,
    { name: "Loft conversion", siteDescription: "8 Orchard Row" },
    HOUSE.slice(0, 1),
  )
  await recordWalk(free, { name: "Café fit-out", siteDescription: "2 Market Street" }, [])
  await recordWalk(free, { name: "Garden room", siteDescription: null }, [])
  await recordWalk(admin, { name: "Mill Lane house", siteDescription: "27 Mill Lane, Bath" }, HOUSE)

  const flats = { name: "Harbour View, Block A", siteDescription: "14 Quay Road, Bristol" }
  const items = await recordWalk(admin, { ...flats, companyId: company.id }, HARBOUR_VIEW)
  passDays(1)
  await runHandover({ sender: admin, reviewer: manager }, items, passDays)
}

async function signUp(server: Reachable, { email, name }: { email: string; name: string }) {
  const user = await signIn(server, email)
  await user.api.call(endpoints.updateAccount, { displayName: name })
  return user
}
