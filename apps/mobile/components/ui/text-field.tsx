import { useState } from "react"
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form"
import { cn } from "@/lib/cn"
import { Field, type FieldProps } from "./field"
import { Input, type InputProps } from "./input"

type TextFieldProps = InputProps & Omit<FieldProps, "children">

export function TextField({
  label,
  hint,
  error,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [focused, setFocused] = useState(false)
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={cn(
          "rounded-lg border border-input px-3 py-3",
          props.multiline && "max-h-48 min-h-20",
          focused && "border-foreground",
          error && "border-danger",
          className,
        )}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
    </Field>
  )
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "ref" | "value" | "onChangeText" | "onBlur" | "error"
> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string | null | undefined>
}

/** A text field whose value and error belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  )
}
