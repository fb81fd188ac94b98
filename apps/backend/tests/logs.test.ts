import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { linkedProject, openLink } from "./support/contractor"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const purchase = { subscriptionId: "1", endsAt: new Date("2100-01-01"), renews: true }
const server = await serverForFile({ checkReceipt: async () => purchase })
const user = await signIn(server)
const log = () => server.logLines.join("")

test("the log holds no address, code, session, link token or cookie", async () => {
  const sent = await linkedProject(user)
  const browser = await openLink(sent)
  await browser.submit(sent.itemIds[0])
  // Some chat apps escape the # of a link, and the token then reaches the server.
  await fetch(sent.url.replace("#", "%23"))
  await user.overview()

  expect(log()).toContain('"path":"/link"')
  expect(log()).not.toMatch(new RegExp(`(?<!"pid":)\\b${server.inbox.codeFor(user.email)}\\b`))
  const tokens = [user.token, sent.url.split("#")[1], browser.headers.Cookie.split("=")[1]]
  for (const secret of [user.email, ...tokens]) expect(log()).not.toContain(secret)
})

test("a statement that fails is logged without its values", async () => {
  await server.context.db.query("alter table subscriptions add constraint broken check (false)")
  await problemOf(user.api.call(endpoints.submitReceipt, { receipt: "secret-receipt" }))

  expect(log()).toContain("violates check constraint")
  expect(log()).not.toContain("secret-receipt")
})
