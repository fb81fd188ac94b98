export const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const
export type Appearance = (typeof APPEARANCES)[number]["value"]

const STORAGE_KEY = "appearance"

export function storedAppearance(): Appearance {
  const stored = localStorage.getItem(STORAGE_KEY)
  return APPEARANCES.find(({ value }) => value === stored)?.value ?? "system"
}

export function applyAppearance(appearance: Appearance): void {
  localStorage.setItem(STORAGE_KEY, appearance)
  document.documentElement.dataset.appearance = appearance
}
