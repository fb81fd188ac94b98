import { expect, type Page } from "@playwright/test"
import { newEmail } from "../../apps/backend/tests/support/users"
import { chromiumOptions } from "./support/chromium"
import { press, section } from "./support/contractor"
import { photoFile } from "./support/photo-file"
import { control, field, signInByCode, test } from "./support/preview"

test.use({
  launchOptions: { ...chromiumOptions, args: ["--use-fake-device-for-media-stream"] },
  actionTimeout: 60_000,
})

async function createProject(phone: Page, name: string) {
  await control(phone, "New project").click()
  await field(phone, "Project name").fill(name)
  await control(phone, "Create project").click()
}

async function recordItem(phone: Page, description: string, location: string, photos: number) {
  await control(phone, "New item").click()
  // A browser reports its camera ready before the first frame has come.
  await expect(phone.locator("video")).toHaveJSProperty("readyState", 4)
  for (let photo = 1; photo <= photos; photo++) {
    await control(phone, "Take photo").click()
    await control(phone, `Photo ${photo}`).waitFor()
  }
  await control(phone, "Next").click()
  await field(phone, "Description").fill(description)
  await field(phone, "Location").fill(location)
  await control(phone, "Save").click()
  await control(phone, "Project menu").waitFor()
}

/** Starting the app again syncs at once. */
async function reopen(phone: Page, project: RegExp) {
  await phone.reload()
  await control(phone, project).click()
}

test("a defect is recorded, sent by link, fixed with evidence and accepted", async ({
  newPhone,
  page: contractor,
  server,
}) => {
  test.slow()
  const email = newEmail()
  const phone = await newPhone()

  await test.step("a guest records an item with two photos, offline", async () => {
    await phone.context().setOffline(true)
    await createProject(phone, "Mill Lane")
    await recordItem(phone, "Scuffed wall", "Hall", 2)
    await phone.context().setOffline(false)

    await reopen(phone, /Mill Lane/)
    await control(phone, /Scuffed wall/).click()
    await expect(control(phone, /^Photo \d/)).toHaveCount(2)
    await phone.reload()
  })

  await test.step("she signs in and records two items in an account project", async () => {
    await signInByCode(phone, server, email)
    await createProject(phone, "Harbour View")
    await recordItem(phone, "Cracked tile", "Flat 2, Bathroom", 1)
    await recordItem(phone, "Missing grout", "Flat 3, Kitchen", 1)
    await expect(control(phone, "Synced")).toBeVisible()
  })

  await test.step("she sends both to a contractor", async () => {
    await control(phone, "Select items").click()
    await control(phone, "Select all").click()
    await control(phone, "Send").click()
    await control(phone, /^Contractor/).click()
    await field(phone, "Contractor name").fill("Novak Tiling")
    await control(phone, "Save contractor").click()
    await control(phone, "Novak Tiling").waitFor()
    await control(phone, "Create link").click()
    await control(phone, "Copy link").click()
    await contractor.goto(await phone.evaluate(() => navigator.clipboard.readText()))
  })

  await test.step("he sees the photos and locations, and submits a photo with a note", async () => {
    await expect(contractor.getByRole("heading", { name: /^Flat/ })).toContainText([
      "Flat 2, Bathroom",
      "Flat 3, Kitchen",
    ])
    await expect(control(contractor, /enlarge photo/)).toHaveCount(2)

    await press(contractor, "I've fixed this")
    await contractor.getByLabel("Take photo").setInputFiles(await photoFile())
    await contractor.getByLabel("Note").fill("Tile replaced")
    await press(contractor, "Submit")
    await expect(section(contractor, "Awaiting review")).toContainText("Cracked tile")
  })

  await test.step("she compares before and after, and accepts", async () => {
    await reopen(phone, /1 to review/)
    await control(phone, "Review").click()
    await expect(control(phone, /^Zoom into/).locator("img")).toHaveCount(2)
    await expect(phone.getByText("Tile replaced")).toBeVisible()

    await control(phone, "Accept").click()
    await control(phone, "Done").click()
    await expect(phone.getByRole("heading", { name: "50% complete" })).toBeVisible()
  })

  await test.step("her second device shows the same", async () => {
    const tablet = await newPhone()
    await signInByCode(tablet, server, email)
    await control(tablet, /Harbour View/).click()

    await expect(tablet.getByRole("heading", { name: "50% complete" })).toBeVisible()
    const accepted = control(tablet, /Cracked tile.*Accepted/)
    await expect(accepted.locator("img")).toHaveJSProperty("naturalWidth", 320)
  })
})
