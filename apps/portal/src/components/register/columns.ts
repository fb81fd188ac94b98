import type { SortKey } from "@/lib/register-view"

/** Each column's width, and the width of the table below which it gives way. */
export const COLUMN_CLASSES: Record<SortKey, string> = {
  number: "w-11 shrink-0",
  description: "min-w-0 flex-3",
  location: "min-w-0 flex-[1.7] @max-5xl:hidden",
  contractor: "min-w-0 flex-[1.3] @max-3xl:hidden",
  priority: "w-21 shrink-0 @max-4xl:hidden",
  dueDate: "w-27 shrink-0 @max-xl:hidden",
  status: "w-28 shrink-0 @max-md:w-auto",
}

export const COLUMNS: { key: SortKey; label: string }[] = [
  { key: "number", label: "No." },
  { key: "description", label: "Description" },
  { key: "location", label: "Location" },
  { key: "contractor", label: "Contractor" },
  { key: "priority", label: "Priority" },
  { key: "dueDate", label: "Due date" },
  { key: "status", label: "Status" },
]
