import AsyncStorage from "@react-native-async-storage/async-storage"
import { Uniwind, useUniwind } from "uniwind"

export const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const
type Appearance = (typeof APPEARANCES)[number]["value"]

const STORAGE_KEY = "appearance"

export function useAppearance(): Appearance {
  const { theme, hasAdaptiveThemes } = useUniwind()
  return hasAdaptiveThemes ? "system" : theme
}

export async function setAppearance(appearance: Appearance): Promise<void> {
  Uniwind.setTheme(appearance)
  await AsyncStorage.setItem(STORAGE_KEY, appearance)
}

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY)
  if (stored === "light" || stored === "dark") Uniwind.setTheme(stored)
}
