import type { Entry, RecordStorage } from "./record-storage"

/**
 * AsyncStorage starts again empty, without a word, when it cannot open its file. A guest has no
 * server to get her work back from, so it is also kept in a second place.
 */
export function withSecondCopy(main: RecordStorage, copy: RecordStorage): RecordStorage {
  const projectIds = new Set<string>()
  return {
    async loadSummaries() {
      const inMain = await main.loadSummaries()
      const inCopy = await copy.loadSummaries()
      await fillIn(copy, main, missingFrom(inCopy, inMain))
      const lost = missingFrom(inMain, inCopy)
      await fillIn(main, copy, lost)
      const summaries = [...inMain, ...lost]
      for (const [id] of summaries) projectIds.add(id)
      return summaries
    },

    loadRows: (projectId) => main.loadRows(projectId),

    async save(projectId, ...write) {
      await copy.save(projectId, ...write)
      await main.save(projectId, ...write).catch(async (error: unknown) => {
        // Or each start would take the new project for a lost one, and fail to bring it back.
        if (!projectIds.has(projectId)) await copy.removeProject(projectId)
        throw error
      })
      projectIds.add(projectId)
    },

    async removeProject(projectId) {
      await copy.removeProject(projectId)
      await main.removeProject(projectId)
    },
  }
}

function missingFrom(present: Entry[], wanted: Entry[]): Entry[] {
  return wanted.filter(([id]) => !present.some(([other]) => other === id))
}

async function fillIn(target: RecordStorage, source: RecordStorage, summaries: Entry[]) {
  for (const [id, summary] of summaries)
    await target.save(id, summary, await source.loadRows(id), [])
}
