import { Asset } from "expo-asset"
import { File } from "expo-file-system"

export async function phoneReadAsset(asset: number): Promise<Uint8Array> {
  // In a release this needs no connection: it only unpacks the file from the app.
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync()
  return new File(localUri ?? uri).bytes()
}
