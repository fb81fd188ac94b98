import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { anonymousApi, newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const api = anonymousApi(server)

async function requestCode(email = newEmail()) {
  await api.call(endpoints.requestCode, { email })
  const code = server.inbox.codeFor(email)
  return { email, code, wrongCode: code === "000000" ? "111111" : "000000" }
}

test("the mailed code opens a session for its address", async () => {
  const user = await signIn(server, "maya@example.com")
  expect((await user.overview()).account.email).toBe("maya@example.com")
})

test("case and spaces in an address do not matter", async () => {
  const first = await signIn(server, "tom@example.com")
  await api.call(endpoints.requestCode, { email: "  Tom@Example.COM " })
  const code = server.inbox.codeFor("tom@example.com")
  const { account } = await api.call(endpoints.signIn, { email: "TOM@example.com", code })
  expect(account.id).toBe(first.id)
})

test("a code pasted with spaces works", async () => {
  const { email, code } = await requestCode()
  const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`
  expect((await api.call(endpoints.signIn, { email, code: pasted })).account.email).toBe(email)
})

test("a code works once, even when sent twice at the same time", async () => {
  const { email, code } = await requestCode()
  const tries = [1, 2].map(() => api.call(endpoints.signIn, { email, code }))
  const outcomes = (await Promise.allSettled(tries)).map((outcome) => outcome.status)
  expect(outcomes.toSorted()).toEqual(["fulfilled", "rejected"])
})

test("a code still works on the fifth try", async () => {
  const { email, code, wrongCode } = await requestCode()
  for (let i = 0; i < 4; i++)
    await problemOf(api.call(endpoints.signIn, { email, code: wrongCode }))
  expect((await api.call(endpoints.signIn, { email, code })).account.email).toBe(email)
})

test("five wrong tries end a code", async () => {
  const { email, code, wrongCode } = await requestCode()
  for (let i = 0; i < 5; i++)
    await problemOf(api.call(endpoints.signIn, { email, code: wrongCode }))
  expect((await problemOf(api.call(endpoints.signIn, { email, code }))).code).toBe("wrong_code")
})

test("a code ends after ten minutes", async () => {
  const { email, code } = await requestCode()
  server.moveClock({ minutes: 10 })
  expect((await problemOf(api.call(endpoints.signIn, { email, code }))).code).toBe("wrong_code")
})

test("the answer is the same whether or not an address has an account", async () => {
  const { email } = await signIn(server)
  expect(await api.call(endpoints.requestCode, { email })).toEqual({ ok: true })
  expect(await api.call(endpoints.requestCode, { email: newEmail() })).toEqual({ ok: true })
})

test("the sixth code in a row for one address is refused", async () => {
  const email = newEmail()
  for (let i = 0; i < 5; i++) await requestCode(email)
  expect(await problemOf(requestCode(email))).toMatchObject({
    code: "rate_limited",
    message: "Too many codes for this address. Try again in 15 minutes.",
  })
})

test("a malformed address is named in the error", async () => {
  expect(await problemOf(api.call(endpoints.requestCode, { email: "maya" }))).toEqual({
    code: "invalid",
    message: "Enter an e-mail address such as name@example.com.",
  })
})

test("an address that the mail server does not know is no outage", async () => {
  expect(await problemOf(requestCode("maya@example.invalid"))).toEqual({
    code: "invalid",
    message: "E-mail cannot be delivered to that address. Check its spelling.",
  })
})

test("the database holds neither a code nor a session token", async () => {
  const { token, email } = await signIn(server)
  const { code } = await requestCode(email)
  const stored = await server.context.db.query(
    "select token_hash as secret from sessions union all select code_hash from sign_in_codes",
  )
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${token}|${code}`))
})

test("signing out ends that session", async () => {
  const user = await signIn(server)
  await user.api.call(endpoints.signOut, {})
  expect((await problemOf(user.overview())).code).toBe("signed_out")
})

test("signing out leaves the other devices signed in", async () => {
  const phone = await signIn(server)
  const tablet = await signIn(server, phone.email)
  await phone.api.call(endpoints.signOut, {})
  expect((await tablet.overview()).account.id).toBe(phone.id)
})

test("the portal's session is a cookie that no script or other site can use", async () => {
  const { email, code } = await requestCode()
  const response = await fetch(`${server.url}/api/sessions/portal`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ email, code }),
  })
  expect(response.headers.get("Set-Cookie")).toMatch(
    /^fixvouch_session=.*HttpOnly; SameSite=Strict/,
  )
})
