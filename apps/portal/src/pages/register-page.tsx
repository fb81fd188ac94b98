import { can, countOf } from "@fixvouch/domain"
import { ListChecks, Plus, SearchX, Upload } from "lucide-react"
import { useState } from "react"
import { ItemPanel } from "@/components/items/item-panel"
import { NewItemDialog } from "@/components/items/new-item-dialog"
import { BulkBar } from "@/components/register/bulk-bar"
import { ExportMenu } from "@/components/register/export-menu"
import { FilterBar } from "@/components/register/filter-bar"
import { RegisterTable } from "@/components/register/register-table"
import { Button, EmptyState, LinkButton, Page } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { useRegister } from "@/hooks/use-register"
import { useSelection } from "@/hooks/use-selection"
import { useShortcut } from "@/hooks/use-shortcut"
import { isFiltered } from "@/lib/register-view"

export function RegisterPage() {
  const { records, role } = useProject()
  const { view, changeView, rows, items } = useRegister()
  const selection = useSelection(items)
  const [adding, setAdding] = useState(false)
  const editable = can(role, "edit")
  useShortcut("n", editable ? () => setAdding(true) : undefined)

  const open = records.items.find(({ id }) => id === view.itemId)
  function stepTo(offset: number) {
    const neighbour = open && items[items.indexOf(open) + offset]
    return neighbour && (() => changeView({ itemId: neighbour.id }))
  }

  const waysToAdd = editable && (
    <>
      <LinkButton icon={Upload} to="import">
        Import
      </LinkButton>
      <Button variant="primary" icon={Plus} onClick={() => setAdding(true)}>
        New item
      </Button>
    </>
  )
  const empty = isFiltered(view.filter) ? (
    <EmptyState icon={SearchX} title="No items match" message="Try other words, or fewer filters.">
      <Button onClick={() => changeView({ filter: {} })}>Clear filters</Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={ListChecks}
      title="No items yet"
      message="Items that are recorded on site, added here or imported from a spreadsheet all land in this list."
    >
      {waysToAdd}
    </EmptyState>
  )

  return (
    <Page
      title="Register"
      subtitle={countOf(items.length, "item")}
      actions={
        <>
          <ExportMenu filter={view.filter} count={items.length} />
          {waysToAdd}
        </>
      }
    >
      <div className="relative flex min-h-0 flex-1">
        <div className="@container relative flex min-w-0 flex-1 flex-col">
          <FilterBar view={view} onChangeView={changeView} />
          {rows.length === 0 ? (
            empty
          ) : (
            <RegisterTable
              rows={rows}
              view={view}
              onChangeView={changeView}
              selection={editable ? selection : undefined}
            />
          )}
          {editable && <BulkBar items={selection.selected} onClear={selection.clear} />}
        </div>
        {open && (
          <ItemPanel
            key={open.id}
            item={open}
            onPrevious={stepTo(-1)}
            onNext={stepTo(1)}
            onClose={() => changeView({ itemId: undefined })}
          />
        )}
      </div>
      {adding && <NewItemDialog onClose={() => setAdding(false)} />}
    </Page>
  )
}
