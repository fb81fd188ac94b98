import type { Link } from "@fixvouch/api"
import type { Project } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { MenuSheet } from "@/components/ui"
import { CalendarPlus, KeyRound, Link2Off, ListPlus, Share2 } from "@/components/ui/icons"
import { useLinkActions } from "@/hooks/use-link-actions"
import { useShareAgain } from "@/hooks/use-share-again"
import { ExpirySheet } from "./expiry-sheet"
import { LinkRow } from "./link-row"
import { PinSheet } from "./pin-sheet"

interface LiveLinkProps {
  project: Project
  link: Link
}

/** A link's row, with all that its sender can do to it. */
export function LiveLink({ project, link }: LiveLinkProps) {
  const navigation = useNavigation()
  const shareAgain = useShareAgain(project)
  const { extend, setPin, revoke, busy } = useLinkActions(link)
  const [sheet, setSheet] = useState<"menu" | "expiry" | "pin">()
  const close = () => setSheet(undefined)
  const pinLabel = link.hasPin ? "Change PIN" : "Add a PIN"

  return (
    <>
      <LinkRow link={link} busy={busy || shareAgain.isPending} onPress={() => setSheet("menu")} />
      {sheet === "menu" && (
        <MenuSheet
          title={link.contractorName}
          onClose={close}
          actions={[
            {
              label: "Share again",
              icon: Share2,
              onPress: () => shareAgain.mutate({ linkId: link.id }),
            },
            {
              label: "Add items",
              icon: ListPlus,
              onPress: () => navigation.navigate("AddLinkItems", { link }),
            },
            { label: "Extend", icon: CalendarPlus, onPress: () => setSheet("expiry") },
            { label: pinLabel, icon: KeyRound, onPress: () => setSheet("pin") },
            { label: "Revoke", icon: Link2Off, destructive: true, onPress: () => void revoke() },
          ]}
        />
      )}
      {sheet === "expiry" && (
        <ExpirySheet
          title="Extend to"
          expiresAt={link.expiresAt}
          onChange={extend}
          onClose={close}
        />
      )}
      {sheet === "pin" && (
        <PinSheet
          title={pinLabel}
          hint="Every browser that has the link open is asked for the new PIN."
          removable={link.hasPin}
          onChange={setPin}
          onClose={close}
        />
      )}
    </>
  )
}
