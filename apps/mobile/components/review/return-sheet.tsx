import { COMMON_RETURN_REASONS, returnReasonInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { Button, Chip, ChipRow, FormTextField, Sheet } from "@/components/ui"

const returnForm = z.object({ reason: returnReasonInput })

interface ReturnSheetProps {
  /** It stays mounted while closed, so that another look at the photos costs no typed text. */
  open: boolean
  contractorName: string
  busy: boolean
  onReturn: (reason: string) => void
  onClose: () => void
}

export function ReturnSheet({ open, contractorName, busy, onReturn, onClose }: ReturnSheetProps) {
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(returnForm),
    defaultValues: { reason: "" },
  })

  function append(sentence: string) {
    const reason = [getValues("reason").trim(), `${sentence}.`].filter(Boolean).join(" ")
    setValue("reason", reason, { shouldValidate: true })
  }

  if (!open) return null
  return (
    <Sheet title={`Return to ${contractorName}`} onClose={onClose}>
      <View className="gap-3 px-4 pt-1">
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="What still needs doing?"
          multiline
        />
        <ChipRow>
          {COMMON_RETURN_REASONS.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => append(reason)} />
          ))}
        </ChipRow>
        <Button
          label="Return work"
          busy={busy}
          onPress={handleSubmit(({ reason }) => onReturn(reason))}
        />
      </View>
    </Sheet>
  )
}
