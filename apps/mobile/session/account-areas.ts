// Which database and photo folder hold an address's work. They are named after her user id, but a
// server that was restored from before she signed up gives her a new id, and her work must follow.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { z } from "zod"
import type { Services } from "../services/services"
import { parseJson } from "../store/parse-json"
import { photoFolderOf } from "../store/photo-folder"
import { STORAGE_FORMAT } from "../store/record-storage"

const areaSchema = z.object({ name: z.string(), userId: z.string() })
type Area = z.infer<typeof areaSchema>

const keyOf = (email: string) => `areas/v${STORAGE_FORMAT}/${email}`

export async function recallArea(email: string): Promise<Area | undefined> {
  return areaSchema.safeParse(parseJson(await AsyncStorage.getItem(keyOf(email)))).data
}

export function rememberArea(email: string, area: Area): Promise<void> {
  return AsyncStorage.setItem(keyOf(email), JSON.stringify(area))
}

/** It is forgotten last, so that an erasure which is cut short is made again. */
export async function eraseArea({ files, accountStorage }: Services, email: string, name: string) {
  await files.remove(photoFolderOf(name))
  await accountStorage.erase(name)
  await AsyncStorage.removeItem(keyOf(email))
}
