// Guest projects in AsyncStorage. Android cannot read a large value back, and iOS cannot write
// several at once, so a project is an index that names chunks of rows. A save writes the changed
// chunks under new keys and then the index, which is the moment it takes effect.
import { z } from "zod"
import { parseJson } from "./parse-json"
import { type Entry, type RecordStorage, STORAGE_FORMAT } from "./record-storage"

/** The part of AsyncStorage that is used here. */
interface KeyValues {
  getAllKeys(): Promise<readonly string[]>
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

interface Chunk {
  /** Left out until the chunk is written. */
  number?: number
  rows: Entry[]
}

const PREFIX = `projects/v${STORAGE_FORMAT}/`
// A character takes up to three bytes, which keeps a value under 500 KB.
const CHUNK_CHARACTERS = 100_000

const indexSchema = z.object({ summary: z.unknown(), chunks: z.array(z.number()) })

export function keyValueStorage(values: KeyValues): RecordStorage {
  const loaded = new Map<string, { chunks: Chunk[]; highest: number }>()
  const chunkKey = (projectId: string, number: number | "") => `${PREFIX}${projectId}/${number}`

  async function namesUnder(prefix: string): Promise<string[]> {
    const keys = await values.getAllKeys()
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
  }

  async function storedChunks(projectId: string): Promise<number[]> {
    return (await namesUnder(chunkKey(projectId, ""))).map(Number).sort((a, b) => a - b)
  }

  async function readIndex(projectId: string) {
    const text = (await values.getItem(PREFIX + projectId)) ?? '{"summary":null,"chunks":[]}'
    return { text, index: indexSchema.safeParse(parseJson(text)).data }
  }

  async function load(projectId: string) {
    const stored = await storedChunks(projectId)
    const chunks: Chunk[] = []
    for (const number of (await readIndex(projectId)).index?.chunks ?? stored) {
      const text = await values.getItem(chunkKey(projectId, number))
      // An unreadable row stands for a missing chunk, so that the loss is reported.
      chunks.push({ number, rows: text ? fromLines(text) : [[`chunk-${number}`, ""]] })
    }
    const project = { chunks, highest: Math.max(0, ...stored) }
    loaded.set(projectId, project)
    return project
  }

  async function removeChunksExcept(projectId: string, kept: unknown[]): Promise<void> {
    for (const number of await storedChunks(projectId)) {
      if (!kept.includes(number)) await values.removeItem(chunkKey(projectId, number))
    }
  }

  return {
    async loadSummaries() {
      const summaries: Entry[] = []
      for (const projectId of await namesUnder(PREFIX)) {
        if (projectId.includes("/")) continue
        const { text, index } = await readIndex(projectId)
        summaries.push([projectId, index ? JSON.stringify(index.summary) : text])
      }
      return summaries
    },

    loadRows: async (projectId) => (await load(projectId)).chunks.flatMap((chunk) => chunk.rows),

    async save(projectId, summary, rows, removedIds) {
      const project = loaded.get(projectId) ?? (await load(projectId))
      const chunks = rechunk(project.chunks, rows, removedIds)
      for (const chunk of chunks.filter(({ number }) => !number)) {
        chunk.number = ++project.highest
        await values.setItem(chunkKey(projectId, chunk.number), toLines(chunk.rows))
      }

      const numbers = chunks.map((chunk) => chunk.number)
      await values.setItem(
        PREFIX + projectId,
        `{"summary":${summary},"chunks":[${numbers.join()}]}`,
      )
      project.chunks = chunks
      // The save has taken effect. What cannot be tidied now goes with the next one.
      await removeChunksExcept(projectId, numbers).catch(() => {})
    },

    async removeProject(projectId) {
      await values.removeItem(PREFIX + projectId)
      loaded.delete(projectId)
      await removeChunksExcept(projectId, [])
    },
  }
}

/** Keeps the full chunks that the save does not touch, and packs everything else anew. */
function rechunk(chunks: Chunk[], rows: Entry[], removedIds: string[]): Chunk[] {
  const replaced = new Set([...removedIds, ...rows.map(([id]) => id)])
  const kept = chunks.slice(0, -1).filter((chunk) => !chunk.rows.some(([id]) => replaced.has(id)))
  const others = chunks.filter((chunk) => !kept.includes(chunk)).flatMap((chunk) => chunk.rows)

  const packed: Chunk[] = []
  let characters = Infinity
  for (const row of [...others.filter(([id]) => !replaced.has(id)), ...rows]) {
    characters += row[1].length
    if (characters > CHUNK_CHARACTERS) {
      packed.push({ rows: [] })
      characters = row[1].length
    }
    packed.at(-1)?.rows.push(row)
  }
  return [...kept, ...packed]
}

// A line for each row, so that damage to one leaves the others readable.
function toLines(rows: Entry[]): string {
  return rows.map(([id, json]) => `${id} ${json}`).join("\n")
}

function fromLines(text: string): Entry[] {
  return text.split("\n").map((line) => {
    const space = line.indexOf(" ")
    return [line.slice(0, space), line.slice(space + 1)]
  })
}
