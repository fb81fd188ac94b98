import { View } from "react-native"
import { cn } from "@/lib/cn"

export function Skeleton({ className }: { className: string }) {
  return <View className={cn("rounded-lg bg-muted", className)} />
}

const FADING_ROWS = ["opacity-100", "opacity-80", "opacity-60", "opacity-40"]

/** The shape of a list that is on its way. */
export function SkeletonRows() {
  return (
    <View accessible aria-busy aria-label="Loading" className="gap-6 p-4">
      {FADING_ROWS.map((opacity) => (
        <View key={opacity} className={cn("flex-row items-center gap-3", opacity)}>
          <Skeleton className="size-16" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </View>
  )
}
