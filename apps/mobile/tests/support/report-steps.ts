import { readFileSync } from "node:fs"
import { waitFor } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { launchApp } from "./launch-app"
import { press } from "./user"

// Under Jest every asset has the same number, so one weight serves for both.
const font = require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")
const readAsset = async () => new Uint8Array(readFileSync(font))

export function launchWithFonts({ services, ...launch } = {}) {
  return launchApp({ ...launch, services: { readAsset, ...services } })
}

export async function openReport(tab, project = /Harbour View/) {
  await press(tab)
  await press(project)
  await press("Project menu")
  await press("Export report")
}

/** Presses Share, and reads the file that the share sheet was given with pdf.js. */
export async function sharedPdf() {
  shareAsync.mockClear()
  await press("Share")
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const { readPdf } = await globalThis.loadPdfReader()
  return readPdf(await new File(shareAsync.mock.lastCall[0]).bytes())
}

export async function createdPdf() {
  await press("Create report")
  return sharedPdf()
}
