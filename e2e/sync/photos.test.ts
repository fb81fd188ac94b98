import { expect, test } from "vitest"
import { editOf } from "../../apps/backend/tests/support/changes"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { deletePhoto } from "../../apps/mobile/store/photo-actions"
import { imageOf } from "../../apps/mobile/store/photo-folder"
import { keepPhotos } from "../../apps/mobile/store/project-actions"
import { clear, onlyFor, requestLost, wifiLoginPage } from "./support/signal"
import { phoneOf, syncedSite } from "./support/site"

const server = await serverForFile()

async function siteWithPhoto() {
  const site = await syncedSite(server)
  const photoId = await site.phone.addPhoto(site.projectId, site.itemId)
  const photo = async () => (await site.phone.lists(site.projectId)).photos[0]
  return { ...site, photoId, photo }
}

async function siteWithFailedPhoto() {
  const site = await siteWithPhoto()
  site.phone.faults.weather = onlyFor("/media", requestLost)
  await site.phone.sync.inBackground()
  site.phone.faults.weather = clear
  return site
}

async function secondDevice(keep) {
  const { user, phone, projectId, photoId } = await siteWithPhoto()
  await phone.markUp(projectId, photoId, "Here")
  await phone.sync.sendAll()
  const tablet = await phoneOf(server, user)
  await tablet.sync.records()
  await keepPhotos(tablet.project(projectId), keep)
  return tablet
}

test("a photo goes from local through uploading to uploaded", async () => {
  const { phone, photo } = await siteWithPhoto()
  const states = [(await photo()).uploadState]
  phone.faults.weather = onlyFor("/media", async (deliver) => {
    states.push((await photo()).uploadState)
    return deliver()
  })
  await phone.sync.inBackground()
  expect([...states, (await photo()).uploadState]).toEqual(["local", "uploading", "uploaded"])
})

test("an item whose photo failed shows as not fully sent", async () => {
  const { phone, projectId, itemId } = await siteWithFailedPhoto()
  expect((await phone.lists(projectId)).unsent).toMatchObject([{ itemId, state: "failed" }])
})

test("a photo whose upload failed outlasts a pull and the next clean-up", async () => {
  const { user, phone, projectId, itemId, photo } = await siteWithFailedPhoto()
  await user.push(projectId, editOf({ type: "item", id: itemId }, { notes: "From the office" }))
  await phone.sync.records()
  await phone.restart()
  await phone.store.open(projectId)
  await phone.sync.sendAll()
  expect((await photo()).uploadState).toBe("uploaded")
})

test("a failed upload rests, and then is tried again by itself", async () => {
  const { phone, photo } = await siteWithFailedPhoto()
  server.moveClock({ minutes: -1 })
  await phone.sync.inBackground()
  expect((await photo()).uploadState).toBe("failed")
  server.moveClock({ minutes: 2 })
  await phone.sync.inBackground()
  expect((await photo()).uploadState).toBe("uploaded")
})

test("a manual retry does not wait", async () => {
  const { phone, photo } = await siteWithFailedPhoto()
  await phone.sync.sendAll()
  expect((await photo()).uploadState).toBe("uploaded")
})

test("an upload cut short by closing the app resumes on the next start", async () => {
  const { phone, onServer } = await siteWithPhoto()
  phone.faults.weather = onlyFor("/media", (...request) => {
    phone.run.crashed = true
    return requestLost(...request)
  })
  await phone.sync.inBackground()
  phone.faults.weather = clear
  await phone.restart()
  await phone.sync.inBackground()
  expect((await onServer()).photos).toMatchObject([{ remoteKey: expect.any(String) }])
})

test("a photo whose file is gone is named, and the rest upload", async () => {
  const { phone, projectId, itemId, photoId } = await siteWithPhoto()
  phone.disk.files.clear()
  await phone.addPhoto(projectId, itemId)
  await phone.sync.sendAll()
  expect((await phone.lists(projectId)).unsent).toMatchObject([
    { id: photoId, itemId, problem: { code: "file_missing" } },
  ])
})

