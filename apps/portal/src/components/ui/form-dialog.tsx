import type { PlanLimit } from "@fixvouch/domain"
import type { ReactNode } from "react"
import type { FieldValues } from "react-hook-form"
import { useBeforeUnload } from "react-router"
import { LimitBanner } from "./banner"
import { Button } from "./button"
import { DISCARD_QUESTION, useConfirm } from "./confirm"
import { Dialog, DialogBody, DialogFooter } from "./dialog"
import { Form, FormError, type FormProps, SubmitButton } from "./form"

interface FormDialogProps<Values extends FieldValues, Parsed> extends FormProps<Values, Parsed> {
  title: string
  submitLabel: string
  /** The plan limit that stands in the way, if one does. */
  limit?: PlanLimit
  /** Stands opposite the buttons. */
  aside?: ReactNode
  onClose: () => void
}

export function FormDialog<Values extends FieldValues, Parsed>({
  title,
  submitLabel,
  limit,
  aside,
  form,
  onSubmit,
  onClose,
  className,
  children,
}: FormDialogProps<Values, Parsed>) {
  const confirm = useConfirm()
  const { isDirty } = form.formState
  useBeforeUnload((event) => isDirty && event.preventDefault())

  async function cancel() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose()
  }

  return (
    <Dialog title={title} onClose={cancel} className={className}>
      <Form form={form} onSubmit={onSubmit} className="flex min-h-0 flex-col">
        <DialogBody>
          {limit && <LimitBanner limit={limit} />}
          {children}
        </DialogBody>
        <DialogFooter>
          <FormError />
          <div className="mr-auto">{aside}</div>
          <Button onClick={cancel}>Cancel</Button>
          <SubmitButton disabled={Boolean(limit)}>{submitLabel}</SubmitButton>
        </DialogFooter>
      </Form>
    </Dialog>
  )
}
