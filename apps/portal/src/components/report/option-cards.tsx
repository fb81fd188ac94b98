import { STATUS_CHOICES } from "@fixvouch/domain"
import { REPORT_CHOICES, type ReportOptions, reportScopes } from "@fixvouch/report"
import { useMemo } from "react"
import { Card, CheckboxRow, Field, Pills, Select } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { toggled } from "@/lib/choices"

interface OptionCardProps {
  options: ReportOptions
  onChange: (part: Partial<ReportOptions>) => void
}

export function ContentsCard({ options, onChange }: OptionCardProps) {
  const { records } = useProject()
  const { contractors, places } = useMemo(() => reportScopes(records), [records])
  return (
    <Card title="Contents">
      <fieldset>
        <legend className="mb-1 font-medium">Statuses</legend>
        <div className="flex flex-wrap gap-x-5">
          {STATUS_CHOICES.map(({ value, label }) => (
            <CheckboxRow
              key={value}
              checked={options.statuses.includes(value)}
              onChange={() => onChange({ statuses: toggled(options.statuses, value) })}
            >
              {label}
            </CheckboxRow>
          ))}
        </div>
      </fieldset>
      <div className="grid gap-4 sm:grid-cols-2">
        <Field label="Contractor">
          {(control) => (
            <Select
              {...control}
              choices={[{ value: "", label: "All contractors" }, ...contractors]}
              value={options.contractorId ?? ""}
              onChange={({ target }) => onChange({ contractorId: target.value || null })}
            />
          )}
        </Field>
        <Field label="Location">
          {(control) => (
            <Select
              {...control}
              choices={[{ value: "", label: "All locations" }, ...places]}
              value={options.place ?? ""}
              onChange={({ target }) => onChange({ place: target.value || null })}
            />
          )}
        </Field>
      </div>
    </Card>
  )
}

export function LayoutCard({ options, onChange }: OptionCardProps) {
  return (
    <Card title="Layout">
      <div className="grid gap-4 sm:grid-cols-2">
        <Pills
          label="Photos"
          choices={REPORT_CHOICES.photoSize}
          value={options.photoSize}
          onChange={(photoSize) => onChange({ photoSize })}
        />
        <Pills
          label="Paper"
          choices={REPORT_CHOICES.paper}
          value={options.paper}
          onChange={(paper) => onChange({ paper })}
        />
      </div>
      <Pills
        label="Group by"
        choices={REPORT_CHOICES.grouping}
        value={options.grouping}
        onChange={(grouping) => onChange({ grouping })}
      />
      <CheckboxRow
        checked={options.signOff}
        onChange={() => onChange({ signOff: !options.signOff })}
      >
        Sign-off block for handover
      </CheckboxRow>
    </Card>
  )
}
