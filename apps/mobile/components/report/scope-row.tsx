import { useState } from "react"
import { type Choice, ChoiceSheet, ListRow } from "@/components/ui"
import type { LucideIcon } from "@/components/ui/icons"

interface ScopeRowProps {
  icon: LucideIcon
  title: string
  /** What `null` is called. */
  all: string
  choices: Choice<string>[]
  value: string | null
  onChange: (value: string | null) => void
}

/** Narrows the report to one contractor or one location. */
export function ScopeRow({ icon, title, all, choices, value, onChange }: ScopeRowProps) {
  const [open, setOpen] = useState(false)
  const label = choices.find((choice) => choice.value === value)?.label ?? all
  return (
    <>
      <ListRow icon={icon} title={title} value={label} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          title={title}
          options={[{ value: null, label: all }, ...choices]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
