import { useState } from "react"
import { View } from "react-native"
import { PhotoPager } from "@/components/photo/photo-pager"
import { Badge, IconButton } from "@/components/ui"
import { Maximize2 } from "@/components/ui/icons"
import type { DevicePicture } from "@/store/photo-folder"

interface ComparePaneProps {
  projectId: string
  name: string
  pictures: DevicePicture[]
  firstIndex: number
  onEnlarge: (photoId: string) => void
}

/** A side without a picture leaves its room to the other. */
export function ComparePane({ name, firstIndex, onEnlarge, ...pager }: ComparePaneProps) {
  const [index, setIndex] = useState(firstIndex)
  const count = pager.pictures.length
  const picture = pager.pictures[index]
  if (!picture) return null

  return (
    <View className="flex-1">
      <PhotoPager {...pager} index={index} onIndexChange={setIndex} />
      <View className="pointer-events-none absolute top-2 left-2">
        <Badge label={count > 1 ? `${name}, ${index + 1} of ${count}` : name} />
      </View>
      <View className="absolute top-2 right-2">
        <IconButton
          icon={Maximize2}
          label={`${name} photo on the full screen`}
          variant="overlay"
          onPress={() => onEnlarge(picture.id)}
        />
      </View>
    </View>
  )
}
