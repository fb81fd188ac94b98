import { useMutation } from "@tanstack/react-query"
import { LogOut, UserRound } from "lucide-react"
import { useState } from "react"
import { Menu, MenuItem, MenuSeparator, Pills } from "@/components/ui"
import { signOut } from "@/data/session"
import { useSession } from "@/hooks/use-session"
import { type Appearance, APPEARANCES, applyAppearance, storedAppearance } from "@/lib/appearance"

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
      className="w-64"
      trigger={(props) => (
        <button
          type="button"
          title="Account"
          className="flex shrink-0 items-center gap-2.5 rounded-lg p-1.5 text-left hover:bg-foreground/7"
          {...props}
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
      )}
    >
      <p className="px-2.5 py-1.5 wrap-anywhere text-muted-foreground">{account.email}</p>
      <MenuSeparator />
      <div className="px-2.5 py-2">
        <Pills label="Appearance" choices={APPEARANCES} value={appearance} onChange={choose} />
      </div>
      <MenuSeparator />
      <MenuItem icon={LogOut} onSelect={() => leave.mutate()}>
        Sign out
      </MenuItem>
    </Menu>
  )
}
