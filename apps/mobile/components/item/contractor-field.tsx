import { NO_CONTRACTOR } from "@fixvouch/domain"
import { useState } from "react"
import { Pressable } from "react-native"
import { Field, Icon, Text } from "@/components/ui"
import { ChevronDown, HardHat } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { cn } from "@/lib/cn"
import { ContractorSheet } from "./contractor-sheet"

interface ContractorFieldProps {
  project: OpenProject
  value: string | null
  hint?: string
  onChange: (contractorId: string | null) => void
}

export function ContractorField({ hint, ...choice }: ContractorFieldProps) {
  const [picking, setPicking] = useState(false)
  const name = choice.project.contractors.find(({ id }) => id === choice.value)?.name

  return (
    <Field label="Contractor" hint={hint}>
      <Pressable
        role="button"
        aria-label={`Contractor: ${name ?? NO_CONTRACTOR}`}
        className="min-h-12 flex-row items-center gap-2 rounded-lg border border-input px-3 py-2 active:bg-muted"
        onPress={() => setPicking(true)}
      >
        <Icon as={HardHat} className="text-muted-foreground" />
        <Text numberOfLines={2} className={cn("flex-1", !name && "text-muted-foreground")}>
          {name ?? NO_CONTRACTOR}
        </Text>
        <Icon as={ChevronDown} className="text-muted-foreground" />
      </Pressable>
      {picking && <ContractorSheet {...choice} onClose={() => setPicking(false)} />}
    </Field>
  )
}
