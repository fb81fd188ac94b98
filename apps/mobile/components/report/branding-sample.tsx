import type { Branding } from "@fixvouch/domain"
import { accentOf, REPORT_TITLE } from "@fixvouch/report"
import { Image } from "expo-image"
import { View } from "react-native"
import { Text } from "@/components/ui"
import { useImageSource } from "@/hooks/use-image-source"
import { cn } from "@/lib/cn"
import { logoOf } from "@/store/photo-folder"

interface BrandingSampleProps extends Branding {
  projectName: string
}

/** The top of the report's first page, which is white paper in both themes. */
export function BrandingSample({ name, color, logoKey, projectName }: BrandingSampleProps) {
  const accent = accentOf(color)
  return (
    <View
      accessible
      aria-label="Sample of the report's first page"
      className="overflow-hidden rounded-lg border border-border bg-white"
    >
      {name || logoKey ? (
        <View className="min-h-16 flex-row items-center gap-3 px-4 py-3">
          {logoKey ? <Logo remoteKey={logoKey} /> : null}
          <Text className={cn("flex-1 text-sm font-semibold text-black", logoKey && "text-right")}>
            {name}
          </Text>
        </View>
      ) : null}
      <View className="gap-1 px-4 py-5" style={{ backgroundColor: accent.ground }}>
        <Text className="text-xs font-semibold" style={{ color: accent.text }}>
          {REPORT_TITLE}
        </Text>
        <Text numberOfLines={2} className="text-xl font-bold" style={{ color: accent.text }}>
          {projectName}
        </Text>
      </View>
    </View>
  )
}

function Logo({ remoteKey }: { remoteKey: string }) {
  const { source } = useImageSource(logoOf(remoteKey), "print")
  return (
    <Image
      source={source}
      contentFit="contain"
      contentPosition="left"
      style={{ width: 128, height: 36 }}
    />
  )
}
