import { ChevronDown, Search } from "lucide-react"
import { type ComponentProps, type ReactNode, type Ref, useState } from "react"
import { cn } from "@/lib/cn"

const CONTROL =
  "block min-h-9 w-full min-w-0 rounded-lg border border-input bg-card px-3 py-1.75 -outline-offset-1 placeholder:text-muted-foreground disabled:opacity-60 aria-invalid:border-danger pointer-coarse:min-h-11 pointer-coarse:text-base"

export interface Choice<Value = string> {
  value: Value
  label: string
}

export function Input({ className, ...props }: ComponentProps<"input">) {
  return <input className={cn(CONTROL, className)} {...props} />
}

/** It grows with its text. In a browser that cannot do that, it has four rows and a handle. */
export function Textarea(props: ComponentProps<"textarea">) {
  return (
    <textarea
      rows={4}
      className={cn(
        CONTROL,
        "field-sizing-content max-h-64 min-h-16 supports-[field-sizing:content]:resize-none",
      )}
      {...props}
    />
  )
}

interface SelectProps extends Omit<ComponentProps<"select">, "children"> {
  choices: readonly Choice<string | number>[]
}

export function Select({ choices, className, ...props }: SelectProps) {
  return (
    <div className={cn("relative min-w-0", className)}>
      <select className={cn(CONTROL, "appearance-none truncate pr-8")} {...props}>
        {choices.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute inset-y-0 right-2.5 my-auto text-muted-foreground" />
    </div>
  )
}

interface CheckboxProps extends Omit<ComponentProps<"input">, "ref" | "children"> {
  mixed?: boolean
}

export function Checkbox({ mixed = false, ...props }: CheckboxProps) {
  return (
    <input
      type="checkbox"
      ref={(box) => {
        if (box) box.indeterminate = mixed
      }}
      className="size-4 shrink-0 cursor-pointer accent-primary"
      {...props}
    />
  )
}

export function CheckboxRow({
  className,
  children,
  ...props
}: CheckboxProps & { children: ReactNode }) {
  return (
    <label
      className={cn(
        "flex min-h-8 cursor-pointer items-center gap-2.5 pointer-coarse:min-h-11",
        className,
      )}
    >
      <Checkbox {...props} />
      {children}
    </label>
  )
}

interface SearchFieldProps {
  label: string
  value: string
  onChange: (value: string) => void
  className?: string
  ref?: Ref<HTMLInputElement>
}

export function SearchField({ label, value, onChange, className, ref }: SearchFieldProps) {
  // A value that is kept in the URL arrives a moment late, which would move the caret.
  const [typed, setTyped] = useState<string>()
  return (
    <div className={cn("relative", className)}>
      <Search className="pointer-events-none absolute inset-y-0 left-3 my-auto text-muted-foreground" />
      <Input
        ref={ref}
        type="search"
        aria-label={label}
        placeholder={label}
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value)
          onChange(target.value)
        }}
        onBlur={() => setTyped(undefined)}
        // In a form, Enter would submit it.
        onKeyDown={(event) => event.key === "Enter" && event.preventDefault()}
        className="border-transparent bg-muted pl-9"
      />
    </div>
  )
}
