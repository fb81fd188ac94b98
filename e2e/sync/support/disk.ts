import type { Files } from "../../../apps/mobile/services/files"
import type { RecordStorage } from "../../../apps/mobile/store/record-storage"
import { openSqliteStorage } from "../../../apps/mobile/store/sqlite-storage"
import { nodeSqlite } from "../../../apps/mobile/tests/support/node-sqlite"

/** What a phone keeps across restarts: its SQLite database and its files. */
export class Disk {
  readonly database = nodeSqlite()
  readonly files = new Map<string, Uint8Array>()
  readonly cache = new Map<string, Uint8Array>()
  documentFolder = "file:///first-install"

  /** The disk for one run of the app. `beforeWrite` can throw, as a full disk or a crash would. */
  async mount(beforeWrite: () => void): Promise<{ storage: RecordStorage; files: Files }> {
    const guarded =
      <Args extends unknown[]>(write: (...args: Args) => unknown) =>
      async (...args: Args) => {
        beforeWrite()
        await write(...args)
      }
    const under = (folder: string) =>
      [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`))
    const storage = await openSqliteStorage(this.database)

    return {
      storage: {
        ...storage,
        save: guarded((...args) => storage.save(...args)),
        removeProject: guarded((id) => storage.removeProject(id)),
      },
      files: {
        uriOf: (path) => (this.files.has(path) ? `${this.documentFolder}/${path}` : null),
        read: async (path) => bytesIn(this.files, path),
        adopt: guarded((uri, path) => this.files.set(path, bytesIn(this.cache, uri))),
        write: guarded((path, bytes) => this.files.set(path, bytes)),
        remove: guarded((path) => [path, ...under(path)].map((file) => this.files.delete(file))),
        list: async (folder) => [
          ...new Set(
            under(folder).map((path) => path.slice(folder.length + 1).replace(/\/.*/, "")),
          ),
        ],
      },
    }
  }
}

function bytesIn(folder: Map<string, Uint8Array>, name: string): Uint8Array {
  const bytes = folder.get(name)
  if (!bytes) throw new Error(`No such file: ${name}`)
  return bytes
}
