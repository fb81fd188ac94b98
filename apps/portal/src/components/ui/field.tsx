import { type ReactNode, useId } from "react"
import { cn } from "@/lib/cn"

interface ControlProps {
  id: string
  "aria-invalid": boolean
  "aria-describedby": string | undefined
}

interface FieldProps {
  label: string
  hint?: string
  error?: string
  children: (control: ControlProps) => ReactNode
}

/** Ties a label, and a hint or an error, to the control that `children` draws. */
export function Field({ label, hint, error, children }: FieldProps) {
  const id = useId()
  const note = error ?? hint
  const noteId = note && `${id}-note`
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {children({ id, "aria-invalid": Boolean(error), "aria-describedby": noteId })}
      {note && (
        <p
          id={noteId}
          className={cn("text-xs", error ? "text-danger-text" : "text-muted-foreground")}
        >
          {note}
        </p>
      )}
    </div>
  )
}
