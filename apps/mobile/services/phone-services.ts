import axios from "axios"
import * as SecureStore from "expo-secure-store"
import { billingWithoutStore } from "./billing"
import { phoneAccountStorage } from "./phone-account-storage"
import { PhoneDayPicker } from "./phone-day-picker"
import { phoneFiles, phoneRemoveCached } from "./phone-files"
import { phoneReadAsset } from "./phone-read-asset"
import { phoneSharePdf } from "./phone-share-pdf"
import type { Services } from "./services"

const TOKEN_KEY = "session-token"

export function phoneServices(serverAddress?: string): Services {
  return {
    http: axios.create({ baseURL: serverAddress }),
    files: phoneFiles,
    removeCached: phoneRemoveCached,
    accountStorage: phoneAccountStorage(),
    sessionToken: {
      load: () => SecureStore.getItemAsync(TOKEN_KEY),
      save: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    billing: billingWithoutStore,
    DayPicker: PhoneDayPicker,
    readAsset: phoneReadAsset,
    sharePdf: phoneSharePdf,
    now: () => new Date(),
  }
}
