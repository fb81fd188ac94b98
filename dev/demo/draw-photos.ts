// Renders the demo's photos from their drawings, which takes too long to do at every first start.
// A scene's `defect` parts show before the work, and its `repair` parts after it.
// After changing a drawing: npx tsx dev/demo/draw-photos.ts
import { join } from "node:path"
import { PHOTO_KINDS } from "@fixvouch/domain"
import sharp from "sharp"
import { DEFECTS, photoFile } from "./photos"

const drawing = (name: string) => join(import.meta.dirname, "scenes", `${name}.svg`)

for (const scene of Object.keys(DEFECTS)) {
  for (const kind of PHOTO_KINDS) {
    const hidden = kind === "before" ? "repair" : "defect"
    void sharp(drawing(scene), { svg: { stylesheet: `.${hidden} { display: none }` } })
      .composite([{ input: drawing("lens") }])
      .jpeg({ mozjpeg: true })
      .toFile(photoFile(scene, kind))
  }
}
