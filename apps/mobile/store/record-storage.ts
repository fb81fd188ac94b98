/** The version of what the device stores. A release that changes the shape migrates from it. */
export const STORAGE_FORMAT = 1

/** An id with its JSON text. */
export type Entry = [id: string, json: string]

/** Where an area's records are kept. The store makes one call at a time. */
export interface RecordStorage {
  /** By project id. */
  loadSummaries(): Promise<Entry[]>
  loadRows(projectId: string): Promise<Entry[]>
  /** All of it is saved, or none. */
  save(projectId: string, summary: string, rows: Entry[], removedIds: string[]): Promise<void>
  removeProject(projectId: string): Promise<void>
}
