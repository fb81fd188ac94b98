// Who is signed in, as the server last described her, so that the app starts without a signal.
import { type Account, accountSchema } from "@fixvouch/api"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { parseJson } from "../store/parse-json"
import { STORAGE_FORMAT } from "../store/record-storage"

const KEY = `account/v${STORAGE_FORMAT}`

export async function recallAccount(): Promise<Account | undefined> {
  return accountSchema.safeParse(parseJson(await AsyncStorage.getItem(KEY))).data
}

export function rememberAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(account))
}

export function forgetAccount(): Promise<void> {
  return AsyncStorage.removeItem(KEY)
}
