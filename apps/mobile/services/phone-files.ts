import { Directory, File, Paths } from "expo-file-system"
import { readDirectoryAsync } from "expo-file-system/legacy"
import type { Files } from "./files"

// Each `File` and `Directory` parses its address in JavaScript, which takes about a millisecond.
// So `uriOf`, which every list row calls, and `list`, which may meet thousands, make none.
let documents: string | undefined
const addressOf = (path: string) => (documents ??= Paths.document.uri) + encodeURI(path)

function newFile(path: string): File {
  const file = new File(addressOf(path))
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

/** On a disk that fills up meanwhile, Android writes what fits and reports no error. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes)
  if (file.size !== bytes.length) throw new Error("The file was cut short.")
}

/** Whatever lies outside the cache is not a copy made for the app, and stays. */
export function phoneRemoveCached(uri: string): void {
  if (uri.startsWith(Paths.cache.uri) && Paths.info(uri).exists) new File(uri).delete()
}

export const phoneFiles: Files = {
  uriOf(path) {
    const uri = addressOf(path)
    return Paths.info(uri).exists ? uri : null
  },

  async adopt(cacheUri, path) {
    const file = new File(cacheUri)
    // On a full disk, Android's JPEG encoder leaves an empty file and reports no error.
    if (file.size === 0) throw new Error("The file was not written.")
    await file.move(newFile(path))
  },

  read: (path) => new File(addressOf(path)).bytes(),

  async write(path, bytes) {
    const partial = newFile(`${path}.part`)
    writeWhole(partial, bytes)
    await partial.move(new File(addressOf(path)), { overwrite: true })
  },

  async list(folder) {
    const uri = addressOf(folder)
    return Paths.info(uri).isDirectory ? readDirectoryAsync(uri) : []
  },

  async remove(path) {
    const uri = addressOf(path)
    const { exists, isDirectory } = Paths.info(uri)
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete()
  },
}
