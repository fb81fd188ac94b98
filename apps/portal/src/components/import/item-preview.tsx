import {
  countOf,
  formatDay,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  NO_CONTRACTOR,
  PRIORITY_LABELS,
} from "@fixvouch/domain"
import { Badge, StatusBadge, Table } from "@/components/ui"
import type { ImportPreview } from "@/data/spreadsheets"

// Notes stand under the description.
const FIELDS = IMPORT_FIELDS.filter((field) => field !== "notes")
const HEADINGS = ["Row", ...FIELDS.map((field) => IMPORT_FIELD_LABELS[field])]

export function ItemPreview({ preview }: { preview: ImportPreview }) {
  const { firstItems, itemCount, newContractors, dates } = preview
  if (itemCount === 0) return null
  const unsettled = dates?.order === null

  return (
    <>
      <div className="mt-2 flex items-baseline justify-between">
        <h2 className="font-semibold">Preview</h2>
        {itemCount > firstItems.length && (
          <p className="text-muted-foreground">
            The first {firstItems.length} of {countOf(itemCount, "item")}
          </p>
        )}
      </div>
      <Table label="Preview" headings={HEADINGS}>
        {firstItems.map(({ contractor, dueDate, ...item }) => (
          <tr key={item.row}>
            <td className="text-muted-foreground tabular-nums">{item.row}</td>
            <td className="max-w-32 truncate">{item.reference}</td>
            <td className="min-w-64 wrap-anywhere">
              <p className="line-clamp-2 font-medium">{item.description}</p>
              <p className="line-clamp-1 text-xs text-muted-foreground">{item.notes}</p>
            </td>
            <td className="min-w-44 wrap-anywhere">
              <p className="line-clamp-2">{item.location}</p>
            </td>
            <td className="min-w-52">
              <div className="flex items-center gap-2">
                {contractor ? (
                  <p className="line-clamp-2 wrap-anywhere">{contractor}</p>
                ) : (
                  <p className="text-muted-foreground">{NO_CONTRACTOR}</p>
                )}
                {contractor && newContractors.includes(contractor) && <Badge>New</Badge>}
              </div>
            </td>
            <td>{PRIORITY_LABELS[item.priority]}</td>
            <td className="whitespace-nowrap">
              {dueDate &&
                (unsettled ? <Badge tone="warning">Day or month?</Badge> : formatDay(dueDate))}
            </td>
            <td>
              <StatusBadge status={item.status} />
            </td>
          </tr>
        ))}
      </Table>
    </>
  )
}
