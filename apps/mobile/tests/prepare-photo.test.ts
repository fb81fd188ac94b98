import { preparePhoto } from "@/lib/prepare-photo"
import { takePicture } from "@/lib/take-picture"
import { cachedPicture, camera } from "./support/camera"

test("a camera's photo is kept at 2048, 800 and 320 px on its long edge", async () => {
  const photo = await preparePhoto(cachedPicture({ width: 3024, height: 4032 }))
  expect(photo).toMatchObject({ width: 1536, height: 2048 })
  expect(camera.saved).toEqual([
    { width: 1536, height: 2048, format: "jpeg", compress: 0.8 },
    { width: 600, height: 800, format: "jpeg", compress: 0.7 },
    { width: 240, height: 320, format: "jpeg", compress: 0.7 },
  ])
})

test("a small picture is encoded again but never enlarged", async () => {
  await preparePhoto(cachedPicture({ width: 640, height: 480 }))
  expect(camera.saved.map(({ width }) => width)).toEqual([640, 640, 320])
})

test("every native image is released, also after a picture that cannot be read", async () => {
  await preparePhoto(cachedPicture({ width: 640, height: 480 }))
  await expect(preparePhoto(cachedPicture(null))).rejects.toThrow("could not be read")
  expect(camera.held).toBe(0)
})

test("a camera that never answers frees the shutter with a message", async () => {
  jest.useFakeTimers()
  const shot = takePicture({ takePictureAsync: () => new Promise(() => {}) })
  jest.advanceTimersByTime(15_000)
  jest.useRealTimers()
  await expect(shot).rejects.toThrow("The photo was not taken.")
})
