import { countOf, type LinkChoices } from "@fixvouch/domain"
import { ContractorSheet } from "@/components/item/contractor-sheet"
import { ListRow, Separator } from "@/components/ui"
import { CalendarClock, HardHat, KeyRound } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { ExpirySheet } from "./expiry-sheet"
import { PinSheet } from "./pin-sheet"

export type LinkSetting = "contractor" | "expiry" | "pin"

interface LinkSettingsProps {
  project: OpenProject
  choices: Pick<LinkChoices, "days" | "pin"> & { contractorId: string | undefined }
  onChoose: (values: Partial<LinkChoices>) => void
  /** The setting whose sheet is open. */
  open: LinkSetting | undefined
  onOpen: (setting: LinkSetting | undefined) => void
  disabled: boolean
}

/** Whom a new link is for, how long it lasts and what guards it. */
export function LinkSettings(props: LinkSettingsProps) {
  const { project, choices, onChoose, open, onOpen, disabled } = props
  const { contractorId, days, pin } = choices
  const contractor = project.contractors.find(({ id }) => id === contractorId)
  const close = () => onOpen(undefined)

  return (
    <>
      <ListRow
        icon={HardHat}
        title={contractor?.name ?? "Contractor"}
        value={contractor ? undefined : "Choose"}
        accessibilityHint="Chooses the contractor"
        disabled={disabled}
        onPress={() => onOpen("contractor")}
      />
      <Separator />
      <ListRow
        icon={CalendarClock}
        title="Expires"
        value={`In ${countOf(days, "day")}`}
        disabled={disabled}
        onPress={() => onOpen("expiry")}
      />
      <Separator />
      <ListRow
        icon={KeyRound}
        title="PIN"
        value={pin ?? "None"}
        disabled={disabled}
        onPress={() => onOpen("pin")}
      />
      <Separator />

      {open === "contractor" && (
        <ContractorSheet
          project={project}
          required
          value={contractorId}
          onChange={(id) => onChoose({ contractorId: id ?? undefined })}
          onClose={close}
        />
      )}
      {open === "expiry" && (
        <ExpirySheet
          title="The link expires"
          value={days}
          onChange={(chosen) => onChoose({ days: chosen })}
          onClose={close}
        />
      )}
      {open === "pin" && (
        <PinSheet
          title="Protect the link"
          hint="It is not in the message, so tell the contractor another way."
          value={pin}
          removable={pin !== null}
          onChange={(chosen) => onChoose({ pin: chosen })}
          onClose={close}
        />
      )}
    </>
  )
}
