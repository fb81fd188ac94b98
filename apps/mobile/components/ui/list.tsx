import { Children, Fragment, isValidElement, type ReactNode } from "react"
import { Pressable, type PressableProps, View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import { ChevronRight, type LucideIcon } from "./icons"
import { Text } from "./text"

export interface ListRowProps extends Omit<PressableProps, "children" | "style" | "className"> {
  title: string
  subtitle?: string | null
  icon?: LucideIcon
  /** Before the text, such as a checkbox or a thumbnail. */
  leading?: ReactNode
  /** Muted text on the right. */
  value?: string
  /** After the text. A row that can be pressed has a chevron, unless this is given or null. */
  trailing?: ReactNode
  destructive?: boolean
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive,
  ...props
}: ListRowProps) {
  const ink = destructive ? "text-danger-text" : "text-foreground"
  const chevron = props.onPress && <Icon as={ChevronRight} className="text-muted-foreground" />
  return (
    <Pressable
      role={props.onPress ? "button" : undefined}
      // Otherwise a screen reader could not reach a control inside a plain row.
      accessible={Boolean(props.onPress) || !trailing}
      className={cn(
        "min-h-14 flex-row items-center gap-3 px-4 py-2.5",
        props.onPress && "active:bg-muted",
        props.disabled && "opacity-40",
      )}
      {...props}
    >
      {leading}
      {icon && <Icon as={icon} className={ink} />}
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={3} className={cn("font-medium", ink)}>
          {title}
        </Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
      </View>
      {value ? (
        <View className="max-w-[55%]">
          <Text className="text-right text-muted-foreground">{value}</Text>
        </View>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </Pressable>
  )
}

export function Separator() {
  return <View className="ml-4 h-px bg-border" />
}

interface ListSectionProps {
  title?: string
  /** A sentence under the rows. */
  note?: string
  children: ReactNode
}

/** Rows under a heading, with a hairline between them. */
export function ListSection({ title, note, children }: ListSectionProps) {
  return (
    <View className="pt-5">
      {title ? (
        <Text role="heading" variant="muted" className="px-4 pb-1 font-semibold">
          {title}
        </Text>
      ) : null}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      {note ? (
        <Text variant="muted" className="px-4 pt-1">
          {note}
        </Text>
      ) : null}
    </View>
  )
}
