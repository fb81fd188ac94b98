import { spawn } from "node:child_process"
import { once } from "node:events"
import path from "node:path"
import { expect, test } from "@playwright/test"
import { createEnvironment, freePort } from "../../apps/backend/tests/support/environment"
import { control, field } from "../browser/support/preview"

const ROOT = path.join(import.meta.dirname, "../..")
// With a cold cache, Metro takes minutes on a small machine.
const SLOW = { timeout: 600_000 }

function runDev(variables) {
  const env = { ...process.env, ...variables }
  const command = spawn("npm", ["run", "dev"], { cwd: ROOT, env, detached: true })
  let output = ""
  for (const stream of [command.stdout, command.stderr])
    stream.on("data", (text) => (output += text))
  const ended = once(command, "close")
  return {
    output: () => output,
    ended,
    /** A terminal signals the whole process group. */
    pressCtrlC: () => command.stdout.readable && process.kill(-Number(command.pid), "SIGINT"),
  }
}

test("with no database to reach, it stops and says what to set", async () => {
  const dev = runDev({ DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none` })

  expect(await dev.ended).toEqual([1, null])
  expect(dev.output()).toContain("set DATABASE_URL")
})

test.describe.serial("with a database", () => {
  test.describe.configure(SLOW)
  let environment, ports, dev

  test.beforeAll(async () => {
    environment = await createEnvironment()
    ports = { PORT: environment.variables.PORT }
    for (const name of ["EXPO_PORT", "INBOX_PORT", "SMTP_PORT"]) ports[name] = await freePort()
    dev = runDev({ ...environment.variables, ...ports })
  })

  test.afterAll(async () => {
    dev.pressCtrlC()
    await dev.ended
    await environment.remove()
  })

  test("it prints the test logins", async () => {
    await expect.poll(dev.output, SLOW).toContain("maya@fixvouch.test")
  })

  test("a test login opens the demo handover, with the code from the inbox", async ({ page }) => {
    await page.goto(`http://localhost:${ports.EXPO_PORT}`)
    await control(page, "Open menu").click()
    await control(page, "Sign in").click()
    await field(page, "E-mail address").fill("ana@fixvouch.test")
    await control(page, "Send code").click()
    await field(page, "Code").waitFor()

    const inbox = await fetch(`http://127.0.0.1:${ports.INBOX_PORT}/api/email`)
    const mail = (await inbox.json()).find(({ to }) => to[0].address === "ana@fixvouch.test")
    await field(page, "Code").fill(mail.text.match(/\d{6}/)[0])
    await page.getByRole("tab", { name: "Company projects" }).click()

    await expect(control(page, /Harbour View.*12 open of 18/)).toBeVisible()
  })

  test("Ctrl-C ends all of it", async () => {
    dev.pressCtrlC()
    await dev.ended

    for (const port of [ports.PORT, ports.EXPO_PORT, ports.INBOX_PORT]) {
      await expect(fetch(`http://127.0.0.1:${port}`)).rejects.toThrow("fetch failed")
    }
  })
})
