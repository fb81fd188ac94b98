import { gzipSync } from "node:zlib"
import { endpoints } from "@fixvouch/api"
import { expect } from "@playwright/test"
import { editOf, newPhoto } from "../../apps/backend/tests/support/changes"
import { enterPin, press, sentLink, startAnswer, test, uploadedPhotos } from "./support/contractor"
import { photoFile } from "./support/photo-file"
import { axeViolations } from "./support/test"

async function lock(page) {
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterPin(page, "0000")
    await page.getByText(`That PIN is wrong. You have ${left} left.`).waitFor()
  }
  await enterPin(page, "0000")
  await page.getByText("This link is locked").waitFor()
}

test("Acceptance 4: the PIN opens both items, with photos and locations", async ({
  page,
  server,
}) => {
  const { url, manager, projectId, items } = await sentLink(server, {
    items: 2,
    pin: "1234",
    days: 7,
  })
  await manager.push(
    projectId,
    editOf(items[1], { location: "Level 3, Kitchen" }),
    newPhoto(items[0].id, { remoteKey: await manager.upload(projectId) }),
    newPhoto(items[1].id, { remoteKey: await manager.upload(projectId) }),
  )

  await page.goto(url)
  await enterPin(page, "1234")

  await expect(page.locator("h3, h4")).toHaveText([
    "Level 2, Bathroom 3",
    "#1 Cracked tile",
    "Level 3, Kitchen",
    "#2 Cracked tile",
  ])
  await expect(page.locator("li img").nth(0)).toHaveJSProperty("naturalWidth", 320)
  await expect(page.locator("li img").nth(1)).toHaveJSProperty("naturalWidth", 320)
})

test("before the PIN, the page holds nothing of the project", async ({ page, server }) => {
  await page.goto((await sentLink(server, { pin: "1234" })).url)
  await page.getByLabel("PIN").waitFor()
  expect(await page.content()).not.toMatch(/Harbour View|Novak|Cracked tile/)
})

test("the PIN is not asked for again after a reload", async ({ page, server }) => {
  await page.goto((await sentLink(server, { pin: "1234" })).url)
  await enterPin(page, "1234")
  await page.getByText("Cracked tile").waitFor()
  await page.reload()
  await expect(page.getByText("Cracked tile")).toBeVisible()
})

test("Acceptance 5: five wrong PINs lock the page for 15 minutes", async ({ page, server }) => {
  await page.goto((await sentLink(server, { pin: "1234" })).url)
  await lock(page)
  await page.reload()
  await expect(page.getByRole("timer")).toHaveText(/^(15:00|14:\d\d)$/)
})

test("when the lock runs out, the page asks for the PIN again", async ({ page, server }) => {
  await page.clock.install()
  await page.goto((await sentLink(server, { pin: "1234" })).url)
  await lock(page)
  await expect(page.getByRole("timer")).toHaveText(/^14:/)
  server.moveClock({ minutes: 15 })
  await page.clock.fastForward("15:00")
  await enterPin(page, "1234")
  await expect(page.getByText("Cracked tile")).toBeVisible()
})

test("a changed PIN is asked for, and the photo under way then goes up", async ({
  page,
  server,
}) => {
  const sent = await startAnswer(page, server)
  await sent.changePin("5678")
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await enterPin(page, "5678")
  await expect(uploadedPhotos(page)).toHaveCount(1)
})

test("a browser that has lost its cookie carries on by itself", async ({
  page,
  context,
  server,
}) => {
  await startAnswer(page, server)
  await context.clearCookies()
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await expect(uploadedPhotos(page)).toHaveCount(1)
})

test("Acceptance 9: a revoked link is no longer active, and its item is open", async ({
  page,
  server,
}) => {
  const sent = await startAnswer(page, server)
  await sent.revoke()
  await page.reload()
  await expect(page.getByRole("heading")).toHaveText("This link is no longer active.")
  expect((await sent.records()).items).toMatchObject([{ status: "open" }])
})

test("an answer that comes after a revoke is said not to be sent", async ({ page, server }) => {
  await (await startAnswer(page, server)).revoke()
  await press(page, "Submit")
  await press(page, "Submit anyway")
  await expect(page.getByText("Your answer to #1 was not sent.")).toBeVisible()
})

test("an address without its token is no longer active", async ({ page }) => {
  await page.goto("/link")
  await expect(page.getByRole("heading")).toHaveText("This link is no longer active.")
})

test("a second link opened in the same tab shows its own items", async ({ page, server }) => {
  await startAnswer(page, server)
  await page.goto((await sentLink(server, { items: 3 })).url)
  await expect(page.getByRole("listitem")).toHaveCount(3)
})

test("a chat app's preview does not count as opened", async ({ request, server }) => {
  const { url, manager, projectId } = await sentLink(server)
  await request.head(url, { failOnStatusCode: true })
  await request.get(url, { failOnStatusCode: true })
  const [link] = await manager.api.call(endpoints.listLinks, { projectId })
  expect(link.lastOpenedAt).toBeNull()
})

test("the page may run only its own script and style, and sends no Referer", async ({
  request,
}) => {
  expect((await request.get("/link")).headers()).toMatchObject({
    "content-security-policy": expect.stringMatching(
      /^script-src( 'sha256-\S+'){2};style-src 'sha256-\S+';default-src 'none'/,
    ),
    "referrer-policy": "no-referrer",
  })
})

test("the whole page is under 30 KB compressed", async ({ request }) => {
  const response = await request.get("/link", { failOnStatusCode: true })
  expect(gzipSync(await response.body()).length).toBeLessThan(30_000)
})

test("axe finds no fault on the PIN, locked and inactive screens", async ({ page, server }) => {
  const sent = await sentLink(server, { pin: "1234" })
  await page.goto(sent.url)
  await page.getByLabel("PIN").waitFor()
  expect(await axeViolations(page)).toEqual([])

  await lock(page)
  expect(await axeViolations(page)).toEqual([])

  await sent.revoke()
  await page.reload()
  await page.getByText("This link is no longer active.").waitFor()
  expect(await axeViolations(page)).toEqual([])
})
