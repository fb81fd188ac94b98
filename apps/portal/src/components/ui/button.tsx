import { cva, type VariantProps } from "class-variance-authority"
import { LoaderCircle, type LucideIcon } from "lucide-react"
import type { ComponentProps } from "react"
import { Link } from "react-router"
import { cn } from "@/lib/cn"

const look = cva(
  "inline-flex h-9 shrink-0 items-center justify-center gap-2 rounded-lg px-3 font-medium whitespace-nowrap transition active:scale-97 disabled:pointer-events-none disabled:opacity-45 pointer-coarse:h-11",
  {
    variants: {
      variant: {
        primary: "bg-primary text-primary-foreground hover:bg-primary/85",
        secondary: "border bg-card text-foreground hover:bg-muted",
        ghost: "hover:bg-muted",
        destructive: "bg-danger-tint text-danger-text hover:brightness-95",
      },
    },
    defaultVariants: { variant: "secondary" },
  },
)

interface LookProps extends VariantProps<typeof look> {
  icon?: LucideIcon
}

interface ButtonProps extends LookProps, ComponentProps<"button"> {
  /** Shows a spinner and takes no further press. */
  busy?: boolean
  /** The key that does the same. */
  shortcut?: string
}

export function Button({
  variant,
  icon: Icon,
  busy,
  shortcut,
  disabled,
  className,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      disabled={disabled || busy}
      aria-keyshortcuts={shortcut}
      className={cn(look({ variant }), className)}
      {...props}
    >
      {busy ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      {children}
      {shortcut && (
        <kbd
          aria-hidden
          className="w-5 rounded-sm border border-current/25 font-sans text-xs/4.5 pointer-coarse:hidden"
        >
          {shortcut}
        </kbd>
      )}
    </button>
  )
}

interface IconButtonProps extends Omit<ButtonProps, "children"> {
  icon: LucideIcon
  label: string
}

export function IconButton({ label, shortcut, className, ...props }: IconButtonProps) {
  return (
    <Button
      variant="ghost"
      aria-label={label}
      aria-keyshortcuts={shortcut}
      title={shortcut ? `${label} (${shortcut})` : label}
      className={cn("w-9 px-0 pointer-coarse:w-11", className)}
      {...props}
    />
  )
}

interface LinkButtonProps extends LookProps, ComponentProps<typeof Link> {}

export function LinkButton({
  variant,
  icon: Icon,
  className,
  children,
  ...props
}: LinkButtonProps) {
  return (
    <Link className={cn(look({ variant }), className)} {...props}>
      {Icon && <Icon />}
      {children}
    </Link>
  )
}
