import type { CameraView } from "expo-camera"
import pTimeout from "p-timeout"
import { haptics } from "./haptics"

// An Android camera that has lost its session never answers.
const PATIENCE_MS = 15_000

/** Returns the picture's address in the cache. */
export async function takePicture(camera: CameraView): Promise<string> {
  haptics.capture()
  try {
    const shot = camera.takePictureAsync({ quality: 0.95 })
    return (await pTimeout(shot, { milliseconds: PATIENCE_MS })).uri
  } catch (cause) {
    throw new Error(
      "The photo was not taken. Check that the phone has free space, and try again.",
      {
        cause,
      },
    )
  }
}
