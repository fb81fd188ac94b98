import { IMPORT_FIELD_LABELS, IMPORT_FIELDS } from "@fixvouch/domain"
import { ArrowRight } from "lucide-react"
import { Card, Select } from "@/components/ui"
import { cn } from "@/lib/cn"
import type { CorrectionProps } from "./import-options"

const FIELD_CHOICES = [
  { value: "", label: "Don't import" },
  ...IMPORT_FIELDS.map((value) => ({ value, label: IMPORT_FIELD_LABELS[value] })),
]

export function ColumnMapping({
  preview: { columns },
  input: { fields },
  onCorrect,
}: CorrectionProps) {
  const used = columns.filter(({ field }) => field).length

  function choose(letter: string, value: string) {
    const field = IMPORT_FIELDS.find((candidate) => candidate === value) ?? null
    onCorrect({ fields: { ...fields, [letter]: field } })
  }

  return (
    <Card
      title="Columns"
      aside={
        <p className="text-muted-foreground">
          {used} of {columns.length} imported
        </p>
      }
      className="gap-2"
    >
      {columns.length === 0 && (
        <p className="text-muted-foreground">There is nothing below the header row.</p>
      )}
      <ul className="-mb-2 divide-y">
        {columns.map(({ letter, heading, examples, field: found }) => {
          const name = heading || `Column ${letter}`
          const field = fields && letter in fields ? fields[letter] : found
          return (
            <li key={letter} className="flex items-center gap-3 py-2">
              <span
                aria-hidden
                className="w-7 shrink-0 rounded-md bg-muted text-center text-xs/7 font-medium text-muted-foreground"
              >
                {letter}
              </span>
              <div className="min-w-0 flex-1">
                <p className={cn("truncate font-medium", !field && "text-muted-foreground")}>
                  {name}
                </p>
                <p className="line-clamp-2 text-xs wrap-anywhere text-muted-foreground">
                  {examples.join(" · ")}
                </p>
              </div>
              <ArrowRight className={cn("text-muted-foreground", !field && "invisible")} />
              <Select
                aria-label={`Import ${name} as`}
                choices={FIELD_CHOICES}
                value={field ?? ""}
                onChange={({ target }) => choose(letter, target.value)}
                className={cn("w-38 shrink-0", !field && "text-muted-foreground")}
              />
            </li>
          )
        })}
      </ul>
    </Card>
  )
}
