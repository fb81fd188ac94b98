import { clear, createStore, promisifyRequest } from "idb-keyval"
import type { Services } from "@/services/services"
import type { Entry } from "@/store/record-storage"

const SUMMARIES = "summaries"

const storeOf = (area: string) => createStore(`account-${area}`, "records")

/** Every key `[group, id]`. An array sorts after any text. */
const allOf = (group: string) => IDBKeyRange.bound([group], [group, []])

/** An account's database, in IndexedDB. */
export const browserAccountStorage: Services["accountStorage"] = {
  async open(area) {
    const transact = storeOf(area)
    const load = (group: string) =>
      transact("readonly", (store) => promisifyRequest<Entry[]>(store.getAll(allOf(group))))
    const write = (work: (store: IDBObjectStore) => void) =>
      transact("readwrite", (store) => {
        work(store)
        return promisifyRequest(store.transaction)
      })

    return {
      loadSummaries: () => load(SUMMARIES),
      loadRows: load,
      save: (projectId, summary, rows, removedIds) =>
        write((store) => {
          store.put([projectId, summary], [SUMMARIES, projectId])
          for (const id of removedIds) store.delete([projectId, id])
          for (const row of rows) store.put(row, [projectId, row[0]])
        }),
      removeProject: (projectId) =>
        write((store) => {
          store.delete([SUMMARIES, projectId])
          store.delete(allOf(projectId))
        }),
    }
  },

  erase: (area) => clear(storeOf(area)),
}
