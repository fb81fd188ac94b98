import { writeFile } from "node:fs/promises"
import { expect } from "@playwright/test"
import { openLink } from "../../apps/backend/tests/support/contractor"
import { picture } from "../../apps/backend/tests/support/images"
import { press, section, sentLink, startAnswer, test, uploadedPhotos } from "./support/contractor"
import { photoFile } from "./support/photo-file"

const submitted = (page) => section(page, "Awaiting review").getByText("Cracked tile").waitFor()

test("a photo and a note reach the manager as awaiting review", async ({ page, server }) => {
  const sent = await startAnswer(page, server)
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await page.getByLabel("Note").fill("Tile replaced")
  await press(page, "Submit")
  await submitted(page)
  expect(await sent.records()).toMatchObject({
    items: [{ status: "awaiting_review" }],
    submissions: [{ note: "Tile replaced" }],
    photos: [{ kind: "completion" }],
  })
})

test("a large photo taken sideways is shrunk and upright before it leaves", async ({
  page,
  context,
  server,
}) => {
  await startAnswer(page, server)
  await context.setOffline(true)
  const sideways = await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  await page.getByLabel("Take photo").setInputFiles(await photoFile(sideways))
  await expect(page.locator("li img")).toHaveJSProperty("naturalWidth", 1536)
  await expect(page.locator("li img")).toHaveJSProperty("naturalHeight", 2048)
})

test("a removed photo is not submitted", async ({ page, server }) => {
  const sent = await startAnswer(page, server)
  await page.getByLabel("Library").setInputFiles([await photoFile(), await photoFile()])
  await expect(uploadedPhotos(page)).toHaveCount(2)
  await press(page, "Remove photo 1")
  await press(page, "Submit")
  await submitted(page)
  expect((await sent.records()).photos).toHaveLength(1)
})

test("submitting without a photo asks once and is allowed", async ({ page, server }) => {
  const sent = await startAnswer(page, server)
  await press(page, "Submit")
  await expect(page.getByRole("alert")).toContainText("Submit without a photo?")
  await press(page, "Submit anyway")
  await submitted(page)
  expect(await sent.records()).toMatchObject({ submissions: [{ note: null }], photos: [] })
})

test("“Can't do this” submits its reason as the note", async ({ page, server }) => {
  const sent = await sentLink(server)
  await page.goto(sent.url)
  await press(page, "Can't do this")
  await page.getByLabel("Waiting for materials").check()
  await press(page, "Submit")
  await submitted(page)
  expect((await sent.records()).submissions[0].note).toBe("Can't do this: waiting for materials")
})

test("a returned item shows its reason and can be submitted again", async ({ page, server }) => {
  const sent = await sentLink(server)
  await sent.returnWork(await (await openLink(sent)).submit(sent.itemIds[0]), "Grout is missing")
  await page.goto(sent.url)
  await expect(section(page, "Returned")).toContainText("Returned: Grout is missing")

  await press(page, "I've fixed this")
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await press(page, "Submit")
  await submitted(page)
  expect((await sent.records()).submissions).toHaveLength(2)
})

for (const [kind, bytes, sentence] of [
  ["is not a photo", 20, "is not a photo that this browser can read. Use a JPEG or PNG."],
  ["is too large", 41 * 1024 * 1024, "is too large. The limit is 40 MB."],
]) {
  test(`a file that ${kind} is named, and the rest is kept`, async ({ page, server }, testInfo) => {
    const [bad, good] = [testInfo.outputPath("bad.jpg"), testInfo.outputPath("good.jpg")]
    await writeFile(bad, Buffer.alloc(bytes))
    await picture().toFile(good)
    await startAnswer(page, server)
    await page.getByLabel("Library").setInputFiles([bad, good])
    await expect(page.getByRole("alert")).toHaveText(`“bad.jpg” ${sentence}`)
    await expect(uploadedPhotos(page)).toHaveCount(1)
  })
}

test("an eleventh photo is refused, and ten are kept", async ({ page, server }) => {
  await startAnswer(page, server)
  await page.getByLabel("Library").setInputFiles(Array(11).fill(await photoFile()))
  await expect(page.getByRole("alert")).toContainText("An item can have at most 10 photos.")
  await expect(uploadedPhotos(page)).toHaveCount(10)
})

test("he is told when a mate has submitted the item first", async ({ page, server }) => {
  const sent = await startAnswer(page, server)
  await (await openLink(sent)).submit(sent.itemIds[0])
  await press(page, "Submit")
  await press(page, "Submit anyway")
  await expect(section(page, "Awaiting review").getByRole("alert")).toHaveText(
    "Your answer was not sent: someone else dealt with this item first.",
  )
})

test("a browser without storage can still submit a photo", async ({ page, server }) => {
  await page.addInitScript(() => {
    Object.defineProperties(window, { localStorage: { value: null }, indexedDB: { value: null } })
  })
  const sent = await startAnswer(page, server)
  await page.getByLabel("Take photo").setInputFiles(await photoFile())
  await press(page, "Submit")
  await submitted(page)
  expect((await sent.records()).photos).toHaveLength(1)
})

test("a form opened at the foot of the screen comes into view", async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 520 })
  await startAnswer(page, server)
  await expect(page.getByRole("button", { name: "Submit" })).toBeInViewport()
})
