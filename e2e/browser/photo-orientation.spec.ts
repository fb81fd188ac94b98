import { readFile } from "node:fs/promises"
import { expect, type Page } from "@playwright/test"
import sharp, { type Sharp } from "sharp"
import { photoFile } from "./support/photo-file"
import { control, field, test } from "./support/preview"

const UPRIGHT = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">
  <rect width="600" height="400" fill="white"/><rect width="300" height="200"/></svg>`

/** How a camera stores an upright scene under each EXIF orientation, from 1 to 8. */
const AS_STORED: ((scene: Sharp) => Sharp)[] = [
  (scene) => scene,
  (scene) => scene.flop(),
  (scene) => scene.rotate(180),
  (scene) => scene.flip(),
  (scene) => scene.flip().rotate(90),
  (scene) => scene.rotate(270),
  (scene) => scene.flop().rotate(90),
  (scene) => scene.rotate(90),
]

async function recordFromLibrary(phone: Page, pictures: Buffer[]) {
  await control(phone, "New item").click()
  const chooser = phone.waitForEvent("filechooser")
  await control(phone, "Library").click()
  await (await chooser).setFiles(await Promise.all(pictures.map((bytes) => photoFile(bytes))))
  await control(phone, `Photo ${pictures.length}`).waitFor()
  await control(phone, "Next").click()
  await field(phone, "Description").fill("Scuffed wall")
  await field(phone, "Location").fill("Hall")
  await control(phone, "Save").click()
}

/** Each JPEG as a PDF viewer draws it: by its pixels alone, whatever its EXIF tag says. */
function picturesIn(pdf: Buffer) {
  const jpegs = pdf.toString("latin1").match(/(?<=stream\n)\xff\xd8.*?(?=\nendstream)/gs) ?? []
  return Promise.all(
    jpegs.map(async (jpeg) => {
      const picture = sharp(Buffer.from(jpeg, "latin1"))
      const { width, height } = await picture.metadata()
      const quarters = await picture.resize(2, 2, { fit: "fill" }).greyscale().raw().toBuffer()
      return { width, height, darkAtTopLeft: quarters.readUint8(0) < 128 }
    }),
  )
}

test("photos of all eight EXIF orientations are upright in a report", async ({ newPhone }) => {
  test.slow()
  const pictures = await Promise.all(
    AS_STORED.map((store, index) =>
      store(sharp(Buffer.from(UPRIGHT)))
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    ),
  )
  const phone = await newPhone()
  await control(phone, "New project").click()
  await field(phone, "Project name").fill("Mill Lane")
  await control(phone, "Create project").click()
  // The free plan allows four photos an item.
  await recordFromLibrary(phone, pictures.slice(0, 4))
  await recordFromLibrary(phone, pictures.slice(4))

  const download = phone.waitForEvent("download")
  for (const step of ["Project menu", "Export report", "Create report", "Share"]) {
    await control(phone, step).click()
  }

  const pdf = await readFile(await (await download).path())
  expect(await picturesIn(pdf)).toEqual(
    Array.from({ length: 8 }, () => ({ width: 600, height: 400, darkAtTopLeft: true })),
  )
})
