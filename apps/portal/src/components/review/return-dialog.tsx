import { type PendingReview, returnReasonInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { FormDialog, FormTextarea } from "@/components/ui"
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
    </FormDialog>
  )
}
