import { countOf } from "@fixvouch/domain"
import { useState } from "react"
import type { DevicePhoto } from "@/store/shown"
import { StepProgress } from "./step-progress"

interface UploadProgressProps {
  photos: DevicePhoto[]
}

/** Photos that were uploaded before it appeared don't count, so the bar starts empty. */
export function UploadProgress({ photos }: UploadProgressProps) {
  const left = photos.filter((photo) => photo.uploadState !== "uploaded").length
  const [total, setTotal] = useState(left)
  if (left > total) setTotal(left)
  if (total === 0) return null

  const done = total - left
  const label = `${done} of ${countOf(total, "photo")} uploaded`
  return <StepProgress label={label} done={done} total={total} />
}
