import { countOf, type DateOrder } from "@fixvouch/domain"
import { Banner, Card, CheckboxRow, type Choice, Field, Pills, Select } from "@/components/ui"
import type { ImportInput, ImportPreview } from "@/data/spreadsheets"
import { rowList } from "./row-list"

export interface CorrectionProps {
  preview: ImportPreview
  input: ImportInput
  onCorrect: (corrections: Partial<ImportInput>) => void
}

const ORDERS: Choice<DateOrder>[] = [
  { value: "day-first", label: "Day first" },
  { value: "month-first", label: "Month first" },
]

export function ImportOptions({ preview, input, onCorrect }: CorrectionProps) {
  const { sheets, topRows, dates, questions, existingRows, repeatableCount } = preview
  const headers = topRows.map(({ row, text }) => ({ value: row, label: `Row ${row}: ${text}` }))

  return (
    <Card title="How the file is read">
      {questions[0] && <Banner tone="warning">{questions[0].message}</Banner>}
      {sheets.length > 1 && <SheetChoice preview={preview} input={input} onCorrect={onCorrect} />}
      <Field label="Header row" hint="The items are the rows below it.">
        {(control) => (
          <Select
            {...control}
            choices={[{ value: 0, label: "No header" }, ...headers]}
            value={input.headerRow ?? preview.headerRow}
            onChange={({ target }) => onCorrect({ headerRow: Number(target.value) })}
          />
        )}
      </Field>
      {dates && (
        <Pills
          label={`Dates such as ${dates.example}`}
          choices={ORDERS}
          value={input.dateOrder ?? dates.order}
          onChange={(dateOrder) => onCorrect({ dateOrder })}
        />
      )}
      {repeatableCount > 0 && (
        <Option
          label={`Fill ${countOf(repeatableCount, "blank location")} from the row above`}
          hint="For a list that names each room only once."
          checked={input.repeatLocations ?? false}
          onChange={(repeatLocations) => onCorrect({ repeatLocations })}
        />
      )}
      {existingRows.length > 0 && (
        <Option
          label={`Skip ${countOf(existingRows.length, "row")} already in this project`}
          hint={rowList(existingRows)}
          checked={input.skipExisting}
          onChange={(skipExisting) => onCorrect({ skipExisting })}
        />
      )}
    </Card>
  )
}

function SheetChoice({ preview, input, onCorrect }: CorrectionProps) {
  const unsettled = preview.questions.some(({ about }) => about === "sheet")
  const sheet = input.sheet ?? (unsettled ? "" : preview.sheet)
  const choices = preview.sheets.map(({ name, itemCount }, value) => ({
    value,
    label: itemCount > 0 ? `${name} (${countOf(itemCount, "row")})` : name,
  }))
  // What was corrected on one sheet says nothing about another.
  const uncorrected = { headerRow: undefined, fields: undefined, dateOrder: undefined }

  return (
    <Field label="Sheet">
      {(control) => (
        <Select
          {...control}
          choices={sheet === "" ? [{ value: "", label: "Choose a sheet" }, ...choices] : choices}
          value={sheet}
          onChange={({ target }) => onCorrect({ ...uncorrected, sheet: Number(target.value) })}
        />
      )}
    </Field>
  )
}

interface OptionProps {
  label: string
  hint: string
  checked: boolean
  onChange: (checked: boolean) => void
}

function Option({ label, hint, checked, onChange }: OptionProps) {
  return (
    <div>
      <CheckboxRow checked={checked} onChange={({ target }) => onChange(target.checked)}>
        {label}
      </CheckboxRow>
      <p className="line-clamp-3 pl-6.5 text-xs text-muted-foreground">{hint}</p>
    </div>
  )
}
