/** The app's document folder. Paths are relative to it, because iOS moves it on every update. */
export interface Files {
  /** The address to show a file by, or null if there is no such file. */
  uriOf(path: string): string | null
  /** Moves in a file from the cache, which the system may empty at any time. */
  adopt(cacheUri: string, path: string): Promise<void>
  read(path: string): Promise<Uint8Array>
  /** The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>
  /** The names of the files and folders in a folder. */
  list(folder: string): Promise<string[]>
  /** Removes a file or a folder, if it is there. */
  remove(path: string): Promise<void>
}
