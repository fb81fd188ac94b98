import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { promisify } from "node:util"
import { endpoints } from "@fixvouch/api"
import { addDays } from "date-fns"
import { beforeEach, describe, expect, test } from "vitest"
import { newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

/** What the store knows, by receipt. */
const store = new Map()
const server = await serverForFile({
  async checkReceipt(receipt) {
    const purchase = store.get(receipt) ?? null
    if (purchase instanceof Error) throw purchase
    return purchase
  },
})
let user, receipt

beforeEach(async () => {
  user = await signIn(server)
  receipt = randomUUID()
  store.set(receipt, { subscriptionId: randomUUID(), endsAt: inDays(30), renews: true })
})

const inDays = (days) => addDays(server.context.now(), days)
const submit = ({ api }, text = receipt) => api.call(endpoints.submitReceipt, { receipt: text })
const account = async () => (await user.overview()).account

async function changeAtStore(changes) {
  Object.assign(store.get(receipt), changes)
  server.moveClock({ hours: 1 })
  await server.runJobs()
}

test("a receipt that the store confirms makes the user Pro", async () => {
  expect(await submit(user)).toMatchObject({
    isPro: true,
    proState: "renewing",
    proRenewsAt: store.get(receipt).endsAt.toISOString(),
  })
})

test("a receipt that the store does not know is refused", async () => {
  const problem = await problemOf(submit(user, "made up"))
  expect(problem.message).toBe("The store did not confirm this purchase.")
})

test("of two accounts that send receipts of one subscription at once, one gets it", async () => {
  const other = await signIn(server)
  store.set("a later receipt", store.get(receipt))
  const outcomes = await Promise.allSettled([submit(user), submit(other, "a later receipt")])
  expect(outcomes.filter(({ reason }) => reason?.problem.code === "conflict")).toHaveLength(1)
})

test("a deleted account's subscription can be restored to a new one", async () => {
  await submit(user)
  await user.api.call(endpoints.deleteAccount, { confirmation: "DELETE" })
  expect((await submit(await signIn(server))).isPro).toBe(true)
})

test("Pro ends when its period does", async () => {
  await submit(user)
  server.moveClock({ days: 31 })
  expect(await account()).toMatchObject({ isPro: false, proState: "expired" })
})

test("a renewal reaches the server without the app", async () => {
  await submit(user)
  await changeAtStore({ endsAt: inDays(60) })
  server.moveClock({ days: 45 })
  expect((await account()).isPro).toBe(true)
})

test("a cancelled subscription runs to the end of its period", async () => {
  await submit(user)
  await changeAtStore({ renews: false })
  expect(await account()).toMatchObject({ isPro: true, proState: "cancelled" })
})

test("a refund ends Pro", async () => {
  await submit(user)
  await changeAtStore({ endsAt: inDays(0), renews: false })
  expect((await account()).isPro).toBe(false)
})

test("an outage at the store asks the user to try again", async () => {
  store.set(receipt, new Error("timed out"))
  expect(await problemOf(submit(user))).toMatchObject({ code: "unavailable" })
})

test("a shorter purchase does not cut a grant short", async () => {
  await server.makePro(user.email)
  expect((await submit(user)).proRenewsAt).toBe("2100-01-01T00:00:00.000Z")
})

describe("npm run grant-pro", () => {
  const grant = (...words) =>
    promisify(execFile)(process.execPath, ["--import", "tsx", "src/grant-pro.ts", ...words], {
      cwd: new URL("..", import.meta.url),
      env: { ...process.env, DATABASE_URL: server.database.url },
    })

  test("gives Pro to an address that has yet to sign in", async () => {
    const email = newEmail()
    await grant(email.toUpperCase(), "2099-03-03")
    expect((await (await signIn(server, email)).overview()).account).toMatchObject({
      isPro: true,
      proState: "granted",
      proRenewsAt: "2099-03-03T12:00:00.000Z",
    })
  })

  test("with a past date ends a grant and leaves a purchase", async () => {
    await server.makePro(user.email)
    await submit(user)
    await grant(user.email, "2020-01-01")
    expect(await account()).toMatchObject({ isPro: true, proState: "renewing" })
  })

  test("says what is wrong with a date", async () => {
    await expect(grant(user.email, "3 March")).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("DATE must be a day such as 2027-03-31."),
    })
  })
})
