import type { PhotoSize } from "@fixvouch/domain"
import { Image } from "expo-image"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, Text } from "@/components/ui"
import { CloudOff, ImageIcon } from "@/components/ui/icons"
import { useImageSource } from "@/hooks/use-image-source"
import { useSession, useSessionState } from "@/hooks/use-session"
import { cn } from "@/lib/cn"
import { type DevicePicture, imageOf } from "@/store/photo-folder"

export interface PhotoProps {
  projectId: string
  picture: DevicePicture
  /** `thumb` serves up to about 120 px, and `print` the width of a screen. */
  size?: PhotoSize
  /** Without its marks. */
  original?: boolean
  /** `contain` shows all of it, so that no mark near an edge is cut off. */
  fit?: "cover" | "contain"
  /** Gives it its size. */
  className: string
}

export function Photo({
  projectId,
  picture,
  size = "thumb",
  original,
  fit = "cover",
  className,
}: PhotoProps) {
  const { source, standIn } = useImageSource(imageOf(projectId, picture, original), size)
  // A failure holds for one address, as list rows are recycled, and until the server is reached.
  const reachedAt = useSessionState(useSession()?.sync.state, (sync) => sync.lastSyncedAt)
  const attempt = `${source?.uri} ${reachedAt}`
  const [failedAttempt, setFailedAttempt] = useState<string>()
  const shown = attempt === failedAttempt ? standIn : source

  return (
    <View
      className={cn("items-center justify-center overflow-hidden rounded-lg bg-muted", className)}
    >
      <Icon as={shown ? ImageIcon : CloudOff} className="text-muted-foreground" />
      {!shown && size !== "thumb" && (
        <Text variant="caption" className="px-3 pt-2 text-center">
          {source ? "Connect to see this photo" : "This photo hasn't reached this phone"}
        </Text>
      )}
      {shown && (
        <Image
          testID="photo"
          source={shown}
          placeholder={standIn}
          contentFit={fit}
          placeholderContentFit={fit}
          // The full size is for zooming, which needs more pixels than the view has.
          allowDownscaling={size !== "full"}
          recyclingKey={picture.id}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
