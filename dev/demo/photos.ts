// The demo's site photos: a before and an after for each scene.
import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { type Photo, type Point } from "@fixvouch/domain"
import sharp from "sharp"

/** Two opposite corners of the box around each scene's defect, as a circle mark takes them. */
export const DEFECTS = {
  "bath-sealant": { from: [0.2, 0.56], to: [0.74, 0.78] },
  "chipped-skirting": { from: [0.32, 0.28], to: [0.66, 0.6] },
  "cracked-tile": { from: [0.25, 0.22], to: [0.78, 0.8] },
  "leaking-trap": { from: [0.33, 0.46], to: [0.57, 0.8] },
  "loose-socket": { from: [0.54, 0.16], to: [0.84, 0.62] },
  "missing-handle": { from: [0.29, 0.3], to: [0.51, 0.58] },
  "scratched-floor": { from: [0.2, 0.24], to: [0.8, 0.78] },
  "scuffed-wall": { from: [0.11, 0.36], to: [0.68, 0.68] },
  "stained-ceiling": { from: [0.15, 0.15], to: [0.69, 0.63] },
  "window-gap": { from: [0.25, 0.16], to: [0.45, 0.84] },
} satisfies Record<string, { from: Point; to: Point }>

export type Scene = keyof typeof DEFECTS

export function photoFile(scene: string, kind: Photo["kind"]): string {
  return join(import.meta.dirname, "photos", `${scene}.${kind}.jpg`)
}

/** A JPEG of 1200 by 900 pixels. */
export function readPhoto(scene: Scene, kind: Photo["kind"]): Promise<Buffer> {
  return readFile(photoFile(scene, kind))
}

/** The photo with a red ring around the scene's defect. */
export function markPhoto(photo: Buffer, scene: Scene): Promise<Buffer> {
  const { from, to } = DEFECTS[scene]
  const percent = (fraction: number) => `${fraction * 100}%`
  const ring = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <ellipse cx="${percent((from[0] + to[0]) / 2)}" cy="${percent((from[1] + to[1]) / 2)}"
      rx="${percent((to[0] - from[0]) / 2)}" ry="${percent((to[1] - from[1]) / 2)}"
      fill="none" stroke="#ef4444" stroke-width="12"/>
  </svg>`
  return sharp(photo)
    .composite([{ input: Buffer.from(ring) }])
    .toBuffer()
}
