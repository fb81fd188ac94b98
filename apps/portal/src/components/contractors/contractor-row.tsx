import { can, type Contractor, countByStatus, filterItems, progressOf } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Pencil, Send, Trash2 } from "lucide-react"
import { useState } from "react"
import { Link } from "react-router"
import { SendDialog } from "@/components/links/send-dialog"
import { Badge, MenuItem, MoreMenu, ProgressBar, useConfirm } from "@/components/ui"
import { updateContractor } from "@/data/contractors"
import { useProject } from "@/hooks/use-project"
import { useToday } from "@/hooks/use-today"
import { registerPath } from "@/lib/register-view"
import { ContractorDialog } from "./contractor-dialog"

export function ContractorRow({ contractor }: { contractor: Contractor }) {
  const { project, records, role } = useProject()
  const today = useToday()
  const filter = { contractorIds: [contractor.id] }
  const items = filterItems(records.items, filter, today)
  const overdue = filterItems(items, { overdue: true }, today).length
  const { total, outstanding, percent } = progressOf(countByStatus(items))

  return (
    <tr>
      <td className="min-w-40 wrap-anywhere">
        <Link to={registerPath(project.id, { filter })} className="font-medium hover:underline">
          {contractor.name}
        </Link>
        <p className="text-xs text-muted-foreground">
          {[contractor.trade, contractor.contactEmail].filter(Boolean).join(" · ")}
        </p>
      </td>
      <td className="w-1/4 min-w-36">
        <p className="mb-1.5 text-xs text-muted-foreground">
          {total > 0 ? `${outstanding} open of ${total}` : "No items"}
        </p>
        <ProgressBar label={`Progress of ${contractor.name}`} percent={percent} />
      </td>
      <td className="w-1/6">
        {overdue > 0 ? (
          <Badge tone="danger">{overdue} overdue</Badge>
        ) : (
          <span className="text-muted-foreground">None</span>
        )}
      </td>
      <td className="w-0">{can(role, "edit") && <ContractorMenu contractor={contractor} />}</td>
    </tr>
  )
}

function ContractorMenu({ contractor }: { contractor: Contractor }) {
  const { role } = useProject()
  const confirm = useConfirm()
  const [dialog, setDialog] = useState<"send" | "edit">()
  const close = () => setDialog(undefined)
  const removal = useMutation({
    mutationFn: () => updateContractor(contractor, { deletedAt: new Date().toISOString() }),
  })

  async function askToRemove() {
    const confirmed = await confirm({
      title: `Remove ${contractor.name}?`,
      message: "They can no longer be chosen. Their items, links and evidence stay as they are.",
      confirmLabel: "Remove",
      destructive: true,
    })
    if (confirmed) removal.mutate()
  }

  return (
    <>
      <MoreMenu label={`Actions for ${contractor.name}`}>
        {can(role, "sendLinks") && (
          <MenuItem icon={Send} onSelect={() => setDialog("send")}>
            Send link
          </MenuItem>
        )}
        <MenuItem icon={Pencil} onSelect={() => setDialog("edit")}>
          Edit
        </MenuItem>
        <MenuItem icon={Trash2} destructive onSelect={askToRemove}>
          Remove
        </MenuItem>
      </MoreMenu>
      {dialog === "send" && <SendDialog contractorId={contractor.id} onClose={close} />}
      {dialog === "edit" && <ContractorDialog contractor={contractor} onClose={close} />}
    </>
  )
}
