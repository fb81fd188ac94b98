import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import type { LucideIcon } from "./icons"
import { Spinner } from "./spinner"
import { Text } from "./text"
import { Touchable, type TouchableProps } from "./touchable"

const VARIANTS = {
  primary: { ground: "bg-primary", ink: "text-primary-foreground" },
  secondary: { ground: "bg-muted", ink: "text-foreground" },
  ghost: { ground: "bg-transparent", ink: "text-foreground" },
  destructive: { ground: "bg-danger-tint", ink: "text-danger-text" },
  /** Over a photo or the camera. */
  overlay: { ground: "bg-neutral-800/70", ink: "text-white" },
}

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string
  icon?: LucideIcon
  variant?: keyof typeof VARIANTS
  /** Shows a spinner and takes no further press. */
  busy?: boolean
}

export function Button({
  label,
  icon,
  variant = "primary",
  busy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { ground, ink } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-3",
        ground,
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {busy ? <Spinner className={ink} /> : icon && <Icon as={icon} className={ink} />}
      <Text className={cn("shrink text-center font-semibold", ink)}>{label}</Text>
    </Touchable>
  )
}

interface IconButtonProps extends Omit<ButtonProps, "busy"> {
  icon: LucideIcon
}

/** Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  variant = "ghost",
  className,
  ...props
}: IconButtonProps) {
  const { ground, ink } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      className={cn(
        "size-12 items-center justify-center rounded-full",
        ground,
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon as={icon} size={24} className={ink} />
    </Touchable>
  )
}