test("an upload that the server swept before its record came goes up again", async () => {
  const { user, phone, onServer } = await siteWithPhoto()
  await phone.sync.records()
  phone.faults.weather = onlyFor("/changes", requestLost)
  await phone.sync.inBackground()
  server.moveClock({ days: 40 })
  await server.runJobs()
  phone.faults.weather = clear
  await phone.sync.inBackground()
  const [{ remoteKey }] = (await onServer()).photos
  expect((await user.api.downloadImage(remoteKey, "full")).length).toBeGreaterThan(0)
})

test("a photo's path is stored relative to the document folder", async () => {
  const { photo } = await siteWithPhoto()
  expect((await photo()).localPath).toMatch(/^photos\//)
})

test("photos show and upload after the document folder has moved", async () => {
  const { phone, projectId, photo } = await siteWithPhoto()
  phone.disk.documentFolder = "file:///after-update"
  await phone.restart()
  await phone.sync.sendAll()
  const uri = phone.store.photos.uriOf(imageOf(projectId, await photo()), "thumb")
  expect(uri).toMatch(/^file:\/\/\/after-update\/photos\//)
  expect((await photo()).uploadState).toBe("uploaded")
})

test("the later markup wins, though the earlier one is uploaded last", async () => {
  const { user, phone, projectId, photoId, photo } = await siteWithPhoto()
  const tablet = await phoneOf(server, user)
  await phone.sync.sendAll()
  await tablet.sync.sendAll()
  await phone.markUp(projectId, photoId, "Earlier")
  server.moveClock({ minutes: 5 })
  await tablet.markUp(projectId, photoId, "Later")
  await tablet.sync.sendAll()
  server.moveClock({ minutes: 5 })
  await phone.sync.sendAll()
  expect(await photo()).toMatchObject({ markup: { marks: [{ label: "Later" }] }, markupPath: null })
})

test("a markup of a photo that was deleted elsewhere does not wait for ever", async () => {
  const { user, phone, projectId, photoId } = await siteWithPhoto()
  await phone.sync.sendAll()
  await user.push(
    projectId,
    editOf({ type: "photo", id: photoId }, { deletedAt: new Date().toISOString() }),
  )
  await phone.markUp(projectId, photoId, "Here")
  await phone.sync.sendAll()
  expect((await phone.lists(projectId)).unsent).toEqual([])
})

test("a photo that is deleted before it is sent never leaves the phone", async () => {
  const { phone, projectId, photoId, onServer } = await siteWithPhoto()
  await phone.markUp(projectId, photoId, "Here")
  await deletePhoto(phone.project(projectId), photoId)
  await phone.sync.sendAll()
  expect((await onServer()).photos).toMatchObject([{ remoteKey: null, markup: null }])
})

test("opening a project removes a replaced markup's files, and no unsent file", async () => {
  const { phone, projectId, photoId, photo } = await siteWithPhoto()
  await phone.markUp(projectId, photoId, "First")
  await phone.markUp(projectId, photoId, "Second")
  await phone.store.open(projectId)
  const { localPath, markupPath } = await photo()
  const kept = new Set([...phone.disk.files.keys()].map((file) => file.split(".")[0]))
  expect(kept).toEqual(new Set([localPath, markupPath]))
})

test("an opened project's thumbnails are kept for offline use", async () => {
  const tablet = await secondDevice("thumbnails")
  await tablet.sync.inBackground()
  expect([...tablet.disk.files.keys()]).toEqual([expect.stringMatching(/thumb\.jpg$/)])
})

test("keeping all photos fetches every size of the original and the marked copy", async () => {
  const tablet = await secondDevice("all")
  await tablet.sync.inBackground()
  expect(tablet.disk.files.size).toBe(6)
})

test("a Wi-Fi login page is not kept as a photo", async () => {
  const tablet = await secondDevice("thumbnails")
  tablet.faults.weather = onlyFor("/media", wifiLoginPage)
  await tablet.sync.inBackground()
  expect(tablet.disk.files.size).toBe(0)
})
