import { Directory, File, Paths } from "expo-file-system"
import type { Files } from "./files"

function newFile(path: string): File {
  const file = new File(Paths.document, path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export const phoneFiles: Files = {
  uriOf(path) {
    const file = new File(Paths.document, path)
    return file.exists ? file.uri : null
  },

  async adopt(cacheUri, path) {
    const file = new File(cacheUri)
    // On a full disk, Android's JPEG encoder leaves an empty file and reports no error.
    if (file.size === 0) throw new Error("The file was not written.")
    await file.move(newFile(path))
  },

  read: (path) => new File(Paths.document, path).bytes(),

  async write(path, bytes) {
    const partial = newFile(`${path}.part`)
    partial.write(bytes)
    await partial.move(new File(Paths.document, path), { overwrite: true })
  },

  list(folder) {
    const directory = new Directory(Paths.document, folder)
    return directory.exists ? directory.list().map((entry) => entry.name) : []
  },

  async remove(path) {
    for (const entry of [new File(Paths.document, path), new Directory(Paths.document, path)]) {
      if (entry.exists) entry.delete()
    }
  },
}
