import { load } from "./lazy-images"
import { notify } from "./notice"

/** Paper has the photos of the work that is left, also those that he has not scrolled to. */
export function loadPrintedPhotos(): Promise<void>[] {
  return [...document.querySelectorAll<HTMLImageElement>(".to-do > .photos img")].map(load)
}

export async function printList(): Promise<void> {
  const photos = loadPrintedPhotos()
  for (const [index, loaded] of photos.entries()) {
    notify(`Loading photo ${index + 1} of ${photos.length}…`)
    await loaded
  }
  notify("")
  print()
}
