import { cva, type VariantProps } from "class-variance-authority"
import type { ComponentProps } from "react"
import { Text as NativeText } from "react-native"
import { cn } from "@/lib/cn"

const textClasses = cva("text-foreground", {
  variants: {
    variant: {
      title: "text-2xl font-bold tracking-tight",
      heading: "text-lg font-semibold",
      body: "text-base",
      label: "text-sm font-medium",
      muted: "text-sm text-muted-foreground",
      caption: "text-xs text-muted-foreground",
    },
  },
  defaultVariants: { variant: "body" },
})

type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof textClasses>

export function Text({ variant, className, ...props }: TextProps) {
  return (
    <NativeText
      role={variant === "title" || variant === "heading" ? "heading" : undefined}
      maxFontSizeMultiplier={2}
      className={cn(textClasses({ variant }), className)}
      {...props}
    />
  )
}
