import { ChevronDown } from "lucide-react"
import type { ReactNode } from "react"
import { Chip, type Choice, Menu, MenuCheckbox } from "@/components/ui"
import { toggled } from "@/lib/choices"

interface ChipMenuProps {
  label: string
  /** What is chosen, if anything is. */
  summary: string | undefined
  children: ReactNode
}

export function ChipMenu({ label, summary, children }: ChipMenuProps) {
  return (
    <Menu
      trigger={
        <Chip active={Boolean(summary)}>
          <span className="truncate">{summary ? `${label}: ${summary}` : label}</span>
          <ChevronDown className="-mr-1 size-3.5 opacity-70" />
        </Chip>
      }
    >
      {children}
    </Menu>
  )
}

interface MultiChipProps<Value> {
  label: string
  choices: Choice<Value>[]
  chosen?: Value[]
  onChange: (chosen: Value[]) => void
}

export function MultiChip<Value>({ label, choices, chosen = [], onChange }: MultiChipProps<Value>) {
  const only = chosen.length === 1 ? choices.find(({ value }) => value === chosen[0]) : undefined
  const count = chosen.length > 0 ? String(chosen.length) : undefined
  return (
    <ChipMenu label={label} summary={only?.label ?? count}>
      {choices.map(({ value, label: name }) => (
        <MenuCheckbox
          key={String(value)}
          checked={chosen.includes(value)}
          onToggle={() => onChange(toggled(chosen, value))}
        >
          {name}
        </MenuCheckbox>
      ))}
    </ChipMenu>
  )
}
