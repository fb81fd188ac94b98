import type { AxiosInstance } from "axios"
import type { ComponentType } from "react"
import type { RecordStorage } from "../store/record-storage"
import type { Billing } from "./billing"
import type { Files } from "./files"

/** Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  initialDay: string
  onPick: (day: string) => void
}

/** What the app needs from its surroundings. The entry point hands it in. */
export interface Services {
  /** Its `baseURL` is the server's address. */
  http: AxiosInstance
  files: Files
  /** Deletes the full-size copy that the camera or the photo picker made for the app. */
  removeCached: (uri: string) => void
  /** A database for each account, so that two people on one phone never see each other's work. */
  accountStorage: {
    open(area: string): Promise<RecordStorage>
    erase(area: string): Promise<void>
  }
  sessionToken: {
    load(): Promise<string | null>
    save(token: string): Promise<void>
    clear(): Promise<void>
  }
  billing: Billing
  DayPicker: ComponentType<DayPickerProps>
  /** A file that ships inside the app, as `require` names it. */
  readAsset: (asset: number) => Promise<Uint8Array>
  /** Opens the system's share sheet. */
  sharePdf: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>
  now: () => Date
}
