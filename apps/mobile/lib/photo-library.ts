import { itemInput, PHOTO_KINDS } from "@fixvouch/domain"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker"
import { z } from "zod"
import { parseJson } from "@/store/parse-json"
import { explainSaveFailure } from "@/store/save-failure"
import type { PhotoTarget } from "./photo-intake"

const STORAGE_KEY = "library-pick"

/** Android's picker offers no more than this at a time. */
const MOST_AT_ONCE = 100

const storedPick = z.object({
  limit: z.number(),
  target: z.object({
    projectId: z.string(),
    itemId: z.string(),
    kind: z.enum(PHOTO_KINDS),
    carried: itemInput.pick({ location: true, contractorId: true, dueDate: true }).optional(),
  }),
})

const refusal = z.object({ code: z.string().includes("PERMISSION") })

/** The system's picker needs no permission, so none is asked for. A phone may still refuse it. */
export async function pickFromLibrary(target: PhotoTarget, room: number) {
  const limit = Math.min(room, MOST_AT_ONCE)
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ target, limit })).catch(
    explainSaveFailure,
  )
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    })
    return urisOf(assets, limit)
  } catch (cause) {
    if (refusal.safeParse(cause).success) return "refused"
    throw new Error("The library could not hand over those photos. Try again.", { cause })
  }
}

export async function pickLogo(): Promise<string | undefined> {
  // Otherwise an interrupted pick would put the logo on the item that last took photos.
  await AsyncStorage.removeItem(STORAGE_KEY)
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" })
  return assets?.[0]?.uri
}

/** Android may close the app's screens while its picker is open, and keeps what was picked. */
export async function interruptedPick() {
  const result = await getPendingResultAsync()
  if (!result || !("assets" in result)) return null
  const pick = storedPick.safeParse(parseJson((await AsyncStorage.getItem(STORAGE_KEY)) ?? "")).data
  return pick ? { target: pick.target, uris: urisOf(result.assets, pick.limit) } : null
}

/** The plan's limit must not rest on the picker keeping to it. */
function urisOf(assets: { uri: string }[] | null, limit: number): string[] {
  return (assets ?? []).slice(0, limit).map((asset) => asset.uri)
}
