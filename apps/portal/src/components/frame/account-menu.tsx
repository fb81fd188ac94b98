import { useMutation } from "@tanstack/react-query"
import { LogOut, Monitor, Moon, Sun, UserRound } from "lucide-react"
import { useState } from "react"
import { Menu, MenuItem, MenuLabel, MenuSeparator } from "@/components/ui"
import { signOut } from "@/data/session"
import { useSession } from "@/hooks/use-session"
import { type Appearance, APPEARANCES, applyAppearance, storedAppearance } from "@/lib/appearance"

const APPEARANCE_ICONS = { system: Monitor, light: Sun, dark: Moon }

export function AccountMenu() {
  const { account } = useSession()
  const [appearance, setAppearance] = useState(storedAppearance)
  const leave = useMutation({ mutationFn: signOut })

  function choose(chosen: Appearance) {
    setAppearance(chosen)
    applyAppearance(chosen)
  }

  return (
    <Menu
      className="min-w-54"
      trigger={
        <button
          type="button"
          title="Account"
          className="flex shrink-0 items-center gap-2.5 rounded-lg p-1.5 text-left hover:bg-foreground/7"
        >
          <span className="grid size-8 shrink-0 place-items-center rounded-full border bg-card">
            <UserRound />
          </span>
          <span className="min-w-0 max-lg:hidden">
            <span className="block truncate font-medium">
              {account.displayName ?? account.email}
            </span>
            <span className="block text-xs text-muted-foreground">
              {account.isPro ? "FixVouch Pro" : "Free plan"}
            </span>
          </span>
        </button>
      }
    >
      <MenuLabel>{account.email}</MenuLabel>
      <MenuSeparator />
      <MenuLabel>Appearance</MenuLabel>
      {APPEARANCES.map(({ value, label }) => (
        <MenuItem
          key={value}
          icon={APPEARANCE_ICONS[value]}
          chosen={value === appearance}
          onSelect={() => choose(value)}
        >
          {label}
        </MenuItem>
      ))}
      <MenuSeparator />
      <MenuItem icon={LogOut} onSelect={() => leave.mutate()}>
        Sign out
      </MenuItem>
    </Menu>
  )
}
