import { once } from "node:events"
import { connect, createServer } from "node:net"
import { pipeline } from "node:stream"
import { expect } from "@playwright/test"
import { jpeg } from "../../apps/backend/tests/support/images"
import { press, section, sentLink, startAnswer, test, uploadedPhotos } from "./support/contractor"
import { photoFile } from "./support/photo-file"
import { axeViolations } from "./support/test"

/** A line to the server that cuts each upload after its first 4 KB, until it is mended. */
async function faultyLine(server) {
  let mended = false
  const line = createServer((browser) => {
    const backend = connect(Number(new URL(server.url).port), "127.0.0.1")
    async function* cutUploads(chunks) {
      let left = Infinity
      for await (const chunk of chunks) {
        if (!mended && chunk.includes("POST /api/media")) left = 4096
        yield chunk.subarray(0, left)
        left -= chunk.length
        if (left <= 0) return
      }
    }
    pipeline(browser, cutUploads, backend, browser, () => {})
  })
  await once(line.listen(0, "127.0.0.1").unref(), "listening")
  return { url: `http://127.0.0.1:${line.address().port}`, mend: () => (mended = true) }
}

/** The next such request reaches the server, and its answer is lost. */
function loseAnswer(page, pattern) {
  return page.route(pattern, (route) => route.fetch().then(() => route.abort()), { times: 1 })
}

test("a connection that drops in the middle of an upload loses nothing", async ({
  page,
  server,
}) => {
  const [sent, line] = [await sentLink(server), await faultyLine(server)]
  await page.goto(sent.url.replace(server.url, line.url))
  await press(page, "I've fixed this")
  await page.getByLabel("Take photo").setInputFiles(await photoFile(await jpeg(2048, 1536)))
  await press(page, "Submit")
  await expect(page.getByText("Not sent yet")).toBeVisible()

  line.mend()
  await section(page, "Awaiting review").waitFor()
  expect((await sent.records()).photos).toMatchObject([{ width: 2048, height: 1536 }])
})

test("lost answers make one photo and one submission", async ({ page, server }) => {
  const sent = await startAnswer(page, server)
  await loseAnswer(page, "**/api/media?*")
  await loseAnswer(page, "**/submissions")
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await press(page, "Submit")
  await page.getByText("Item #1 submitted for review").waitFor()
  const { photos, submissions } = await sent.records()
  expect([photos.length, submissions.length]).toEqual([1, 1])
})

test("an uploaded photo and the note survive a reload", async ({ page, server }) => {
  await startAnswer(page, server)
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await uploadedPhotos(page).waitFor()
  await page.getByLabel("Note").fill("Tile replaced")
  await page.reload()
  await expect(uploadedPhotos(page)).toHaveCount(1)
  await expect(page.getByLabel("Note")).toHaveValue("Tile replaced")
})

test("an answer that is not sent yet survives a reload, and then goes", async ({
  page,
  server,
}) => {
  const sent = await startAnswer(page, server)
  await page.route("**/api/media?*", (route) => route.abort())
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await page.getByLabel("Note").fill("Tile replaced")
  await press(page, "Submit")

  await page.reload()
  await page.unrouteAll()
  await section(page, "Awaiting review").waitFor()
  expect(await sent.records()).toMatchObject({
    submissions: [{ note: "Tile replaced" }],
    photos: [{ kind: "completion" }],
  })
})

test("a reload forced by the camera comes back to the item", async ({ page, server }) => {
  await page.goto((await sentLink(server, { items: 120 })).url)
  await page.locator("li").nth(99).getByText("I've fixed this").click()
  await Promise.all([page.waitForEvent("filechooser"), page.getByText("Take photo").click()])
  await page.reload()
  await expect(page.getByText("#100 Cracked tile")).toBeInViewport()
})

test("a Wi-Fi login page is not taken for the server's answer", async ({ page, server }) => {
  await startAnswer(page, server)
  await page.route("**/submissions", (route) => route.fulfill({ body: "<h1>Site Wi-Fi</h1>" }))
  await press(page, "Submit")
  await press(page, "Submit anyway")
  await expect(page.getByText("Not sent yet")).toBeVisible()
})

test("a connection that hangs counts as lost", async ({ page, server }) => {
  await page.clock.install()
  await startAnswer(page, server)
  await page.route("**/submissions", () => {})
  await press(page, "Submit")
  await press(page, "Submit anyway")
  await page.clock.fastForward("00:45")
  await expect(page.getByText("Not sent yet")).toBeVisible()
})

test("an item that cannot be sent holds up no other", async ({ page, server }) => {
  await page.goto((await sentLink(server, { items: 2 })).url)
  await page.route("**/api/media?*", (route) => route.abort())
  await press(page, "I've fixed this")
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await press(page, "Submit")

  await press(page, "I've fixed this")
  await press(page, "Submit")
  await press(page, "Submit anyway")
  await expect(section(page, "Awaiting review")).toContainText("#2 Cracked tile")
})

test("a list that could not be loaded says so, and loads when the signal is back", async ({
  page,
  server,
}) => {
  await page.route("**/api/visits", (route) => route.abort())
  await page.goto((await sentLink(server)).url)
  await expect(page.getByText("You're offline – try again when connected")).toBeVisible()
  await page.unrouteAll()
  await expect(page.getByText("Cracked tile")).toBeVisible()
})

test("axe finds no fault in an answer that is not sent yet", async ({ page, server }) => {
  await startAnswer(page, server)
  await page.route("**/api/media?*", (route) => route.abort())
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await press(page, "Submit")
  await page.getByText("Not sent yet").waitFor()
  expect(await axeViolations(page)).toEqual([])
})
