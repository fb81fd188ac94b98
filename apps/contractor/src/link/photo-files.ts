// The photos that are not uploaded yet. IndexedDB keeps them through a reload, as plain bytes,
// because Safari's private tabs cannot store a Blob.
import { del, get, set } from "idb-keyval"
import { survivesReload } from "./drafts"

const inMemory = new Map<string, Blob>()

export async function keepPhoto(id: string, jpeg: Blob): Promise<void> {
  try {
    await set(id, await new Response(jpeg).arrayBuffer())
  } catch {
    inMemory.set(id, jpeg)
    survivesReload.value = false
  }
}

export async function readPhoto(id: string): Promise<Blob | undefined> {
  if (inMemory.has(id)) return inMemory.get(id)
  const bytes = await get<ArrayBuffer>(id)
  return bytes && new Blob([bytes], { type: "image/jpeg" })
}

export async function forgetPhoto(id: string): Promise<void> {
  inMemory.delete(id)
  try {
    await del(id)
  } catch {
    // A browser without IndexedDB has nothing there to forget.
  }
}
