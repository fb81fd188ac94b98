import type { Link } from "@fixvouch/api"
import { revokeWarning } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Ban, CalendarPlus, KeyRound, ListPlus, LockOpen, Share2 } from "lucide-react"
import { useState } from "react"
import { MenuItem, MenuSeparator, MoreMenu, useConfirm } from "@/components/ui"
import { changeLinkPin, revokeLink, shareLinkAgain } from "@/data/links"
import { notify } from "@/lib/notices"
import { AddItemsDialog } from "./add-items-dialog"
import { ExtendDialog } from "./extend-dialog"
import { PinDialog } from "./pin-dialog"
import { ShareDialog } from "./share-dialog"

export function LinkMenu({ link }: { link: Link }) {
  const confirm = useConfirm()
  const [dialog, setDialog] = useState<"items" | "expiry" | "pin">()
  const close = () => setDialog(undefined)
  const share = useMutation({ mutationFn: shareLinkAgain })
  const revoke = useMutation({ mutationFn: revokeLink, onSuccess: () => notify("Link revoked") })
  const removePin = useMutation({
    mutationFn: () => changeLinkPin(link, null),
    onSuccess: () => notify("PIN removed"),
  })
  const pinLabel = link.hasPin ? "Change PIN" : "Add a PIN"

  async function askToRemovePin() {
    const confirmed = await confirm({
      title: "Remove the PIN?",
      message: "Anyone who has the link can then open it.",
      confirmLabel: "Remove PIN",
    })
    if (confirmed) removePin.mutate()
  }

  async function askToRevoke() {
    const confirmed = await confirm({
      title: "Revoke this link?",
      message: revokeWarning(link.contractorName),
      confirmLabel: "Revoke link",
      destructive: true,
    })
    if (confirmed) revoke.mutate(link)
  }

  return (
    <>
      <MoreMenu label={`Actions for the link to ${link.contractorName}`}>
        <MenuItem icon={Share2} onSelect={() => share.mutate(link)}>
          Share again
        </MenuItem>
        <MenuItem icon={ListPlus} onSelect={() => setDialog("items")}>
          Add items
        </MenuItem>
        <MenuItem icon={CalendarPlus} onSelect={() => setDialog("expiry")}>
          Extend
        </MenuItem>
        <MenuItem icon={KeyRound} onSelect={() => setDialog("pin")}>
          {pinLabel}
        </MenuItem>
        {link.hasPin && (
          <MenuItem icon={LockOpen} onSelect={askToRemovePin}>
            Remove PIN
          </MenuItem>
        )}
        <MenuSeparator />
        <MenuItem icon={Ban} destructive onSelect={askToRevoke}>
          Revoke
        </MenuItem>
      </MoreMenu>
      {share.data && <ShareDialog shared={share.data} onClose={share.reset} />}
      {dialog === "items" && <AddItemsDialog link={link} onClose={close} />}
      {dialog === "expiry" && <ExtendDialog link={link} onClose={close} />}
      {dialog === "pin" && <PinDialog title={pinLabel} link={link} onClose={close} />}
    </>
  )
}
