import { useRef, useState } from "react"
import { View } from "react-native"
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit"
import { IconButton, PillTabs } from "@/components/ui"
import { ChevronLeft, ChevronRight } from "@/components/ui/icons"
import type { DevicePicture } from "@/store/photo-folder"
import { Photo } from "./photo"
import { Stage } from "./stage"

const VERSIONS = [
  { value: false, label: "Marked up" },
  { value: true, label: "Original" },
]

interface PhotoPagerProps {
  projectId: string
  pictures: DevicePicture[]
  index: number
  onIndexChange: (index: number) => void
}

/** Swipe between pictures, and pinch or tap twice to zoom. */
export function PhotoPager({ projectId, pictures, index, onIndexChange }: PhotoPagerProps) {
  const gallery = useRef<GalleryRefType>(null)
  const [original, setOriginal] = useState(false)

  function turnTo(next: number) {
    gallery.current?.setIndex(next)
    onIndexChange(next)
  }

  return (
    <>
      <Stage>
        {(fit) => (
          <Gallery
            // The gallery keeps its place by index, which a deleted picture would upset.
            key={pictures.length}
            ref={gallery}
            data={pictures}
            keyExtractor={(picture) => picture.id}
            initialIndex={index}
            onIndexChange={onIndexChange}
            windowSize={3}
            gap={16}
            tapOnEdgeToItem={false}
            renderItem={(picture) => (
              <View style={fit(picture)}>
                <Photo
                  projectId={projectId}
                  picture={picture}
                  size="full"
                  original={original}
                  className="flex-1 rounded-none"
                />
              </View>
            )}
          />
        )}
      </Stage>
      <View className="min-h-18 flex-row items-center justify-center gap-2 px-2">
        {pictures.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
        )}
        <View className="max-w-64 flex-1">
          {pictures[index]?.markup && (
            <PillTabs options={VERSIONS} value={original} onChange={setOriginal} />
          )}
        </View>
        {pictures.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            disabled={index === pictures.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        )}
      </View>
    </>
  )
}
