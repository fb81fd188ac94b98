import "./preview.css"
import axios from "axios"
import { TextInput } from "react-native"
import { notify } from "@/lib/notify"
import type { Services } from "@/services/services"
import { browserAccountStorage } from "./browser-account-storage"
import { BrowserDayPicker } from "./browser-day-picker"
import { openBrowserFiles } from "./browser-files"
import { browserReadAsset, browserSharePdf } from "./browser-report"

const TOKEN_KEY = "session-token"

export async function previewServices() {
  // A sheet's text input calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null })
  // A desktop browser may have no share sheet, so what is shared goes to the clipboard.
  navigator.share = async (shared) => {
    await navigator.clipboard.writeText(shared?.text ?? "")
    notify.info("A phone opens its share sheet. The preview copied the message.")
  }

  return {
    http: axios.create({ baseURL: location.origin }),
    files: await openBrowserFiles(),
    removeCached: (uri) => URL.revokeObjectURL(uri),
    accountStorage: browserAccountStorage,
    sessionToken: {
      load: async () => localStorage.getItem(TOKEN_KEY),
      save: async (token) => localStorage.setItem(TOKEN_KEY, token),
      clear: async () => localStorage.removeItem(TOKEN_KEY),
    },
    DayPicker: BrowserDayPicker,
    readAsset: browserReadAsset,
    sharePdf: browserSharePdf,
  } satisfies Partial<Services>
}
