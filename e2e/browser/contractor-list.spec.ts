import { expect } from "@playwright/test"
import { editOf, newPhoto } from "../../apps/backend/tests/support/changes"
import { openLink } from "../../apps/backend/tests/support/contractor"
import { press, sentLink, test, uploadedPhotos } from "./support/contractor"
import { photoFile } from "./support/photo-file"
import { axeViolations } from "./support/test"

async function addMarkedPhoto({ manager, projectId }, itemId) {
  const [original, marked] = [await manager.upload(projectId), await manager.upload(projectId)]
  const markup = { marks: [], remoteKey: marked }
  await manager.push(projectId, newPhoto(itemId, { remoteKey: original, markup }))
  return { original, marked }
}

async function enlargePhoto(page, server) {
  const sent = await sentLink(server)
  const keys = await addMarkedPhoto(sent, sent.itemIds[0])
  await page.goto(sent.url)
  await press(page, "Item #1: enlarge photo 1")
  return keys
}

test("the page says who sent it, for which site and until when", async ({ page, server }) => {
  const { url, manager } = await sentLink(server)
  await page.goto(url)
  await expect(page.locator("h1, dd")).toHaveText([
    "Harbour View",
    manager.email,
    "Novak Tiling",
    /^\d+ \w+ \d{4}, \d\d:\d\d$/,
  ])
})

test.describe("west of Greenwich", () => {
  test.use({ timezoneId: "Pacific/Honolulu" })

  test("an item shows its priority, its due day and its notes as typed", async ({
    page,
    server,
  }) => {
    const { url, manager, projectId, items } = await sentLink(server)
    const values = { priority: "high", dueDate: "2020-03-03", notes: "<b>White</b> grout" }
    await manager.push(projectId, editOf(items[0], values))
    await page.goto(url)
    await expect(page.getByRole("listitem")).toContainText(
      ["High priority", "Overdue", "Due 3 Mar 2020", "<b>White</b> grout"].join(""),
    )
  })
})

test("a photo that is still on a phone has a placeholder", async ({ page, server }) => {
  const { url, manager, projectId, itemIds } = await sentLink(server)
  await manager.push(projectId, newPhoto(itemIds[0]))
  await page.goto(url)
  await expect(page.getByText("Photo not uploaded yet")).toBeVisible()
})

test("an enlarged photo shows its marks, and its original on request", async ({ page, server }) => {
  const { original, marked } = await enlargePhoto(page, server)
  const photo = page.getByRole("dialog").locator("img").last()
  await expect(photo).toHaveAttribute("src", `/api/media/${marked}/print`)
  await press(page, "Show original")
  await expect(photo).toHaveAttribute("src", `/api/media/${original}/print`)
  await expect(photo).toHaveJSProperty("naturalWidth", 640)
})

test("the back button closes an enlarged photo and stays on the page", async ({ page, server }) => {
  await enlargePhoto(page, server)
  await page.goBack()
  await expect(page.getByRole("button", { name: "enlarge photo 1" })).toBeFocused()
})

test("a thumbnail loads only as it scrolls in", async ({ page, server }) => {
  const sent = await sentLink(server, { items: 30 })
  await addMarkedPhoto(sent, sent.itemIds[0])
  await addMarkedPhoto(sent, sent.itemIds[29])
  await page.goto(sent.url)
  const photos = page.locator("li img")

  await expect(photos.first()).toHaveJSProperty("naturalWidth", 320)
  await expect(photos.last()).not.toHaveAttribute("src")
  await photos.last().scrollIntoViewIfNeeded()
  await expect(photos.last()).toHaveJSProperty("naturalWidth", 320)
})

test("the top of a long list shows before the rest has arrived", async ({ page, server }) => {
  const rest = new Promise((resolve) => void page.route("**/items", resolve))
  await page.goto((await sentLink(server, { items: 500 })).url)
  await expect(page.locator("li")).toHaveCount(50)
  await (await rest).continue()
  await expect(page.locator("li")).toHaveCount(500)
})

test("returned work below a long list is one tap away", async ({ page, server }) => {
  const sent = await sentLink(server, { items: 300 })
  await sent.returnWork(await (await openLink(sent)).submit(sent.itemIds[7]), "Grout is missing")
  await page.goto(sent.url)
  await page.getByText("See why").click()
  await expect(page.getByText("Returned: Grout is missing")).toBeInViewport()
})

test("printing first loads the photos that he has not scrolled to", async ({ page, server }) => {
  const sent = await sentLink(server, { items: 30 })
  await addMarkedPhoto(sent, sent.itemIds[29])
  await page.goto(sent.url)
  await page.evaluate(() => {
    window.print = () => (document.title = `${document.querySelector("li img").naturalWidth} px`)
  })
  await press(page, "Print")
  await expect(page).toHaveTitle("320 px")
})

test("on paper the list is dark on white and has no buttons", async ({ page, server }) => {
  await page.emulateMedia({ media: "print", colorScheme: "dark" })
  await page.goto((await sentLink(server)).url)
  await expect(page.getByText("Cracked tile")).toHaveCSS("color", "rgb(10, 10, 10)")
  await expect(page.getByRole("button")).toHaveCount(0)
})

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no fault in the ${colorScheme} list, its forms or its viewer`, async ({
    page,
    server,
  }) => {
    const sent = await sentLink(server, { items: 3 })
    await addMarkedPhoto(sent, sent.itemIds[0])
    const mate = await openLink(sent)
    await sent.returnWork(await mate.submit(sent.itemIds[1]), "Grout is missing")
    await mate.submit(sent.itemIds[2], { note: "Done" })

    await page.emulateMedia({ colorScheme })
    await page.goto(sent.url)
    await press(page, "I've fixed this")
    await press(page, "Can't do this")
    await page.getByLabel("Library").setInputFiles(await photoFile())
    await uploadedPhotos(page).waitFor()
    expect(await axeViolations(page)).toEqual([])

    await press(page, "Item #1: enlarge photo 1")
    expect(await axeViolations(page)).toEqual([])
  })
}
