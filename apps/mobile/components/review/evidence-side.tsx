import { ScrollView, View } from "react-native"
import { Photo } from "@/components/photo/photo"
import { Icon, Text, Touchable } from "@/components/ui"
import { ImageOff, ZoomIn } from "@/components/ui/icons"
import { cn } from "@/lib/cn"
import type { DevicePicture } from "@/store/photo-folder"

interface EvidenceSideProps {
  projectId: string
  name: string
  pictures: DevicePicture[]
  aspectRatio: number
  index: number
  onIndexChange: (index: number) => void
  onZoom: () => void
}

/** One picture, whole so that no mark is cut off, over thumbnails that pick another. */
export function EvidenceSide(props: EvidenceSideProps) {
  const { projectId, name, pictures, aspectRatio, index, onIndexChange, onZoom } = props
  const picture = pictures[index]

  return (
    <View className="flex-1 gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="label" className="font-semibold">
          {name}
        </Text>
        {pictures.length > 1 && (
          <Text variant="muted">
            {index + 1} of {pictures.length}
          </Text>
        )}
      </View>

      <View style={{ aspectRatio }}>
        {picture ? (
          <Touchable
            aria-label={`Zoom into the ${name.toLowerCase()} photo`}
            className="flex-1"
            onPress={() => onZoom()}
          >
            <Photo
              projectId={projectId}
              picture={picture}
              size="print"
              fit="contain"
              className="flex-1"
            />
            <View className="absolute right-1.5 bottom-1.5 rounded-full bg-black/60 p-1.5">
              <Icon as={ZoomIn} size={14} className="text-white" />
            </View>
          </Touchable>
        ) : (
          <View className="flex-1 items-center justify-center gap-1 rounded-lg border border-dashed border-input">
            <Icon as={ImageOff} className="text-muted-foreground" />
            <Text variant="muted">No photo</Text>
          </View>
        )}
      </View>

      {pictures.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {pictures.map((other, place) => (
            <Touchable
              key={other.id}
              aria-label={`${name} photo ${place + 1}`}
              aria-selected={place === index}
              className={cn(
                "size-12 rounded-lg border-2 p-0.5",
                place === index ? "border-foreground" : "border-transparent",
              )}
              onPress={() => onIndexChange(place)}
            >
              <Photo projectId={projectId} picture={other} className="flex-1 rounded-md" />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  )
}
