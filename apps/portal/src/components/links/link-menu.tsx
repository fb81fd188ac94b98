import type { Link } from "@fixvouch/api"
import { revokeWarning } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Ban, CalendarPlus, KeyRound, ListPlus, Share2 } from "lucide-react"
import { useState } from "react"
import { MenuItem, MenuSeparator, MoreMenu, useConfirm } from "@/components/ui"
import { revokeLink, shareLinkAgain } from "@/data/links"
import { notify } from "@/lib/notices"
import { AddItemsDialog, ExtendDialog, PinDialog } from "./link-dialogs"
import { ShareDialog } from "./share-dialog"

export function LinkMenu({ link }: { link: Link }) {
  const confirm = useConfirm()
  const [dialog, setDialog] = useState<"items" | "expiry" | "pin">()
  const close = () => setDialog(undefined)
  const share = useMutation({ mutationFn: shareLinkAgain })
  const revoke = useMutation({ mutationFn: revokeLink, onSuccess: () => notify("Link revoked") })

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
          Change PIN
        </MenuItem>
        <MenuSeparator />
        <MenuItem icon={Ban} destructive onSelect={askToRevoke}>
          Revoke
        </MenuItem>
      </MoreMenu>
      {share.data && <ShareDialog shared={share.data} onClose={share.reset} />}
      {dialog === "items" && <AddItemsDialog link={link} onClose={close} />}
      {dialog === "expiry" && <ExtendDialog link={link} onClose={close} />}
      {dialog === "pin" && <PinDialog link={link} onClose={close} />}
    </>
  )
}
