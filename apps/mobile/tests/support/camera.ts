// Stand-ins for the camera, the photo library and the image tools, none of which ships a mock.
// They keep the habits of the real ones that the app has to work around.
import { randomUUID } from "node:crypto"
import { createPermissionHook, PermissionStatus } from "expo"
import { File, Paths } from "expo-file-system"
import { createElement, useEffect, useImperativeHandle, useRef } from "react"
import { PixelRatio, Platform } from "react-native"

const fresh = () => ({
  /** `answer` is what the user says when the system asks. */
  permission: "undetermined",
  answer: "granted",
  shot: { width: 3024, height: 4032 },
  /** The shapes of the pictures that the user picks, where null is a damaged file; or an error. */
  library: [{ width: 1200, height: 900 }],
  /** Android closes the app's screens while the picker is open. */
  closesWhilePicking: false,
  pendingPick: null,
  /** The encoder then leaves empty files, as Android's does. */
  diskFull: false,
  /** Every JPEG that was encoded, and how many native images are still held. */
  saved: [],
  held: 0,
})

/** What a test sets up and reads back. */
export const camera = fresh()
beforeEach(() => void Object.assign(camera, fresh()))

const shapes = new Map()

export function cachedPicture(shape, bytes = new Uint8Array()) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`)
  file.write(bytes)
  shapes.set(file.uri, shape)
  return file.uri
}

async function getPermission() {
  const status = camera.permission
  return { status, granted: status === "granted", canAskAgain: status !== "denied" }
}

function CameraView({ ref, onCameraReady, ...props }) {
  const onReady = useRef(onCameraReady)
  useImperativeHandle(
    ref,
    () => ({ takePictureAsync: async () => ({ uri: cachedPicture(camera.shot) }) }),
    [],
  )
  useEffect(() => onReady.current(), [])
  return createElement("CameraView", { testID: "viewfinder", ...props })
}

export const expoCamera = {
  CameraView,
  PermissionStatus,
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod() {
      if (camera.permission === "undetermined") camera.permission = camera.answer
      return getPermission()
    },
  }),
}

export const imagePicker = {
  // At its worst: it ignores the limit and reports no size.
  async launchImageLibraryAsync() {
    if (!Array.isArray(camera.library)) throw camera.library
    const assets = camera.library.map((shape) => ({
      uri: cachedPicture(shape),
      width: 0,
      height: 0,
    }))
    const result =
      assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null }
    if (!camera.closesWhilePicking) return result
    return new Promise((resolve) => (camera.pendingPick = { result, resolve }))
  },
  async getPendingResultAsync() {
    const pending = camera.pendingPick
    camera.pendingPick = null
    // Ends the closed app's call, which would otherwise keep Jest running.
    pending?.resolve({ canceled: true, assets: null })
    return pending?.result ?? null
  },
}

function held(object) {
  camera.held++
  return { ...object, release: () => camera.held-- }
}

function rendered(shape) {
  async function saveAsync({ format, compress = 1, base64 }) {
    const { jpeg } = await globalThis.loadBackend()
    const bytes = camera.diskFull ? [] : await jpeg(shape.width, shape.height)
    camera.saved.push({ ...shape, format, compress })
    const uri = cachedPicture(shape, new Uint8Array(bytes))
    return { ...shape, uri, base64: base64 ? bytes.toString("base64") : undefined }
  }
  return held({ ...shape, saveAsync })
}

function manipulate(uri) {
  let shape = shapes.get(uri)
  return held({
    resize({ width, height }) {
      const ratio = shape.width / shape.height
      shape = {
        width: width ?? Math.floor(height * ratio),
        height: height ?? Math.floor(width / ratio),
      }
      return this
    },
    async renderAsync() {
      if (!shape) throw new Error(`Could not load ${uri}`)
      return rendered(shape)
    },
  })
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}

export const viewShot = {
  async captureRef(_view, { width, height }) {
    if (Platform.OS === "android") return cachedPicture({ width, height })
    const scale = PixelRatio.get()
    return cachedPicture({ width: width * scale, height: height * scale }).replace("file://", "")
  },
  releaseCapture() {},
}
