import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { explainSaveFailure } from "../store/save-failure"
import { writeWhole } from "./phone-files"

export async function phoneSharePdf(fileName: string, bytes: Uint8Array): Promise<void> {
  const folder = new Directory(Paths.cache, "reports")
  const file = new File(folder, fileName)
  try {
    // The other app may still read a file after the sheet closes, so it stays until the next one.
    if (folder.exists) folder.delete()
    folder.create()
    writeWhole(file, bytes)
  } catch (error) {
    explainSaveFailure(error)
  }
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" })
}
