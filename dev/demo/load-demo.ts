import { endpoints } from "@fixvouch/api"
import { addYears } from "date-fns"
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
import { type DemoClock, demoClock } from "./demo-clock"
import { HARBOUR_VIEW, HOUSE } from "./handover"
import { LOGINS } from "./logins"
import { recordWalk } from "./record-walk"
import { runHandover } from "./run-handover"

type Reachable = Parameters<typeof signIn>[0]

/**
 * Fills an empty database. It goes through the API of a server whose clock starts in the past,
 * so the demo obeys every rule and has a history.
 */
export async function loadDemoOnce(variables: Record<string, string>): Promise<void> {
  const clock = demoClock()
  const inbox = await startInbox()
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`
  const settings = { ...readSettings(variables), SMTP_URL: inbox.url, PUBLIC_URL: url, PORT: port }
  const server = await startServer(settings, {
    log: pino({ level: "warn" }),
    now: clock.now,
    checkReceipt: checkFakeReceipt,
  })

  try {
    const users = await server.context.db.query("select from users limit 1")
    if (users.length > 0) return
    console.log("Loading the demo data…")
    await loadDemo({ url, inbox }, server.context, clock)
  } finally {
    await server.stop()
    await inbox.stop()
  }
}

async function loadDemo(server: Reachable, context: Context, clock: DemoClock) {
  const admin = await signUp(server, LOGINS.admin)
  await grantPro(context, admin.email, addYears(new Date(), 1))
  const company = await createCompany(server, admin, "Keel Construction")
  const branding = { name: "Keel Construction", color: "#1e3a5f", logoKey: null }
  await admin.api.call(endpoints.saveBranding, { ownerId: company.id, ...branding })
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
  clock.moveOn({ days: 1, toHour: 8.25 })
  await runHandover({ sender: admin, reviewer: manager }, items, clock)
}

async function signUp(server: Reachable, { email, name }: { email: string; name: string }) {
  const user = await signIn(server, email)
  await user.api.call(endpoints.updateAccount, { displayName: name })
  return user
}
