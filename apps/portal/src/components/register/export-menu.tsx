import { countOf, type ExportFormat, type ItemFilter } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Download, FileSpreadsheet, FileText } from "lucide-react"
import { Button, Menu, MenuItem, MenuLabel } from "@/components/ui"
import { exportRegister } from "@/data/spreadsheets"
import { useProject } from "@/hooks/use-project"

interface ExportMenuProps {
  filter: ItemFilter
  /** How many items the filter lets through. */
  count: number
}

export function ExportMenu({ filter, count }: ExportMenuProps) {
  const { project } = useProject()
  const { mutate: exportAs, isPending } = useMutation({
    mutationFn: (format: ExportFormat) => exportRegister(project, filter, format),
  })

  return (
    <Menu
      trigger={
        <Button icon={Download} busy={isPending} disabled={count === 0}>
          Export
        </Button>
      }
    >
      <MenuLabel>{countOf(count, "item")} in this view</MenuLabel>
      <MenuItem icon={FileSpreadsheet} onSelect={() => exportAs("xlsx")}>
        Excel workbook
      </MenuItem>
      <MenuItem icon={FileText} onSelect={() => exportAs("csv")}>
        CSV file
      </MenuItem>
    </Menu>
  )
}
