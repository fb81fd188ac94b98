import { COMMON_RETURN_REASONS, type PendingReview, returnReasonInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { Chip, FormDialog, FormTextarea } from "@/components/ui"
import { decide } from "@/data/review"
import { notify } from "@/lib/notices"

const returnForm = z.object({ reason: returnReasonInput })

interface ReturnDialogProps {
  review: PendingReview
  onReturned: () => void
  onClose: () => void
}

export function ReturnDialog({ review, onReturned, onClose }: ReturnDialogProps) {
  const form = useForm({ resolver: zodResolver(returnForm), defaultValues: { reason: "" } })

  function addReason(reason: string) {
    const typed = form.getValues("reason")
    form.setValue("reason", typed ? `${typed}\n${reason}` : reason, {
      shouldDirty: true,
      shouldValidate: true,
    })
  }

  async function sendBack({ reason }: z.infer<typeof returnForm>) {
    await decide(review, { decision: "returned", reason })
    notify(`Returned item #${review.item.number}`)
    onReturned()
    onClose()
  }

  return (
    <FormDialog
      title={`Return item #${review.item.number}`}
      submitLabel="Return work"
      form={form}
      onSubmit={sendBack}
      onClose={onClose}
    >
      <FormTextarea
        name="reason"
        label="Reason"
        hint={`Say what is still wrong. ${review.submission.contractorName} sees it on the same link.`}
      />
      <div role="group" aria-label="Suggestions" className="flex flex-wrap gap-2">
        {COMMON_RETURN_REASONS.map((reason) => (
          <Chip key={reason} onClick={() => addReason(reason)}>
            {reason}
          </Chip>
        ))}
      </div>
    </FormDialog>
  )
}
