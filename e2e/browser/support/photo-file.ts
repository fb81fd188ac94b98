import { jpeg } from "../../../apps/backend/tests/support/images"

/** A photo as a file input takes it. */
export async function photoFile(buffer?: Buffer) {
  return { name: "tile.jpg", mimeType: "image/jpeg", buffer: buffer ?? (await jpeg()) }
}
