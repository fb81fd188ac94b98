import { createStore, delMany, entries, set } from "idb-keyval"
import type { Files } from "@/services/files"

/** The document folder, as blobs in IndexedDB. */
export async function openBrowserFiles(): Promise<Files> {
  const store = createStore("files", "files")
  const stored = await entries<string, Blob>(store)
  const uris = new Map(stored.map(([path, blob]) => [path, URL.createObjectURL(blob)]))

  const pathsIn = (folder: string) =>
    [...uris.keys()].filter((path) => path.startsWith(`${folder}/`))

  async function keep(path: string, blob: Blob) {
    await set(path, blob, store)
    uris.set(path, URL.createObjectURL(blob))
  }

  return {
    uriOf: (path) => uris.get(path) ?? null,

    adopt: async (cacheUri, path) => keep(path, await (await fetch(cacheUri)).blob()),

    async read(path) {
      const uri = uris.get(path)
      if (!uri) throw new Error(`There is no file at ${path}.`)
      return new Uint8Array(await (await fetch(uri)).arrayBuffer())
    },

    write: (path, bytes) => keep(path, new Blob([new Uint8Array(bytes)])),

    async list(folder) {
      const names = pathsIn(folder).flatMap((path) => path.slice(folder.length + 1).split("/", 1))
      return [...new Set(names)]
    },

    async remove(path) {
      const paths = [path, ...pathsIn(path)]
      await delMany(paths, store)
      for (const removed of paths) uris.delete(removed)
    },
  }
}
