import { type ProjectRecords, type Status, STATUS_LABELS, STATUSES } from "@fixvouch/domain"
import {
  REPORT_CHOICES,
  type ReportOptions,
  reportOptionsSchema,
  reportScopes,
} from "@fixvouch/report"
import { View } from "react-native"
import { Chip, ChipRow, Field, PillTabs, Separator, SwitchRow } from "@/components/ui"
import { Check, HardHat, MapPin, Plus, Signature } from "@/components/ui/icons"
import { ScopeRow } from "./scope-row"

interface OptionFieldsProps {
  records: ProjectRecords
  options: ReportOptions
  onChange: (options: ReportOptions) => void
}

export function OptionFields({ records, options, onChange }: OptionFieldsProps) {
  const { contractors, places } = reportScopes(records)
  const { statuses } = options
  const statusError = reportOptionsSchema.shape.statuses.safeParse(statuses).error?.issues[0]

  function bind<Name extends keyof ReportOptions>(name: Name) {
    return {
      value: options[name],
      onChange: (value: ReportOptions[Name]) => onChange({ ...options, [name]: value }),
    }
  }

  function toggle(status: Status) {
    const others = statuses.filter((other) => other !== status)
    onChange({ ...options, statuses: statuses.includes(status) ? others : [...others, status] })
  }

  return (
    <>
      <View className="px-4 py-2">
        <Field label="Statuses" error={statusError?.message}>
          <ChipRow wrap>
            {STATUSES.map((status) => (
              <Chip
                key={status}
                label={STATUS_LABELS[status]}
                icon={statuses.includes(status) ? Check : Plus}
                selected={statuses.includes(status)}
                onPress={() => toggle(status)}
              />
            ))}
          </ChipRow>
        </Field>
      </View>
      <ScopeRow
        icon={HardHat}
        title="Contractor"
        all="All contractors"
        choices={contractors}
        {...bind("contractorId")}
      />
      <Separator />
      <ScopeRow
        icon={MapPin}
        title="Location"
        all="All locations"
        choices={places}
        {...bind("place")}
      />
      <Separator />
      <View className="gap-4 p-4">
        <Field label="Photos" hint="Small photos keep the file light enough to e-mail.">
          <PillTabs options={REPORT_CHOICES.photoSize} {...bind("photoSize")} />
        </Field>
        <Field label="Group by">
          <PillTabs options={REPORT_CHOICES.grouping} {...bind("grouping")} />
        </Field>
        <Field label="Paper">
          <PillTabs options={REPORT_CHOICES.paper} {...bind("paper")} />
        </Field>
      </View>
      <Separator />
      <SwitchRow
        icon={Signature}
        title="Sign-off block"
        subtitle="Lines for both parties to sign at handover"
        checked={options.signOff}
        onChange={(signOff) => onChange({ ...options, signOff })}
      />
    </>
  )
}
