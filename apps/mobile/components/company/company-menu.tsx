import { type Company, endpoints } from "@fixvouch/api"
import { can, companyNameInput } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { IconButton, MenuSheet, NameSheet, Spinner, useConfirm } from "@/components/ui"
import { EllipsisVertical, LogOut, Pencil, Trash2 } from "@/components/ui/icons"
import { useChangeAccount } from "@/hooks/use-change-account"

interface CompanyMenuProps {
  company: Company
}

export function CompanyMenu({ company: { id: companyId, name, role } }: CompanyMenuProps) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const [sheet, setSheet] = useState<"menu" | "rename" | null>(null)
  const close = () => setSheet(null)
  const rename = useChangeAccount(endpoints.renameCompany, close)
  const leave = useChangeAccount(endpoints.leaveCompany, () => navigation.goBack())
  const remove = useChangeAccount(endpoints.deleteCompany, () => navigation.goBack())
  const isAdmin = can(role, "manageCompany")

  async function askToLeave() {
    const sure = await confirm({
      title: `Leave ${name}?`,
      message: "Its projects leave your phone. To come back you need a new invitation.",
      confirmLabel: "Leave company",
      destructive: true,
    })
    if (sure) leave.mutate({ companyId })
  }

  async function askToDelete() {
    const sure = await confirm({
      title: `Delete ${name}?`,
      message: "It must have no projects left. Its members keep their own accounts.",
      confirmLabel: "Delete company",
      destructive: true,
    })
    if (sure) remove.mutate({ companyId })
  }

  if (leave.isPending || remove.isPending) return <Spinner />
  return (
    <>
      <IconButton icon={EllipsisVertical} label="Company menu" onPress={() => setSheet("menu")} />
      {sheet === "menu" && (
        <MenuSheet
          title={name}
          onClose={close}
          actions={[
            isAdmin && { label: "Rename", icon: Pencil, onPress: () => setSheet("rename") },
            { label: "Leave company", icon: LogOut, onPress: askToLeave },
            isAdmin && {
              label: "Delete company",
              icon: Trash2,
              destructive: true,
              onPress: askToDelete,
            },
          ]}
        />
      )}
      {sheet === "rename" && (
        <NameSheet
          title="Rename company"
          label="Company name"
          name={name}
          schema={companyNameInput}
          saveLabel="Save"
          busy={rename.isPending}
          onSave={(typed) => rename.mutate({ companyId, name: typed })}
          onClose={close}
        />
      )}
    </>
  )
}
