import { countOf, extensionsOf, formatInstant, type LinkDays } from "@fixvouch/domain"
import { ChoiceSheet } from "@/components/ui"
import { useServices } from "@/hooks/use-device"

interface ExpirySheetProps {
  title: string
  /** Leaves out the choices that end before this. */
  expiresAt?: string
  value?: LinkDays
  onChange: (days: LinkDays) => void
  onClose: () => void
}

export function ExpirySheet({ expiresAt, ...sheet }: ExpirySheetProps) {
  const now = useServices().now()
  const options = extensionsOf({ expiresAt: expiresAt ?? now.toISOString() }, now).map(
    ({ days, until }) => ({
      value: days,
      label: `${countOf(days, "day")} from now`,
      hint: formatInstant(until),
    }),
  )
  return <ChoiceSheet options={options} {...sheet} />
}
