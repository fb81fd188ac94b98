import { useId } from "react"
import { cn } from "@/lib/cn"
import type { Choice } from "./controls"

interface PillsProps<Value> {
  label: string
  choices: readonly Choice<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

/** One of a few choices, all in sight. */
export function Pills<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: PillsProps<Value>) {
  const name = useId()
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 font-medium">{label}</legend>
      <div className="flex rounded-full bg-muted p-0.75">
        {choices.map((choice) => (
          <label
            key={choice.value}
            className={cn(
              "relative flex h-7.5 flex-1 items-center justify-center rounded-full px-2.5 font-medium whitespace-nowrap pointer-coarse:h-10",
              choice.value === value ? "bg-background shadow-sm" : "text-muted-foreground",
            )}
          >
            <input
              type="radio"
              name={name}
              checked={choice.value === value}
              onChange={() => onChange(choice.value)}
              className="absolute inset-0 size-full cursor-pointer appearance-none rounded-full"
            />
            {choice.label}
          </label>
        ))}
      </div>
    </fieldset>
  )
}
