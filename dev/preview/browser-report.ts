import { Asset } from "expo-asset"

export async function browserReadAsset(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri)
  return new Uint8Array(await response.arrayBuffer())
}

/** A browser has no share sheet for files, so the report is downloaded. */
export async function browserSharePdf(fileName: string, bytes: Uint8Array<ArrayBuffer>) {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([bytes], { type: "application/pdf" }))
  link.download = fileName
  link.click()
}
