import type { Picture } from "@fixvouch/domain"
import type { RefObject } from "react"
import { PixelRatio, Platform, type View } from "react-native"
import { captureRef, releaseCapture } from "react-native-view-shot"
import type { ImageUris } from "@/store/photo-folder"
import { explainSaveFailure } from "@/store/save-failure"
import { preparePhoto } from "./prepare-photo"

/** Captures the view of a photo and its marks, at the photo's own size in pixels. */
export async function flattenMarkup(
  view: RefObject<View | null>,
  photo: Picture,
): Promise<ImageUris> {
  // iOS takes the size in points, and answers with a bare path.
  const isIos = Platform.OS === "ios"
  const scale = isIos ? PixelRatio.get() : 1
  const size = { width: photo.width / scale, height: photo.height / scale }
  const file = await captureRef(view, { format: "jpg", ...size }).catch(explainSaveFailure)
  try {
    return (await preparePhoto(isIos ? `file://${file}` : file)).uris
  } finally {
    releaseCapture(file)
  }
}
