import type { ComponentProps, ReactNode, SubmitEvent } from "react"
import {
  type FieldValues,
  FormProvider,
  useController,
  type UseFormReturn,
  useFormState,
} from "react-hook-form"
import { messageOf } from "@/lib/messages"
import { Banner } from "./banner"
import { Button } from "./button"
import { type Choice, Input, Select, Textarea } from "./controls"
import { Field } from "./field"

export interface FormProps<Values extends FieldValues, Parsed> {
  form: UseFormReturn<Values, unknown, Parsed>
  /** If it throws, `FormError` shows why, and what was typed stays. */
  onSubmit: (values: Parsed) => Promise<unknown>
  className?: string
  children: ReactNode
}

export function Form<Values extends FieldValues, Parsed>({
  form,
  onSubmit,
  className,
  children,
}: FormProps<Values, Parsed>) {
  const submit = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) =>
      form.setError("root", { message: messageOf(error) }),
    ),
  )

  function checkAndSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault()
    // React would hand it on to a form that has opened this one in a dialog.
    event.stopPropagation()
    // A half-typed date reads as an empty one, which only the browser can tell apart.
    const inputs = [...event.currentTarget.querySelectorAll("input")]
    const unfinished = inputs.find((input) => input.validity.badInput)
    if (unfinished) unfinished.reportValidity()
    else void submit()
  }

  return (
    <FormProvider {...form}>
      <form noValidate className={className} onSubmit={checkAndSubmit}>
        {children}
      </form>
    </FormProvider>
  )
}

export function FormError() {
  const message = useFormState().errors.root?.message
  return (
    message && (
      <Banner tone="danger" className="w-full">
        {message}
      </Banner>
    )
  )
}

export function SubmitButton(props: ComponentProps<typeof Button>) {
  return <Button type="submit" variant="primary" busy={useFormState().isSubmitting} {...props} />
}

interface FormFieldProps {
  name: string
  label: string
  hint?: string
}

/** An empty control stands for null, as an empty field does in a record. */
function useTextControl(name: string) {
  const { field, fieldState } = useController<Record<string, string | null>>({ name })
  const onChange = (event: { target: { value: string } }) =>
    field.onChange(event.target.value || null)
  return {
    text: { ...field, value: field.value ?? "", onChange },
    error: fieldState.error?.message,
  }
}

export function FormInput({
  name,
  label,
  hint,
  ...props
}: FormFieldProps & ComponentProps<"input">) {
  const { text, error } = useTextControl(name)
  return (
    <Field label={label} hint={hint} error={error}>
      {(control) => <Input autoComplete="off" {...props} {...control} {...text} />}
    </Field>
  )
}

export function FormTextarea({ name, ...field }: FormFieldProps) {
  const { text, error } = useTextControl(name)
  return (
    <Field {...field} error={error}>
      {(control) => <Textarea {...control} {...text} />}
    </Field>
  )
}

export function FormSelect({ name, choices, ...field }: FormFieldProps & { choices: Choice[] }) {
  const { text, error } = useTextControl(name)
  return (
    <Field {...field} error={error}>
      {(control) => <Select choices={choices} {...control} {...text} />}
    </Field>
  )
}
