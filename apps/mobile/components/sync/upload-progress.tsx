import { countOf } from "@fixvouch/domain"
import type { DevicePhoto } from "@/store/shown"
import { StepProgress } from "./step-progress"

interface UploadProgressProps {
  photos: DevicePhoto[]
}

export function UploadProgress({ photos }: UploadProgressProps) {
  const live = photos.filter((photo) => !photo.deletedAt)
  const done = live.filter((photo) => photo.uploadState === "uploaded").length
  if (live.length === 0) return null
  return (
    <StepProgress
      label={`${done} of ${countOf(live.length, "photo")} uploaded`}
      done={done}
      total={live.length}
    />
  )
}
