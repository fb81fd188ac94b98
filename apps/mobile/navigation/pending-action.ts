// A phone may close the app while its user is in the mail app or the bank's. So the two screens
// that interrupt her work store their params, the pending action among them, and open again.
import AsyncStorage from "@react-native-async-storage/async-storage"
import {
  CommonActions,
  type NavigationAction,
  type NavigationContainerRef,
  StackActions,
} from "@react-navigation/native"
import { addDays } from "date-fns"
import { z } from "zod"
import { APP_VERSION } from "@/lib/app-version"
import { parseJson } from "@/store/parse-json"
import type { Routes } from "./routes"

/** In the order in which they stack: a guest signs in from the paywall. */
const INTERRUPTIONS = ["Paywall", "SignIn"] as const
export type Interruption = (typeof INTERRUPTIONS)[number]

type Resumable = Exclude<keyof Routes, Interruption>

/** The screen on which the user carries on, with what she had typed or selected as its params. */
export type PendingAction = {
  [Name in Resumable]: { type: Name; payload: Routes[Name] }
}[Resumable]

/** Goes back to the action's screen if it is still open, and opens it otherwise. */
export function resume(pending: PendingAction | undefined): NavigationAction {
  return pending ? StackActions.popTo(pending.type, pending.payload) : CommonActions.goBack()
}

// Another version's screens may take other params.
const storedSchema = z.object({
  version: z.literal(APP_VERSION),
  expiresAt: z.coerce.date(),
  params: z.looseObject({}),
})

const keyOf = (screen: Interruption) => `pending-action/${screen}`

export function saveInterruption(screen: Interruption, params: object, now: Date): Promise<void> {
  const stored = { version: APP_VERSION, expiresAt: addDays(now, 1), params }
  return AsyncStorage.setItem(keyOf(screen), JSON.stringify(stored))
}

export function forgetInterruption(screen: Interruption): Promise<void> {
  return AsyncStorage.removeItem(keyOf(screen))
}

export async function reopenInterruptions(navigation: NavigationContainerRef<Routes>, now: Date) {
  for (const screen of INTERRUPTIONS) {
    const text = await AsyncStorage.getItem(keyOf(screen))
    const stored = storedSchema.safeParse(parseJson(text ?? "")).data
    if (stored && stored.expiresAt > now)
      navigation.dispatch(StackActions.push(screen, stored.params))
    else if (text) await forgetInterruption(screen)
  }
}
