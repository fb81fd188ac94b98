import { screen } from "@testing-library/react-native"
import { shareAsync } from "expo-sharing"
import { preparePhoto } from "@/lib/prepare-photo"
import { editItems } from "@/store/item-actions"
import { saveMarkup } from "@/store/photo-actions"
import { storeOlderWork } from "../../../dev/older-work"
import {
  backend,
  press,
  secondDevice,
  see,
  seedItem,
  seedPhoto,
  seedProject,
  seeNo,
  server,
} from "./support"
import { cachedPicture } from "./support/camera"
import { createdPdf, launchWithFonts, openReport, sharedPdf } from "./support/report-steps"

/** Two items with a photo each, of which the second is accepted. */
async function seedWork(store) {
  const project = await seedProject(store)
  const tile = await seedItem(project, { description: "Cracked tile", location: "Flat 1, Hall" })
  const tap = await seedItem(project, { description: "Loose tap", location: "Flat 2, Kitchen" })
  const photoId = await seedPhoto(project, tile)
  await seedPhoto(project, tap)
  await editItems(project, [tap], { closed: true })
  return { project, photoId }
}

async function openGuestReport() {
  const phone = await launchWithFonts()
  const work = await seedWork(phone.store())
  await openReport("Guest")
  return { phone, ...work }
}

/** The work was recorded on another phone, so this one lacks the large photos. */
async function openAccountReport() {
  const user = await backend.signIn(server)
  const other = await secondDevice(user)
  await seedWork(other.store)
  await other.sync.sendAll()
  const phone = await launchWithFonts({ user })
  await openReport("My projects")
  return { phone, user }
}

test("Acceptance 12: a free user's PDF lists every item with photos, location and status, unbranded", async () => {
  const { user } = await openAccountReport()

  const { pages } = await createdPdf()

  const [cover, , details] = pages
  expect(details.text).toContain("#1 Cracked tile Open Location Flat 1, Hall")
  expect(details.text).toContain("#2 Loose tap Accepted Location Flat 2, Kitchen")
  expect(details.images).toHaveLength(2)
  expect(cover.text.replaceAll(" ", "")).toContain(`Preparedby${user.email}`)
  expect(cover.text).toMatch(/^Punch list report Harbour View .* Made with FixVouch Page 1 of 3$/)
  expect(cover.images).toHaveLength(0)
  expect(cover.colors[0]).toBe("#171717")
})

test("a guest's report is made and shared without one call to the server", async () => {
  const { phone } = await openGuestReport()

  const { images } = await createdPdf()

  expect(images).toHaveLength(2)
  expect(phone.requests).toEqual([])
  const [uri, { mimeType }] = shareAsync.mock.lastCall
  expect(decodeURI(uri)).toMatch(/^file:.*\/Harbour View punch list \d{4}-\d\d-\d\d\.pdf$/)
  expect(mimeType).toBe("application/pdf")
})

test("a marked photo is printed in place of its original", async () => {
  const { project, photoId } = await openGuestReport()
  const square = await preparePhoto(cachedPicture({ width: 500, height: 500 }))
  const arrow = { tool: "arrow", color: "red", from: [0, 0], to: [1, 1] }
  await saveMarkup(project, photoId, [arrow], square.uris)

  const { images } = await createdPdf()

  expect(images[0]).toMatchObject({ width: 197, height: 197 })
})

test("older device work can be reported on", async () => {
  const readAsset = async () => new Uint8Array(await backend.jpeg())
  await launchWithFonts({ prepare: (services) => storeOlderWork({ ...services, readAsset }) })
  await openReport("Older device work", /Mill Lane cottage/)

  expect((await createdPdf()).text).toContain("Water stain on the ceiling")
})

test("a report can be narrowed to one flat", async () => {
  await openGuestReport()
  await press(/All locations/)
  await press("Flat 2")
  await see("1 item · 1 photo")

  const { text } = await createdPdf()

  expect(text).toContain("Loose tap")
  expect(text).not.toContain("Cracked tile")
})

test("the options are remembered after a restart", async () => {
  const { phone } = await openGuestReport()
  await press("Accepted")
  await press("Letter")

  await phone.restart()
  await openReport("Guest")

  await see("1 item · 1 photo")
  expect(screen.getByRole("tab", { name: "Letter" })).toBeSelected()
})

test("a report needs at least one status", async () => {
  await openGuestReport()
  for (const status of ["Open", "Sent", "Awaiting review", "Returned", "Accepted"]) {
    await press(status)
  }

  await see("Choose at least one status.")
  expect(screen.getByRole("button", { name: "Create report" })).toBeDisabled()
})

test("offline, the user is told how many photos are missing, and each leaves a gap", async () => {
  const { phone } = await openAccountReport()
  phone.goOffline()

  await press("Create report")
  await see("Couldn't get 2 photos")
  await press("Create anyway")

  const { text } = await sharedPdf()
  expect(text.match(/Photo not available/g)).toHaveLength(2)
})

test("a report that waits for its photos can be cancelled", async () => {
  const { phone } = await openAccountReport()
  phone.services.http.interceptors.request.use((request) =>
    request.url.endsWith("/print") ? new Promise(() => {}) : request,
  )
  await press("Create report")
  await screen.findByRole("progressbar", { name: "Fetching photos" })

  await press("Cancel")

  await see("Create report")
  await seeNo(/Fetching photos/)
})

test("the preview reads the file from the app a part at a time", async () => {
  await openGuestReport()
  await press("Create report")
  await see("Preview")

  const viewer = screen.UNSAFE_getByType("WebView")

  expect(atob(await viewer.props.readRange(1, 8))).toBe("PDF-1.7")
})
